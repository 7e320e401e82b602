/** The entry table's metrics in CSS pixels, shared by its style sheet and its height estimate. */
export const TABLE_METRICS = {
  fontSize: 10,
  lineHeight: 12,
  verticalPadding: 3,
  rightPadding: 6,
  borderWidth: 1,
};

/** Somewhat above the average advance of the system's sans-serif fonts. */
const CHARACTER_WIDTH = 0.54 * TABLE_METRICS.fontSize;
/** Capitals are about a third wider than average. East Asian characters are twice as wide. */
const CAPITAL_PATTERN = /[A-Z]/g;
const CAPITAL_EXTRA_WIDTH = 0.3;
const FULL_WIDTH_PATTERN = /[\u2e80-\ud7ff\uff00-\uff60]/g;

function estimateTextWidth(text: string): number {
  const capitalCount = text.match(CAPITAL_PATTERN)?.length ?? 0;
  const fullWidthCount = text.match(FULL_WIDTH_PATTERN)?.length ?? 0;
  return (text.length + capitalCount * CAPITAL_EXTRA_WIDTH + fullWidthCount) * CHARACTER_WIDTH;
}

/** Estimates the number of lines that `text` wraps to in a cell of `cellWidth` pixels. */
export function estimateLineCount(text: string, cellWidth: number): number {
  const lineWidth = cellWidth - TABLE_METRICS.rightPadding;
  let lineCount = 0;
  let remainingWidth = -1;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word);
    if (wordWidth > remainingWidth) {
      const wordLineCount = Math.max(1, Math.ceil(wordWidth / lineWidth));
      lineCount += wordLineCount;
      remainingWidth = wordLineCount * lineWidth;
    }
    remainingWidth -= wordWidth + CHARACTER_WIDTH / 2;
  }
  return lineCount;
}

export function getRowHeight(lineCount: number): number {
  const { lineHeight, verticalPadding, borderWidth } = TABLE_METRICS;
  return lineCount * lineHeight + 2 * verticalPadding + borderWidth;
}

/** Splits `rows` into pages of at most `pageHeight`. A taller row gets a page of its own. */
export function paginateRows<Row extends { height: number }>(
  rows: readonly Row[],
  pageHeight: number,
): Row[][] {
  const pages: Row[][] = [];
  let pageRows: Row[] = [];
  let remainingHeight = 0;
  for (const row of rows) {
    if (row.height > remainingHeight) {
      pageRows = [];
      pages.push(pageRows);
      remainingHeight = pageHeight;
    }
    pageRows.push(row);
    remainingHeight -= row.height;
  }
  return pages;
}
