import type { LiveTimer } from '../services/LiveTimer';

export function createLiveTimer(): LiveTimer {
  return {};
}
