import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openNewEntryEditor } from '../entry-list/editorRoutes';
import { useEntries } from '../storage/useEntries';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { ReportForm } from './ReportForm';

export function ReportScreen(): ReactNode {
  const { t } = useTranslation();
  const sortedLog = useEntries();
  if (sortedLog.length > 0) {
    return <ReportForm sortedLog={sortedLog} />;
  }
  return (
    <Screen title={t('report.title')}>
      <ScrollContent>
        <EmptyState
          illustration="report"
          title={t('report.empty.title')}
          message={t('report.empty.message')}
        >
          <Button icon={Plus} label={t('entry.add')} onPress={openNewEntryEditor} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
