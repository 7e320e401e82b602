import { MINUTE_MS } from '../../utils/timeUnits';
import { enterBackground, enterForeground, releaseLock } from '../lockState';

const NOW = Date.UTC(2026, 2, 18);
const unlockedState = { lockedAt: null, backgroundedAt: null };
const lockedState = { lockedAt: NOW, backgroundedAt: null };

it('locks when the clock was set back in the background', () => {
  const state = enterForeground(enterBackground(unlockedState, NOW), NOW - 1);

  expect(state.lockedAt).toBe(NOW - 1);
});

it('counts the timeout from the first of two background events', () => {
  const state = enterBackground(enterBackground(unlockedState, NOW), NOW + MINUTE_MS - 1);

  expect(enterForeground(state, NOW + MINUTE_MS).lockedAt).toBe(NOW + MINUTE_MS);
});

it('stays locked after a short time in the background', () => {
  expect(enterForeground(enterBackground(lockedState, NOW), NOW + 1)).toEqual(lockedState);
});

it('stays unlocked after a passcode screen that was open for longer than the timeout', () => {
  const authenticatedAt = NOW + 2 * MINUTE_MS;

  const state = releaseLock(enterBackground(lockedState, NOW), authenticatedAt);

  expect(enterForeground(state, authenticatedAt + 100)).toEqual(unlockedState);
});
