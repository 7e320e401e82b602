import type { DeviceLock } from '../services/DeviceLock';

export function createDeviceLock(): DeviceLock {
  return {};
}
