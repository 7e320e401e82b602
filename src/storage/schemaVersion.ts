import type { KeyValueStore } from '../services/KeyValueStore';
import { migrateLegacyValues } from './migrateLegacyValues';

export const SCHEMA_VERSION = 2;
export const SCHEMA_VERSION_KEY = 'schemaVersion';

export class NewerSchemaError extends Error {
  constructor(storedVersion: number) {
    super(`Stored schemaVersion ${storedVersion} is newer than the supported ${SCHEMA_VERSION}`);
    this.name = 'NewerSchemaError';
  }
}

/** Brings storage to SCHEMA_VERSION. Throws NewerSchemaError, without writing, for newer data. */
export async function upgradeSchema(keyValueStore: KeyValueStore): Promise<void> {
  const storedVersion = Number(await keyValueStore.getItem(SCHEMA_VERSION_KEY));
  if (storedVersion > SCHEMA_VERSION) {
    throw new NewerSchemaError(storedVersion);
  }
  // A missing version may belong to version 1 data. The version is written last, so an
  // interrupted or incomplete migration runs again at the next launch.
  if (storedVersion !== SCHEMA_VERSION && (await migrateLegacyValues(keyValueStore))) {
    await keyValueStore.setItem(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
  }
}
