import { EMPTY_DETAILS, type Entry } from './entry';

const CONTENT_FIELDS = ['startAt', 'endAt', 'utcOffsetMinutes', ...Object.keys(EMPTY_DETAILS)];

function serializeContent(entry: Entry): string {
  return entry.deletedAt === null ? JSON.stringify(entry, CONTENT_FIELDS) : '';
}

/** Compares what the user recorded. All tombstones have the same content. */
export function hasSameContent(first: Entry, second: Entry): boolean {
  return serializeContent(first) === serializeContent(second);
}

/** Orders two versions of one entry by updatedAt, and ties by content, equally on every device. */
export function compareVersions(first: Entry, second: Entry): number {
  if (first.updatedAt !== second.updatedAt || hasSameContent(first, second)) {
    return first.updatedAt - second.updatedAt;
  }
  return serializeContent(first) > serializeContent(second) ? 1 : -1;
}
