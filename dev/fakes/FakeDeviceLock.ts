import type { DeviceLock } from '../../src/services/DeviceLock';

export type FakeDeviceLock = DeviceLock;

export function createFakeDeviceLock(): FakeDeviceLock {
  return {};
}
