import { memoizeFunction } from '../utils/memoizeFunction';
import type { ColumnMap } from './assignColumns';
import { getLookupKey, splitSynonyms } from './cellText';
import { NO_STOOL_WORDS } from './choiceSynonyms';
import { createFlagParser } from './parseChoice';
import type { RowReader } from './RowReader';

/** Returns a function that is false for a row which states that there was no bowel movement. */
export function createHadStoolReader(columns: ColumnMap): (row: RowReader) => boolean {
  const parseFlag = memoizeFunction(createFlagParser('hadStool', columns.hadStool?.samples ?? []));
  const noStoolKeys = new Set(splitSynonyms(NO_STOOL_WORDS).map(getLookupKey));
  const isNoStoolText = memoizeFunction((text: string) => noStoolKeys.has(getLookupKey(text)));

  return (row) => {
    const text = row.getText(columns.hadStool);
    const flag = parseFlag(text);
    // Under a header such as "BM", a 1 may also be a count or a shape.
    row.keepText(flag?.isExact && text !== '1' ? undefined : columns.hadStool);
    return flag?.value !== false && ![text, row.getText(columns.shape)].some(isNoStoolText);
  };
}
