export type AppShortcuts = object;
