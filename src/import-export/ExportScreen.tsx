import { lightFormat } from 'date-fns/lightFormat';
import { getLocales } from 'expo-localization';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Entry } from '../entries/entry';
import { openNewEntryEditor } from '../entry-list/editorRoutes';
import { useServices } from '../services/useServices';
import { useEntries } from '../storage/useEntries';
import { useStores } from '../storage/useStores';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSection } from '../ui/ListSection';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { useAsyncAction } from '../ui/useAsyncAction';
import { yieldToEventLoop } from '../utils/incrementalTask';
import { buildCsvExport } from './csvExport';
import { buildJsonExport } from './jsonExport';

function buildRegionalCsvExport(entries: readonly Entry[]): string {
  return buildCsvExport(entries, getLocales()[0].decimalSeparator === ',');
}

const FORMATS = [
  { type: 'json', icon: FileText, buildText: buildJsonExport },
  { type: 'csv', icon: Sheet, buildText: buildRegionalCsvExport },
] as const;

type ExportFormat = (typeof FORMATS)[number];

export function ExportScreen(): ReactNode {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const entries = useEntries();
  const { unreadableMonths } = useStores().entryStore.getState();
  const [busyFormat, setBusyFormat] = useState<ExportFormat | null>(null);

  const shareExport = useAsyncAction(async (format: ExportFormat) => {
    setBusyFormat(format);
    try {
      await yieldToEventLoop();
      const now = Date.now();
      const baseName = `privy-${lightFormat(now, 'yyyy-MM-dd')}`;
      await fileSharer.shareTextFile({
        baseName,
        type: format.type,
        text: format.buildText(entries, now),
      });
    } finally {
      setBusyFormat(null);
    }
  }, t('importExport.export.failed'));

  return (
    <Screen title={t('importExport.export.title')}>
      <ScrollContent>
        {unreadableMonths.length > 0 && <Notice message={t('importExport.export.incomplete')} />}
        {entries.length === 0 ? (
          <EmptyState
            illustration="log"
            title={t('importExport.export.empty.title')}
            message={t('importExport.export.empty.message')}
          >
            <Button icon={Plus} label={t('entry.add')} onPress={openNewEntryEditor} />
          </EmptyState>
        ) : (
          <>
            <EmptyState
              illustration="backup"
              title={t('entry.count', { count: entries.length })}
              message={t('importExport.export.message')}
            />
            <ListSection
              label={t('importExport.export.formats')}
              footnote={t('importExport.export.footnote')}
            >
              {FORMATS.map((format) => (
                <ListRow
                  key={format.type}
                  icon={format.icon}
                  title={t(`importExport.export.${format.type}.title`)}
                  status={t(`importExport.export.${format.type}.status`)}
                  trailing={<Icon icon={Share} color="secondaryText" size={18} />}
                  isBusy={format === busyFormat}
                  onPress={() => shareExport(format)}
                />
              ))}
            </ListSection>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
