import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { MarkdownText } from '../ui/MarkdownText';
import { Notice } from '../ui/Notice';
import { ScrollContent } from '../ui/ScrollContent';
import { useAsyncAction } from '../ui/useAsyncAction';
import { SOURCES_BY_TOPIC, type FactTopic } from './factArticles';
import { ShapeScale } from './ShapeScale';

export function FactArticle({ topic }: { topic: FactTopic }): ReactNode {
  const { t } = useTranslation();
  const openSource = useAsyncAction(async (url: string) => {
    await openURL(url);
  }, t('facts.linkFailed'));
  return (
    <ScrollContent>
      {topic === 'shape' && <ShapeScale />}
      <Card>
        <MarkdownText markdown={t(`facts.articles.${topic}.body`)} />
      </Card>
      <Notice message={t('facts.disclaimer')} />
      <ListSection label={t('facts.sources')}>
        {SOURCES_BY_TOPIC[topic].map(({ title, publisher, url }) => (
          <ListRow
            key={url}
            role="link"
            icon={ExternalLink}
            title={title}
            status={publisher}
            trailing={null}
            onPress={() => openSource(url)}
          />
        ))}
      </ListSection>
    </ScrollContent>
  );
}
