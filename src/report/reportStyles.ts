import type { PageSize } from './pageSize';
import { TABLE_METRICS } from './pagination';

/** Darker than the screen's palette, so that every mark survives a black-and-white printer. */
export const PRINT_COLORS = {
  text: '#26211B',
  secondaryText: '#574E42',
  accent: '#94492A',
  rule: '#CFC6B8',
  shade: '#F6F1E7',
};

/** A shorter summary spreads its blocks over this height in CSS pixels, which fits Letter and A4. */
const SUMMARY_MIN_HEIGHT = 860;

export function buildReportStyles({ width, height, margin }: PageSize): string {
  const { text, secondaryText, accent, rule, shade } = PRINT_COLORS;
  const { fontSize, lineHeight, verticalPadding, rightPadding, borderWidth } = TABLE_METRICS;
  return `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  color: ${text};
  font: 11px/14px -apple-system, Roboto, Helvetica, Arial, sans-serif;
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
h1 { font-size: 21px; line-height: 26px; }
h2, .summary th:first-child {
  color: ${accent}; font-size: 10px; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase;
}
small { display: block; color: ${secondaryText}; font-size: 9.5px; line-height: 12px; }
table { width: 100%; border-collapse: collapse; }
th, td { text-align: left; vertical-align: baseline; }
th { border-bottom: 1px solid ${text}; }
.heading { display: flex; align-items: baseline; gap: 14px; }
.heading > :first-child { flex: 1; }

.summary { display: flex; flex-direction: column; justify-content: space-between; min-height: ${SUMMARY_MIN_HEIGHT}px; }
.summary > * + * { margin-top: 8px; }
.summary header strong { font-size: 14px; }
.summary th { color: ${secondaryText}; font-size: 9.5px; font-weight: 400; }
.summary td { padding: 1px 0; border-bottom: 1px solid ${rule}; font-size: 10.5px; }
.summary th + th, .summary td + td { padding-left: 6px; }
.summary table + small { margin-top: 3px; }
.figures {
  display: grid; grid-template-columns: repeat(4, 1fr); gap: 7px 10px;
  padding: 9px 12px; border-radius: 10px; background: ${shade};
}
.figures dt { color: ${secondaryText}; font-size: 10px; }
.figures strong { display: block; font-size: 17px; line-height: 20px; }
.chart { display: block; width: 100%; }
.breakdowns { display: grid; grid-template-columns: 28fr 28fr 44fr; gap: 14px; }
.breakdowns tr > * + * { text-align: right; white-space: nowrap; }
.flags th, .flags td { white-space: nowrap; line-height: 12px; }
.flags td:first-child { font-weight: 700; }
.flags td:last-child { width: 72%; font-size: 10px; white-space: normal; }
.legend { display: flex; gap: 4px; margin-top: 3px; list-style: none; }
.legend li { flex: 1; display: flex; align-items: center; gap: 3px; font-size: 9.5px; line-height: 11px; }
.legend svg { flex: none; }
footer { padding-top: 5px; border-top: 1px solid ${text}; font-size: 10px; }

.entries { break-before: page; page-break-before: always; }
.entries table { margin-top: 4px; table-layout: fixed; font-size: ${fontSize}px; line-height: ${lineHeight}px; }
.entries th, .entries td { padding: ${verticalPadding}px ${rightPadding}px ${verticalPadding}px 0; vertical-align: top; }
.entries th { vertical-align: bottom; }
.entries tbody { break-inside: avoid; border-bottom: ${borderWidth}px solid ${rule}; }
.entries .note td { padding-top: 0; font-style: italic; }
`;
}
