import { act } from '@testing-library/react-native';
import { buildLiveTimerLink } from '../src/services/liveTimerLinks';
import { SESSION_KEY } from '../src/storage/sessionStore';
import { TEST_NOW } from './buildEntry';
import { flushUpdates } from './userActions';

/** Returns a session that has run for 90 seconds at TEST_NOW. */
export function buildSession(overrides = {}) {
  return {
    id: '5b0f7c1e-3d52-4a86-9c47-2e8a6d1f0b93',
    startAt: TEST_NOW - 90_000,
    endAt: null,
    liveActivityId: null,
    ...overrides,
  };
}

export function readStoredSession({ keyValueStore }) {
  return JSON.parse(keyValueStore.values.get(SESSION_KEY)).session;
}

export function getLiveTimerContent({ liveTimer }) {
  return liveTimer.store.getState().timer?.content ?? null;
}

export function listPendingNotifications({ notificationScheduler }, channelId) {
  return notificationScheduler.store.getState().pendingByChannel[channelId];
}

export async function openLiveTimerLink({ liveTimer }, url) {
  act(() => liveTimer.openLink(url));
  await flushUpdates();
}

/** Presses "open", "done" or "discard" on the live timer that the lock screen shows. */
export function pressLiveTimerAction(services, type) {
  const { sessionId } = getLiveTimerContent(services);
  return openLiveTimerLink(services, buildLiveTimerLink(type, sessionId));
}

export async function pressShortcut({ appShortcuts }, id) {
  act(() => appShortcuts.pressShortcut(id));
  await flushUpdates();
}
