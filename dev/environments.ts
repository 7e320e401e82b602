import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../src/services/KeyValueStore';
import { persistFakeState } from './browser/persistFakeState';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { createSeededKeyValueStore } from './fakes/createSeededKeyValueStore';
import { buildSampleLog, type SampleName } from './samples/sampleLogs';

/** A log with its own fakes, so that sync, backup and recovery never mix two logs. */
export interface DevEnvironment {
  keyValueStore: KeyValueStore;
  fakes: FakeServices;
}

function createStoredEnvironment(): DevEnvironment {
  const fakes = createFakeServices();
  if (Platform.OS === 'web') {
    persistFakeState(fakes);
  }
  return { keyValueStore: AsyncStorage, fakes };
}

export const STORED_ENVIRONMENT = createStoredEnvironment();

export function createSampleEnvironment(name: SampleName): DevEnvironment {
  return {
    keyValueStore: createSeededKeyValueStore(buildSampleLog(name, Date.now())),
    fakes: createFakeServices(),
  };
}
