import { useMemo, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Root } from '../src/Root';
import { DateTimeField } from '../src/adapters/DateTimeField';
import type { Services } from '../src/services/Services';
import { BrowserDateTimeField } from './browser/BrowserDateTimeField';
import { createDevFilePicker } from './browser/createDevFilePicker';
import { createSampleEnvironment, STORED_ENVIRONMENT } from './environments';
import { LAUNCH_OPTIONS } from './launchOptions';
import { DevMenu } from './menu/DevMenu';
import { FakeShareSheet } from './menu/FakeShareSheet';

const filePicker = createDevFilePicker();

/** The app on fake services, with the dev menu beside it. */
export function DevApp(): ReactNode {
  const { sampleName, isDevMenuHidden } = LAUNCH_OPTIONS;
  const [launch, setLaunch] = useState(() => ({
    count: 0,
    environment: sampleName ? createSampleEnvironment(sampleName) : STORED_ENVIRONMENT,
  }));
  const { fakes, keyValueStore } = launch.environment;
  const services = useMemo<Services>(
    () => ({
      ...fakes,
      filePicker,
      keyValueStore,
      DateTimeField: Platform.OS === 'web' ? BrowserDateTimeField : DateTimeField,
    }),
    [fakes, keyValueStore],
  );

  function restartApp(environment = launch.environment): void {
    setLaunch({ count: launch.count + 1, environment });
  }

  return (
    <SafeAreaProvider>
      <Root key={launch.count} services={services} />
      <FakeShareSheet fakes={fakes} />
      {!isDevMenuHidden && <DevMenu fakes={fakes} onRestart={restartApp} />}
    </SafeAreaProvider>
  );
}
