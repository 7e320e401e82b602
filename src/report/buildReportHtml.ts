import type { TFunction } from 'i18next';
import { SHAPES, type Entry } from '../entries/entry';
import type { TextContext } from '../statistics/figureLabels';
import { buildStickerSvg } from '../stickers/buildStickerSvg';
import { buildEntryPagesHtml } from './buildEntryPagesHtml';
import { buildReportSummary, type ReportOptions, type ReportSummary } from './buildReportSummary';
import { buildShapeChartSvg, MAX_MARKER_DAY_COUNT } from './buildShapeChartSvg';
import { buildTextElement, escapeHtml } from './html';
import type { PageSize } from './pageSize';
import type { ReportFigure } from './reportFigures';
import { buildReportStyles } from './reportStyles';
import type { ReportTable } from './reportTables';

const LEGEND_STICKER_SIZE = 28;

export interface HtmlReportOptions extends ReportOptions {
  page: PageSize;
  /** The BCP 47 tag of the language of `t`. */
  language: string;
}

function buildFigure({ label, value, caption }: ReportFigure): string {
  const details = buildTextElement('strong', value) + buildTextElement('small', caption);
  return `<div>${buildTextElement('dt', label)}<dd>${details}</dd></div>`;
}

function buildRow(tagName: 'th' | 'td', cells: readonly string[]): string {
  return `<tr>${cells.map((cell) => buildTextElement(tagName, cell)).join('')}</tr>`;
}

function buildTable({ header, rows, footnote }: ReportTable): string {
  const bodyRows = rows.map((cells) => buildRow('td', cells)).join('');
  return `<div><table>${buildRow('th', header)}${bodyRows}</table>${buildTextElement('small', footnote)}</div>`;
}

function buildShapeLegend(t: TFunction): string {
  const items = SHAPES.map((shape) => {
    const sticker = buildStickerSvg({ shape, color: null, size: LEGEND_STICKER_SIZE });
    const description = escapeHtml(t(`report.document.shapeDescriptions.${shape}`));
    return `<li>${sticker}<span><b>${shape}</b> ${description}</span></li>`;
  });
  return `<div>${buildTextElement('h2', t('report.document.legend'))}<ul class="legend">${items.join('')}</ul></div>`;
}

function buildSummaryPage(summary: ReportSummary, context: TextContext): string {
  const { t } = context;
  const { days, figures, tables } = summary;
  const chartHint = t(
    days.length <= MAX_MARKER_DAY_COUNT ? 'report.document.markerHint' : 'report.document.barHint',
  );
  return `<section class="summary">
<header>
  <div class="heading">
    ${buildTextElement('h1', t('report.document.title'))}
    ${buildTextElement('strong', summary.period)}
  </div>
  ${buildTextElement('small', summary.logStartNote)}
</header>
<dl class="figures">${figures.map(buildFigure).join('')}</dl>
<div>
  <div class="heading">
    ${buildTextElement('h2', t('report.document.shapeByDay'))}
    ${buildTextElement('small', chartHint)}
  </div>
  ${buildShapeChartSvg(days, context)}
</div>
<div class="breakdowns">${[tables.shapes, tables.colors, tables.symptoms].map(buildTable).join('')}</div>
<div class="flags">${buildTable(tables.flags)}</div>
${buildShapeLegend(t)}
<footer class="heading">
  ${buildTextElement('p', t('report.document.disclaimer'))}
  ${buildTextElement('small', summary.creationNote)}
</footer>
</section>`;
}

/** Returns a self-contained document for printing. `sortedLog` is the whole log. */
export function buildReportHtml(sortedLog: readonly Entry[], options: HtmlReportOptions): string {
  const summary = buildReportSummary(sortedLog, options);
  return `<!DOCTYPE html>
<html lang="${escapeHtml(options.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${buildTextElement('title', options.t('report.document.title'))}
<style>${buildReportStyles(options.page)}</style>
</head>
<body>
${buildSummaryPage(summary, options)}
${buildEntryPagesHtml(summary.entries, options)}
</body>
</html>`;
}
