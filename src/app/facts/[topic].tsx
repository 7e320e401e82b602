import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FactsScreen } from '../../facts/FactsScreen';

export default function FactsRoute(): ReactNode {
  const { topic } = useLocalSearchParams<{ topic?: string }>();
  return <FactsScreen topicName={topic} />;
}
