import type { LiveTimer } from '../services/LiveTimer';

/** Implemented in liveTimer.ios.ts and liveTimer.android.ts. Call it once, at the entry point. */
export function createLiveTimer(): LiveTimer;
