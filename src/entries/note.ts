export const MAX_NOTE_LENGTH = 500;

const LEGACY_BLOCK_PREFIX = '[legacy: ';
const LEGACY_BLOCK_SUFFIX = ']';

export interface NoteParts {
  text: string;
  /** The content of the trailing "[legacy: …]" block, or null when the note has none. */
  legacyText: string | null;
}

export function splitNote(note: string): NoteParts {
  const blockIndex = note.indexOf(LEGACY_BLOCK_PREFIX);
  if (blockIndex === -1 || !note.endsWith(LEGACY_BLOCK_SUFFIX)) {
    return { text: note, legacyText: null };
  }
  return {
    text: note.slice(0, blockIndex).trimEnd(),
    legacyText: note.slice(blockIndex + LEGACY_BLOCK_PREFIX.length, -LEGACY_BLOCK_SUFFIX.length),
  };
}

/** Returns the number of code points that count towards MAX_NOTE_LENGTH. */
export function getNoteLength(note: string): number {
  return Array.from(splitNote(note).text).length;
}
