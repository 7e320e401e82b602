import { getTagKey } from '../entries/tags';

const TAG_SEPARATOR_PATTERN = /[,;|，；、]/;
/** A non-empty JSON string literal, so that JSON.parse accepts whatever the array pattern matches. */
const JSON_STRING = '"(?:[^"\\\\\\x00-\\x1f]|\\\\["\\\\/bfnrt]|\\\\u[\\da-f]{4})+"';
const JSON_STRING_ARRAY_PATTERN = new RegExp(`^\\[${JSON_STRING}(?:, ?${JSON_STRING})*\\]$`);
/** Text that stands for "no value": dashes, "N/A", "#N/A", "k. A.", "null", "NaN" or SQL's "\N". */
const PLACEHOLDER_PATTERN = /^(?:[-–—/]+|#?n\/?a|n\.\s?a\.|k\.\s?a\.|null|nan|\\n)$/i;

/**
 * Adds an apostrophe before text that a spreadsheet would evaluate as a formula, and outside of
 * leading or trailing white space, which the importer would trim. unescapeCellText is the inverse.
 */
export function escapeCellText(text: string): string {
  const prefix = /^'*[=+\-@\s]/.test(text) ? "'" : '';
  const suffix = /\s'*$/.test(text) ? "'" : '';
  return prefix + text + suffix;
}

export function unescapeCellText(cell: string): string {
  const startIndex = /^'+[=+\-@\s]/.test(cell) ? 1 : 0;
  return cell.slice(startIndex, /\s'+$/.test(cell) ? -1 : undefined);
}

/** Returns the trimmed `cell`, or an empty string for a placeholder such as "-" or "N/A". */
export function trimCell(cell: string | undefined): string {
  const text = cell?.trim() ?? '';
  return text === '' || PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

function isPlainTag(tag: string): boolean {
  return trimCell(tag) === tag && !tag.startsWith('[') && !TAG_SEPARATOR_PATTERN.test(tag);
}

/** Returns "coffee, stress", or a JSON array if that list would not be read back unchanged. */
export function formatTagList(tags: readonly string[]): string {
  return tags.every(isPlainTag) ? tags.join(', ') : JSON.stringify(tags);
}

export function parseTagList(text: string): string[] {
  if (JSON_STRING_ARRAY_PATTERN.test(text)) {
    return JSON.parse(text);
  }
  const tags = text.split(TAG_SEPARATOR_PATTERN).map((tag) => tag.trim());
  return [...new Map(tags.filter(Boolean).map((tag) => [getTagKey(tag), tag])).values()];
}
