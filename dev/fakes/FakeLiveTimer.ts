import type { LiveTimer } from '../../src/services/LiveTimer';

export type FakeLiveTimer = LiveTimer;

export function createFakeLiveTimer(): FakeLiveTimer {
  return {};
}
