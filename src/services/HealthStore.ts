export type HealthStore = object;
