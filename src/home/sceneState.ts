import { DAY_MS } from '../utils/timeUnits';

const LONG_GAP_MS = 3 * DAY_MS;

export type SceneState = 'welcome' | 'longGap' | 'noneToday' | 'oneToday' | 'severalToday';

/** `lastEntryAt` is the startAt of the log's latest entry. */
export function getSceneState(
  todayCount: number,
  lastEntryAt: number | undefined,
  now: number,
): SceneState {
  if (lastEntryAt === undefined) {
    return 'welcome';
  }
  if (todayCount === 0) {
    return now - lastEntryAt > LONG_GAP_MS ? 'longGap' : 'noneToday';
  }
  return todayCount === 1 ? 'oneToday' : 'severalToday';
}
