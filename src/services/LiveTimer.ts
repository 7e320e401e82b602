import type { Unsubscribe } from '../utils/createEventEmitter';

export const LIVE_TIMER_ACTION_TYPES = ['open', 'done', 'discard'] as const;
export type LiveTimerActionType = (typeof LIVE_TIMER_ACTION_TYPES)[number];

/** The number of entries today. It selects the icons of Done and Discard. */
export type DayCountLevel = 'none' | 'one' | 'two' | 'many';

export interface LiveTimerContent {
  sessionId: string;
  startAt: number;
  dayCountLevel: DayCountLevel;
  labels: { title: string; status: string; done: string; discard: string };
}

export interface LiveTimerAction {
  type: LiveTimerActionType;
  /** Untrusted: the receiver must compare it with the id of the running session. */
  sessionId: string;
  pressedAt: number;
}

/** The timer on the lock screen: a Live Activity on iOS, an ongoing notification on Android. */
export interface LiveTimer {
  /**
   * Updates the timer that has `timerId`, or starts one if there is none, and removes any other.
   * Resolves to the id of the remaining timer.
   */
  showTimer(content: LiveTimerContent, timerId: string | null): Promise<string>;
  removeTimers(): Promise<void>;
  /** Also delivers the actions that arrived without a listener. One press can arrive twice. */
  addActionListener(listener: (action: LiveTimerAction) => void): Unsubscribe;
}
