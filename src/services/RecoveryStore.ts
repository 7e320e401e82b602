export type RecoveryStore = object;
