import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  NotificationChannelId,
  NotificationScheduler,
} from '../../src/services/NotificationScheduler';

interface PendingNotification {
  title: string;
  body: string;
  fireAt: number;
}

interface FakeNotificationState {
  /** requestPermission turns "undetermined" into "granted". */
  permission: 'undetermined' | 'granted' | 'denied';
  pendingByChannel: Record<NotificationChannelId, PendingNotification[]>;
}

export interface FakeNotificationScheduler extends NotificationScheduler {
  store: StoreApi<FakeNotificationState>;
}

export function createFakeNotificationScheduler(): FakeNotificationScheduler {
  const store = createStore<FakeNotificationState>(() => ({
    permission: 'granted',
    pendingByChannel: { overdueSession: [], reminder: [] },
  }));

  async function hasPermission(): Promise<boolean> {
    return store.getState().permission === 'granted';
  }

  return {
    store,
    hasPermission,
    requestPermission() {
      if (store.getState().permission === 'undetermined') {
        store.setState({ permission: 'granted' });
      }
      return hasPermission();
    },
    async replaceSchedule({ channel, title, body, fireTimes }) {
      const notifications = ((await hasPermission()) ? fireTimes : [])
        .filter((fireAt) => fireAt > Date.now())
        .map((fireAt) => ({ title, body, fireAt }));
      store.setState(({ pendingByChannel }) => ({
        pendingByChannel: { ...pendingByChannel, [channel.id]: notifications },
      }));
    },
  };
}
