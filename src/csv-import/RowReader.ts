import { trimCell } from '../import-export/csvCells';
import type { LegacyValue } from '../entries/note';
import type { CsvColumn } from './csvTable';

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/** Reads the cells of one row and collects those that must be kept in the note. */
export class RowReader {
  readonly legacyValues: LegacyValue[] = [];
  /** The subset of legacyValues that is in a known column and has no counterpart at all. */
  readonly unknownValues: LegacyValue[] = [];
  readonly cells: readonly string[];

  constructor(cells: readonly string[]) {
    this.cells = cells;
  }

  /** Returns the trimmed cell, or an empty string if the file has no such column. */
  getText(column: CsvColumn | undefined): string {
    return column === undefined ? '' : trimCell(this.cells[column.index]);
  }

  /** Keeps the cell of `column` in the note, unless it is empty. */
  keepText(column: CsvColumn | undefined): void {
    this.addCell(this.legacyValues, column);
  }

  /** Calls keepText, and also lists the cell in the preview as not understood. */
  keepUnknownText(column: CsvColumn | undefined): void {
    this.keepText(column);
    this.addCell(this.unknownValues, column);
  }

  private addCell(values: LegacyValue[], column: CsvColumn | undefined): void {
    const text = this.getText(column);
    if (column !== undefined && text !== '') {
      values.push({ name: column.name, value: normalizeLineBreaks(text) });
    }
  }
}
