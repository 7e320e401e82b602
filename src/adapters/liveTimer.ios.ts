import { addEventListener, getLinkingURL } from 'expo-linking';
import { createLiveActivity } from 'expo-widgets';
import type {
  DayCountLevel,
  LiveTimer,
  LiveTimerAction,
  LiveTimerContent,
} from '../services/LiveTimer';
import { buildLiveTimerLink, parseLiveTimerLink } from '../services/liveTimerLinks';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../ui/tokens';
import { createBufferedEmitter } from '../utils/createBufferedEmitter';
import { logError } from '../utils/logError';
import { HOUR_MS } from '../utils/timeUnits';
import {
  renderTimerActivity,
  type ActivityColors,
  type ActivityLink,
  type TimerActivityProps,
} from './renderTimerActivity';

/** iOS ends a Live Activity after this duration. */
const MAX_ACTIVITY_DURATION_MS = 8 * HOUR_MS;

const SYMBOLS: Record<DayCountLevel, Record<'done' | 'discard', ActivityLink['symbol']>> = {
  none: { done: 'checkmark', discard: 'xmark' },
  one: { done: 'checkmark.circle', discard: 'xmark.circle' },
  two: { done: 'checkmark.diamond', discard: 'xmark.diamond' },
  many: { done: 'checkmark.seal.fill', discard: 'xmark.seal.fill' },
};

/** ActivityKit limits an activity's props to 4 KB, so they carry only the colours in use. */
function selectColors(colors: ThemeColors): ActivityColors {
  const { background, accentSurface, text, secondaryText, primary, onPrimary } = colors;
  return { background, accentSurface, text, secondaryText, primary, onPrimary };
}

function buildLink(type: 'done' | 'discard', content: LiveTimerContent): ActivityLink {
  return {
    label: content.labels[type],
    symbol: SYMBOLS[content.dayCountLevel][type],
    url: buildLiveTimerLink(type, content.sessionId),
  };
}

function buildProps(content: LiveTimerContent): TimerActivityProps {
  return {
    title: content.labels.title,
    status: content.labels.status,
    startAt: content.startAt,
    expiresAt: Math.max(content.startAt, Date.now()) + MAX_ACTIVITY_DURATION_MS,
    done: buildLink('done', content),
    discard: buildLink('discard', content),
    lightColors: selectColors(LIGHT_COLORS),
    darkColors: selectColors(DARK_COLORS),
  };
}

export function createLiveTimer(): LiveTimer {
  const factory = createLiveActivity('TimerActivity', renderTimerActivity);
  const { addListener, emitEvent } = createBufferedEmitter<LiveTimerAction>();

  function handleUrl(url: string): void {
    const action = parseLiveTimerLink(url, Date.now());
    if (action !== null) {
      emitEvent(action);
    }
  }

  async function endActivitiesExcept(retainedId: string | null): Promise<void> {
    for (const activity of factory.getInstances()) {
      if (activity.getId() !== retainedId) {
        // end() rejects if the user has just dismissed the activity. The others must still end.
        await activity
          .end('immediate')
          .catch((error) => logError('Ending a Live Activity failed', error));
      }
    }
  }

  handleUrl(getLinkingURL() ?? '');
  addEventListener('url', ({ url }) => handleUrl(url));

  return {
    addActionListener: addListener,
    removeTimers: () => endActivitiesExcept(null),
    async showTimer(content, timerId) {
      await endActivitiesExcept(timerId);
      const activity = factory.getInstances().find((instance) => instance.getId() === timerId);
      if (activity === undefined) {
        const openUrl = buildLiveTimerLink('open', content.sessionId);
        return factory.start(buildProps(content), openUrl).getId();
      }
      await activity.update(buildProps(content));
      return activity.getId();
    },
  };
}
