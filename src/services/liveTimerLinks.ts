import {
  LIVE_TIMER_ACTION_TYPES,
  type LiveTimerAction,
  type LiveTimerActionType,
} from './LiveTimer';

const LINK_PREFIX = 'privy://live-timer';
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}/(\\w+)/([\\w-]+)$`);

export function buildLiveTimerLink(type: LiveTimerActionType, sessionId: string): string {
  return `${LINK_PREFIX}/${type}/${sessionId}`;
}

/** Returns true for every URL with the live timer's prefix, malformed ones included. */
export function isLiveTimerLink(url: string): boolean {
  return url.startsWith(LINK_PREFIX);
}

/** Returns null unless `typeName` is an action type and `sessionId` is a string. */
export function parseLiveTimerAction(
  typeName: unknown,
  sessionId: unknown,
  pressedAt: number,
): LiveTimerAction | null {
  const type = LIVE_TIMER_ACTION_TYPES.find((actionType) => actionType === typeName);
  return type !== undefined && typeof sessionId === 'string'
    ? { type, sessionId, pressedAt }
    : null;
}

export function parseLiveTimerLink(url: string, pressedAt: number): LiveTimerAction | null {
  const [, typeName, sessionId] = LINK_PATTERN.exec(url) ?? [];
  return parseLiveTimerAction(typeName, sessionId, pressedAt);
}
