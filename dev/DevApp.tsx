import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from '../src/Root';
import { DateTimeField } from '../src/adapters/DateTimeField';
import type { KeyValueStore } from '../src/services/KeyValueStore';
import type { Services } from '../src/services/Services';
import { BrowserDateTimeField } from './browser/BrowserDateTimeField';
import { createDevFilePicker } from './browser/createDevFilePicker';
import { createFakeServices } from './fakes/createFakeServices';
import { createSeededKeyValueStore } from './fakes/createSeededKeyValueStore';
import { LAUNCH_OPTIONS } from './launchOptions';
import { DevMenu } from './menu/DevMenu';
import { FakeShareSheet } from './menu/FakeShareSheet';
import { buildSampleLog } from './samples/sampleLogs';

const fakes = createFakeServices();
const filePicker = createDevFilePicker();

function createInitialKeyValueStore(): KeyValueStore {
  const { sampleName } = LAUNCH_OPTIONS;
  return sampleName
    ? createSeededKeyValueStore(buildSampleLog(sampleName, Date.now()))
    : AsyncStorage;
}

/** The app on fake services, with the dev menu beside it. */
export function DevApp(): ReactNode {
  const [launch, setLaunch] = useState(() => ({
    count: 0,
    keyValueStore: createInitialKeyValueStore(),
  }));
  const services = useMemo<Services>(
    () => ({
      ...fakes,
      filePicker,
      keyValueStore: launch.keyValueStore,
      DateTimeField: Platform.OS === 'web' ? BrowserDateTimeField : DateTimeField,
    }),
    [launch],
  );

  function restartApp(keyValueStore = launch.keyValueStore): void {
    setLaunch({ count: launch.count + 1, keyValueStore });
  }

  return (
    <SafeAreaProvider>
      <Root key={launch.count} services={services} />
      <FakeShareSheet fakes={fakes} />
      {!LAUNCH_OPTIONS.isDevMenuHidden && <DevMenu fakes={fakes} onRestart={restartApp} />}
    </SafeAreaProvider>
  );
}
