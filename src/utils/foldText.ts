const NON_ASCII_PATTERN = /[^\n -~]/;

/** Returns `text` in lower case, without diacritics, full-width forms or repeated white space. */
export function foldText(text: string): string {
  const plainText = NON_ASCII_PATTERN.test(text)
    ? text
        .normalize('NFKD')
        .replace(/[\u0300-\u036f]|[\u200b-\u200f]|\ufe0f/g, '')
        .replace(/[\u2010-\u2015\u2212]/g, '-')
        .replace(/ß/g, 'ss')
    : text;
  return plainText.toLowerCase().replace(/\s+/g, ' ').trim();
}
