import type { Entry } from '../entries/entry';
import { buildEntryTable, type EntryTableOptions } from './buildEntryTable';
import { escapeMarkdown, joinMarkdownTable } from './markdown';

/** Returns a GFM table of `entries`, in the given order, with every detail except coordinates. */
export function buildMarkdownEntryTable(
  entries: readonly Entry[],
  options: EntryTableOptions,
): string {
  const { header, rows } = buildEntryTable(entries, options, escapeMarkdown);
  return joinMarkdownTable(header, rows);
}
