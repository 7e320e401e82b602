import './polyfills';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from './services/Services';
import { ServicesContext } from './services/useServices';
import { logError } from './utils/logError';

const routeContext = require.context('./app');

preventAutoHideAsync().catch((error) => logError('Holding the splash screen failed', error));

export function Root({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
