export const MAX_NOTE_LENGTH = 500;

const LEGACY_BLOCK_PREFIX = '[legacy: ';
const LEGACY_BLOCK_SUFFIX = ']';
const PAIR_SEPARATOR = '; ';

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

/** A value that no field can hold exactly, with the name of its source field or column. */
export interface LegacyValue {
  name: string;
  value: string;
}

/** Adds `legacyValues` to the trailing "[legacy: …]" block of `note`, creating it if necessary. */
export function appendLegacyValues(note: string, legacyValues: readonly LegacyValue[]): string {
  if (legacyValues.length === 0) {
    return note;
  }
  const pairs = legacyValues.map(({ name, value }) => `${name}=${value}`).join(PAIR_SEPARATOR);
  if (splitNote(note).legacyText !== null) {
    const openNote = note.slice(0, -LEGACY_BLOCK_SUFFIX.length);
    return openNote + PAIR_SEPARATOR + pairs + LEGACY_BLOCK_SUFFIX;
  }
  const block = LEGACY_BLOCK_PREFIX + pairs + LEGACY_BLOCK_SUFFIX;
  return note === '' ? block : `${note} ${block}`;
}
