import { v5 as createNameBasedUuid } from 'uuid';

/** Changing this value changes every derived id, so that earlier imports would be added again. */
const ID_NAMESPACE = '6d1f0c52-8a3e-4b79-9c41-2f7e5a90d3b8';
const HEX_PATTERN = /^[\da-f]{12,}$/;
const UUID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;

/** Returns `sourceId` in lower case if it is a UUID, otherwise a UUID derived from it. */
export function convertSourceId(sourceId: string): string {
  const id = sourceId.toLowerCase();
  if (UUID_PATTERN.test(id)) {
    return id;
  }
  // JSON.stringify escapes lone surrogates, which have no UTF-8 form.
  return createNameBasedUuid(JSON.stringify(HEX_PATTERN.test(id) ? id : sourceId), ID_NAMESPACE);
}

/** Returns a function that derives a UUID from `content` and its occurrence index in one file. */
export function createContentIdGenerator(): (content: unknown) => string {
  const occurrenceCounts = new Map<string, number>();

  return (content) => {
    const key = JSON.stringify(content);
    const occurrenceIndex = occurrenceCounts.get(key) ?? 0;
    occurrenceCounts.set(key, occurrenceIndex + 1);
    return createNameBasedUuid(`${occurrenceIndex}:${key}`, ID_NAMESPACE);
  };
}
