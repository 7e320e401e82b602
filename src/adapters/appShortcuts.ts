import type { AppShortcuts } from '../services/AppShortcuts';

export function createAppShortcuts(): AppShortcuts {
  return {};
}
