import type { AppShortcuts } from '../../src/services/AppShortcuts';

export type FakeAppShortcuts = AppShortcuts;

export function createFakeAppShortcuts(): FakeAppShortcuts {
  return {};
}
