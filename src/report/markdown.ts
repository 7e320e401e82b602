/** Inline syntax, the cell separator, and the characters that start a GFM autolink. */
const SYNTAX_PATTERN = /[\\`*_[\]<>|#~&$@]|:(?=\/\/)|www\./gi;
const LINE_BREAK_PATTERN = /\r\n|[\r\n]/g;

/** Returns Markdown that renders as the literal `text`, also inside a table cell. */
export function escapeMarkdown(text: string): string {
  return text
    .replace(SYNTAX_PATTERN, (match) => `${match.slice(0, -1)}\\${match.slice(-1)}`)
    .replace(LINE_BREAK_PATTERN, '<br>');
}

/** Returns a GFM table. The cells of `header` and `rows` must already be escaped. */
export function joinMarkdownTable(
  header: readonly string[],
  rows: readonly (readonly string[])[],
): string {
  return [header, header.map(() => '---')]
    .concat(rows)
    .map((cells) => `| ${cells.join(' | ')} |`)
    .join('\n');
}
