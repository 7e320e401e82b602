import { lightFormat } from 'date-fns/lightFormat';
import type { Entry } from '../entries/entry';
import type { FileSharer } from '../services/FileSharer';
import { buildReportHtml, type HtmlReportOptions } from './buildReportHtml';
import { buildReportMarkdown } from './buildReportMarkdown';

export const REPORT_FORMATS = ['pdf', 'markdown'] as const;

export type ReportFormat = (typeof REPORT_FORMATS)[number];

const FILE_NAME_DATE_PATTERN = 'yyyy-MM-dd';

/** Builds the report and opens the share sheet. */
export async function shareReport(
  fileSharer: FileSharer,
  sortedLog: readonly Entry[],
  options: HtmlReportOptions & { format: ReportFormat },
): Promise<void> {
  const { t, range, page, format } = options;
  const baseName = t('report.fileName', {
    firstDay: lightFormat(range.start, FILE_NAME_DATE_PATTERN),
    lastDay: lightFormat(range.end - 1, FILE_NAME_DATE_PATTERN),
  });
  if (format === 'pdf') {
    await fileSharer.sharePdf({ baseName, page, html: buildReportHtml(sortedLog, options) });
  } else {
    await fileSharer.shareTextFile({
      baseName,
      type: 'md',
      text: buildReportMarkdown(sortedLog, options),
    });
  }
}
