import { addEventListener, getLinkingURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';
import { TEST_NOW } from '../../../test/buildEntry';
import { createLiveTimer } from '../liveTimer.ios';
import { buildTimerContent } from './buildTimerContent';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getLinkingURL: jest.fn() }));
jest.mock('expo-widgets', () => ({ createLiveActivity: jest.fn() }));

const MAX_ACTIVITY_PAYLOAD_BYTES = 4096;
const content = buildTimerContent();

function createActivity(id) {
  return { getId: () => id, update: jest.fn(async () => {}), end: jest.fn(async () => {}) };
}

function mockFactory(activities = []) {
  const factory = { getInstances: () => activities, start: jest.fn(() => createActivity('new')) };
  createLiveActivity.mockReturnValue(factory);
  return factory;
}

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  getLinkingURL.mockReturnValue(null);
});

it('starts an activity that opens the Timer, within the payload limit', async () => {
  const factory = mockFactory();

  expect(await createLiveTimer().showTimer(content, null)).toBe('new');

  const [props, url] = factory.start.mock.lastCall;
  expect(url).toBe('privy://live-timer/open/session-1');
  expect(JSON.stringify(props).length).toBeLessThan(MAX_ACTIVITY_PAYLOAD_BYTES / 2);
});

it('updates the activity that has timerId and ends an orphan', async () => {
  const [orphan, current] = ['orphan', 'current'].map(createActivity);
  const factory = mockFactory([orphan, current]);

  expect(await createLiveTimer().showTimer(content, 'current')).toBe('current');

  expect(current.update).toHaveBeenCalledWith(
    expect.objectContaining({ startAt: content.startAt }),
  );
  expect(orphan.end).toHaveBeenCalledWith('immediate');
  expect(current.end).not.toHaveBeenCalled();
  expect(factory.start).not.toHaveBeenCalled();
});

it('replaces an activity whose id was never stored', async () => {
  const orphan = createActivity('orphan');
  mockFactory([orphan]);

  expect(await createLiveTimer().showTimer(content, null)).toBe('new');

  expect(orphan.end).toHaveBeenCalledWith('immediate');
});

it('starts a new activity when the one with timerId was dismissed', async () => {
  mockFactory();

  expect(await createLiveTimer().showTimer(content, 'dismissed')).toBe('new');
});

it('ends the remaining activities when ending one rejects', async () => {
  const [dismissed, remaining] = ['dismissed', 'remaining'].map(createActivity);
  dismissed.end.mockRejectedValue(new Error('Activity not found'));
  mockFactory([dismissed, remaining]);

  await createLiveTimer().removeTimers();

  expect(remaining.end).toHaveBeenCalledWith('immediate');
});

it('rejects when Live Activities are turned off', async () => {
  mockFactory().start.mockImplementation(() => {
    throw new Error('Not supported');
  });

  await expect(createLiveTimer().showTimer(content, null)).rejects.toThrow('Not supported');
});

it('delivers the launch link once, with the time of the launch', () => {
  getLinkingURL.mockReturnValue('privy://live-timer/done/session-1');
  const liveTimer = createLiveTimer();
  const listener = jest.fn();
  jest.advanceTimersByTime(3000);

  liveTimer.addActionListener(listener)();
  liveTimer.addActionListener(listener);

  expect(listener.mock.calls).toEqual([
    [{ type: 'done', sessionId: 'session-1', pressedAt: TEST_NOW }],
  ]);
});

it.each([
  ['privy://live-timer/discard/session-1', 1],
  ['privy://live-timer/delete/session-1', 0],
  ['privy://live-timer/done/', 0],
  ['privy://live-timer/done/session-1?endAt=0', 0],
  ['privy://calendar', 0],
])('for the link %s delivers %i actions', (url, expectedCount) => {
  const listener = jest.fn();
  createLiveTimer().addActionListener(listener);

  addEventListener.mock.lastCall[1]({ url });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
