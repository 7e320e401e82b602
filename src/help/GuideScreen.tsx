import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { MarkdownText } from '../ui/MarkdownText';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { SpotIllustration } from '../ui/SpotIllustration';
import { Text } from '../ui/Text';
import { SPACING } from '../ui/tokens';

const TASKS = [
  { key: 'log', illustration: 'log' },
  { key: 'lockScreen', illustration: 'timer' },
  { key: 'backfill', illustration: 'calendar' },
  { key: 'review', illustration: 'insights' },
  { key: 'report', illustration: 'report' },
  { key: 'import', illustration: 'import' },
  { key: 'backup', illustration: 'backup' },
  { key: 'sync', illustration: 'sync' },
  { key: 'privacy', illustration: 'lock' },
] as const;

export function GuideScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('help.guide.title')}>
      <ScrollContent>
        {TASKS.map(({ key, illustration }) => (
          <Card key={key}>
            <View style={styles.header}>
              <SpotIllustration name={illustration} width={132} />
              <Text role="heading" variant="screenTitle" align="center">
                {t(`help.guide.tasks.${key}.title`)}
              </Text>
            </View>
            <MarkdownText markdown={t(`help.guide.tasks.${key}.body`)} />
          </Card>
        ))}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: SPACING.xs },
});
