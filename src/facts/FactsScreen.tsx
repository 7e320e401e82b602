import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWideLayout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { SPACING, TWO_PANE_WIDTH } from '../ui/tokens';
import { FactArticle } from './FactArticle';
import { FACT_TOPICS, type FactTopic } from './factArticles';
import { TopicList } from './TopicList';

function TwoPaneFacts({ topic }: { topic: FactTopic }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t(`facts.articles.${topic}.title`)} maxWidth={TWO_PANE_WIDTH}>
      <View style={styles.panes}>
        <View style={styles.listPane}>
          <TopicList
            selectedTopic={topic}
            onSelect={(selected) => router.setParams({ topic: selected })}
          />
        </View>
        <View style={styles.articlePane}>
          <FactArticle key={topic} topic={topic} />
        </View>
      </View>
    </Screen>
  );
}

/** The article named by `topicName`, or the list of topics. The wide layout shows both. */
export function FactsScreen({ topicName }: { topicName: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const topic = FACT_TOPICS.find((other) => other === topicName);

  if (useIsWideLayout()) {
    return <TwoPaneFacts topic={topic ?? FACT_TOPICS[0]} />;
  }
  if (topic === undefined) {
    return (
      <Screen title={t('facts.title')}>
        <TopicList onSelect={(selected) => router.navigate(`/facts/${selected}`)} />
      </Screen>
    );
  }
  return (
    <Screen title={t(`facts.articles.${topic}.title`)}>
      <FactArticle topic={topic} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: 350, marginRight: -SPACING.screen },
  articlePane: { flex: 1 },
});
