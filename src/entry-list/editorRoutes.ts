import { router } from 'expo-router';

/** Opens the Editor for a stored entry, or for the ended session with that id. */
export function openEntryEditor(id: string): void {
  router.navigate({ pathname: '/entry/[id]', params: { id } });
}

/** Opens the Editor for a new entry on the local day of `dayStart`, or now. */
export function openNewEntryEditor(dayStart?: number): void {
  router.navigate({ pathname: '/entry/new', params: dayStart === undefined ? {} : { dayStart } });
}
