/** Returns HTML that renders as the literal `text`, in an element or in a quoted attribute. */
export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns an element that contains the escaped `text`, or an empty string without text. */
export function buildTextElement(tagName: string, text: string | null | undefined): string {
  return typeof text === 'string' ? `<${tagName}>${escapeHtml(text)}</${tagName}>` : '';
}
