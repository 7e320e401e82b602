import type { Entry } from '../entries/entry';

const HASH_MULTIPLIER = 31;
/** Keeps each step of the hash below Number.MAX_SAFE_INTEGER. */
const HASH_MODULUS = 2 ** 47;

/** Returns a value that changes when an entry is added, edited or deleted, but not with syncState. */
export function computeFingerprint(sortedEntries: readonly Entry[]): string {
  const hash = sortedEntries.reduce(
    (previous, { updatedAt }) => (previous * HASH_MULTIPLIER + updatedAt) % HASH_MODULUS,
    0,
  );
  return `${sortedEntries.length}:${hash}`;
}
