import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  type AndroidAction,
  type Event,
  type Notification,
} from 'react-native-notify-kit';
import type {
  DayCountLevel,
  LiveTimer,
  LiveTimerAction,
  LiveTimerContent,
} from '../services/LiveTimer';
import { parseLiveTimerAction } from '../services/liveTimerLinks';
import { LIGHT_COLORS } from '../ui/tokens';
import { createBufferedEmitter } from '../utils/createBufferedEmitter';
import { logError } from '../utils/logError';

const CHANNEL_ID = 'liveTimer';
/** A fixed id makes each displayNotification call replace the previous notification. */
const NOTIFICATION_ID = 'liveTimer';
/** The drawable that the expo-notifications config plugin generates. */
const SMALL_ICON_NAME = 'notification_icon';

/** Android hides action icons, so the title carries a symbol. U+FE0E selects its text form. */
const SYMBOLS: Record<DayCountLevel, Record<'done' | 'discard', string>> = {
  none: { done: '✓', discard: '✕' },
  one: { done: '✔\uFE0E', discard: '✘' },
  two: { done: '☑\uFE0E', discard: '☒' },
  many: { done: '✓✓', discard: '⊗' },
};

function buildAction(type: 'done' | 'discard', content: LiveTimerContent): AndroidAction {
  return {
    title: `${SYMBOLS[content.dayCountLevel][type]} ${content.labels[type]}`,
    pressAction: { id: type, launchActivity: 'default' },
  };
}

function buildNotification(content: LiveTimerContent): Notification {
  return {
    id: NOTIFICATION_ID,
    title: content.labels.title,
    body: content.labels.status,
    data: { sessionId: content.sessionId },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: SMALL_ICON_NAME,
      color: LIGHT_COLORS.primary,
      category: AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: true,
      showTimestamp: true,
      timestamp: content.startAt,
      pressAction: { id: 'open', launchActivity: 'default' },
      actions: [buildAction('done', content), buildAction('discard', content)],
    },
  };
}

export function createLiveTimer(): LiveTimer {
  const { addListener, emitEvent } = createBufferedEmitter<LiveTimerAction>();

  function handleEventDetail({ notification, pressAction }: Event['detail']): void {
    const action = parseLiveTimerAction(pressAction?.id, notification?.data?.sessionId, Date.now());
    if (action !== null) {
      emitEvent(action);
    }
  }

  notifee.onForegroundEvent(({ detail }) => handleEventDetail(detail));
  notifee.onBackgroundEvent(async ({ detail }) => handleEventDetail(detail));
  notifee.getInitialNotification().then(
    (detail) => handleEventDetail(detail ?? {}),
    (error) => logError('Reading the launch notification failed', error),
  );

  return {
    addActionListener: addListener,
    removeTimers: () => notifee.cancelDisplayedNotification(NOTIFICATION_ID),
    async showTimer(content) {
      // Lock screens hide channels of LOW importance by default. Without `sound`, this one is silent.
      await notifee.createChannel({
        id: CHANNEL_ID,
        name: content.labels.status,
        importance: AndroidImportance.DEFAULT,
        visibility: AndroidVisibility.PUBLIC,
        vibration: false,
        lights: false,
        badge: false,
      });
      return notifee.displayNotification(buildNotification(content));
    },
  };
}
