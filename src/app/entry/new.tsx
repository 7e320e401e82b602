import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { NewEntryScreen } from '../../editor/NewEntryScreen';

export default function NewEntryRoute(): ReactNode {
  const { dayStart } = useLocalSearchParams<{ dayStart?: string }>();
  return <NewEntryScreen dayStart={Number(dayStart)} />;
}
