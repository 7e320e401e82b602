import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';
import type { TimeRange } from '../entries/days';
import type { Entry } from '../entries/entry';
import { useFormatters } from '../i18n/useFormatters';
import { useServices } from '../services/useServices';
import { useBusyAction } from '../ui/useBusyAction';
import { getPageSize } from './pageSize';
import { shareReport, type ReportFormat } from './shareReport';

interface ReportChoices {
  range: TimeRange;
  format: ReportFormat;
  includesNotes: boolean;
}

/** Shares a report of `sortedLog` in the device's language and paper size. A failure shows a toast. */
export function useShareReport(sortedLog: readonly Entry[]): {
  isSharing: boolean;
  startSharing: (choices: ReportChoices) => Promise<void>;
} {
  const { t, i18n } = useTranslation();
  const formatters = useFormatters();
  const { fileSharer } = useServices();
  const [{ regionCode }] = useLocales();

  const [startSharing, isSharing] = useBusyAction(async (choices: ReportChoices) => {
    await shareReport(fileSharer, sortedLog, {
      ...choices,
      t,
      formatters,
      language: i18n.language,
      page: getPageSize(regionCode),
      now: Date.now(),
    });
  }, t('report.shareFailed'));

  return { isSharing, startSharing };
}
