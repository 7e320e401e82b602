import { TEST_NOW } from '../../../test/buildEntry';
import { DAY_MS } from '../../utils/timeUnits';
import { getSceneState } from '../sceneState';

it.each([
  ['welcome', 'an empty log', 0, undefined],
  ['noneToday', 'a gap of exactly 3 days', 0, TEST_NOW - 3 * DAY_MS],
  ['longGap', 'a gap 1 ms over 3 days', 0, TEST_NOW - 3 * DAY_MS - 1],
  ['oneToday', 'a todayCount of 1', 1, TEST_NOW],
  ['severalToday', 'a todayCount of 2', 2, TEST_NOW],
])('returns %s for %s', (expectedState, _title, todayCount, lastEntryAt) => {
  expect(getSceneState(todayCount, lastEntryAt, TEST_NOW)).toBe(expectedState);
});
