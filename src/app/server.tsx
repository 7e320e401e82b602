import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ServerScreen } from '../sync/ServerScreen';

export default function ServerRoute(): ReactNode {
  const { purpose } = useLocalSearchParams<{ purpose?: string }>();
  return <ServerScreen shouldTurnSyncOn={purpose === 'sync'} />;
}
