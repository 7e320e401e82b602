import { TEST_NOW } from '../../../test/buildEntry';

export const DAY_COUNT_LEVELS = ['none', 'one', 'two', 'many'];

export function buildTimerContent(overrides = {}) {
  return {
    sessionId: 'session-1',
    startAt: TEST_NOW - 90_000,
    dayCountLevel: 'none',
    labels: { title: 'Privy', status: 'Timer running', done: 'Done', discard: 'Discard' },
    ...overrides,
  };
}
