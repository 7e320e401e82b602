export type LiveTimer = object;
