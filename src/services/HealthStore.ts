import type { Bloating } from '../entries/entry';

export type HealthAccess = 'unavailable' | 'undetermined' | 'denied' | 'granted';

export interface BloatingSample {
  entryId: string;
  /** A sample replaces the one with the same entryId and a lower version. */
  version: number;
  bloating: Bloating;
  startAt: number;
  endAt: number;
}

/** Write access to the platform's health database. */
export interface HealthStore {
  getAccess(): HealthAccess;
  /** Shows the system prompt if access is undetermined, and returns the resulting access. */
  requestAccess(): Promise<HealthAccess>;
  saveSample(sample: BloatingSample): Promise<void>;
  deleteSample(entryId: string): Promise<void>;
}
