import type { Entry } from '../entries/entry';
import { isFlagged } from '../entries/flagReasons';
import { memoizeFunction } from '../utils/memoizeFunction';
import { preventLineBreaks } from '../utils/preventLineBreaks';
import { buildEntryTable, type EntryTableOptions } from './buildEntryTable';
import { buildTextElement, escapeHtml } from './html';
import { getContentSize, type PageSize } from './pageSize';
import { estimateLineCount, getRowHeight, paginateRows } from './pagination';

const FLAG_MARKER = '●';
/** The marker's column, then the columns of buildEntryTable without the note. */
const COLUMN_PERCENTAGES = [2, 12.5, 8.5, 8, 13.5, 10.5, 18, 17, 10];
/** A note has its own row, which starts below the column at this index. */
const NOTE_COLUMN_INDEX = 2;
/** The height in CSS pixels of a page's title and column headers, plus a margin of error. */
const RESERVED_HEIGHT = 70;
/** The number of characters that fit on one line of the symptoms and details columns. */
const MAX_UNBROKEN_LENGTH = 19;

interface EntryPagesOptions extends EntryTableOptions {
  page: PageSize;
}

interface EntryRow {
  /** The entry's 1-based position in the report. */
  position: number;
  html: string;
  height: number;
}

/** Also keeps a short "field: value" on one line. */
function escapeCellText(text: string): string {
  const html = escapeHtml(text);
  return text.length > MAX_UNBROKEN_LENGTH ? html : html.replace(': ', preventLineBreaks);
}

function joinCells(tagName: 'th' | 'td', escapedCells: readonly string[]): string {
  return `<tr><${tagName}>${escapedCells.join(`</${tagName}><${tagName}>`)}</${tagName}></tr>`;
}

function buildNoteRow(note: string): string {
  const columnSpan = COLUMN_PERCENTAGES.length - NOTE_COLUMN_INDEX;
  return `<tr class="note"><td colspan="${NOTE_COLUMN_INDEX}"></td><td colspan="${columnSpan}">${escapeHtml(note)}</td></tr>`;
}

function buildEntryRows(
  entries: readonly Entry[],
  cellRows: readonly string[][],
  { page, includesNotes }: EntryPagesOptions,
): EntryRow[] {
  const columnWidths = COLUMN_PERCENTAGES.map(
    (percentage) => (getContentSize(page).width * percentage) / 100,
  );
  const noteWidth = columnWidths.slice(NOTE_COLUMN_INDEX).reduce((sum, width) => sum + width);
  const lineCounters = columnWidths.map((width) =>
    memoizeFunction((text: string) => estimateLineCount(text, width)),
  );

  return entries.map((entry, index) => {
    const cells = [isFlagged(entry) ? FLAG_MARKER : ''].concat(cellRows[index] ?? []);
    const lineCount = Math.max(
      ...lineCounters.map((countLines, column) => countLines(cells[column] ?? '')),
    );
    const hasNote = includesNotes && entry.note !== '';
    const noteHeight = hasNote ? getRowHeight(estimateLineCount(entry.note, noteWidth)) : 0;
    return {
      position: index + 1,
      html: `<tbody>${joinCells('td', cells)}${hasNote ? buildNoteRow(entry.note) : ''}</tbody>`,
      height: getRowHeight(lineCount) + noteHeight,
    };
  });
}

/**
 * Returns the entry table as one table per page, because WebKit, which prints on iOS, does not
 * repeat a thead. A page whose height is underestimated continues on an extra page.
 */
export function buildEntryPagesHtml(entries: readonly Entry[], options: EntryPagesOptions): string {
  const { t, page } = options;
  const { header, rows } = buildEntryTable(
    entries,
    { ...options, includesNotes: false },
    escapeCellText,
  );
  const columns = COLUMN_PERCENTAGES.map((percentage) => `<col style="width:${percentage}%">`);
  const tableHead = `<colgroup>${columns.join('')}</colgroup><thead>${joinCells('th', ['', ...header])}</thead>`;
  const hints =
    buildTextElement('small', `${FLAG_MARKER} ${t('insights.flags.title')}`) +
    buildTextElement('small', t('report.table.hint'));

  return paginateRows(
    buildEntryRows(entries, rows, options),
    getContentSize(page).height - RESERVED_HEIGHT,
  )
    .map((pageRows) => {
      const title = t('report.table.pageTitle', {
        first: pageRows[0]?.position,
        last: pageRows[pageRows.length - 1]?.position,
        total: entries.length,
      });
      return `<section class="entries">
<div class="heading">${buildTextElement('h2', title)}${hints}</div>
<table>${tableHead}${pageRows.map((row) => row.html).join('\n')}</table>
</section>`;
    })
    .join('\n');
}
