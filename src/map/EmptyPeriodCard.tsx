import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../i18n/useFormatters';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ScrollContent } from '../ui/ScrollContent';

interface EmptyPeriodCardProps {
  /** The startAt of the latest entry that has coordinates. */
  latestStartAt: number;
  onShowAll: () => void;
}

export function EmptyPeriodCard({ latestStartAt, onShowAll }: EmptyPeriodCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <ScrollContent>
      <Card style={styles.card}>
        <EmptyState
          illustration="map"
          title={t('map.emptyPeriod.title')}
          message={t('map.emptyPeriod.message', { date: formatDate(latestStartAt) })}
        >
          <Button label={t('map.emptyPeriod.showAll')} onPress={onShowAll} />
        </EmptyState>
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', maxWidth: '100%', marginVertical: 'auto', paddingVertical: 0 },
});
