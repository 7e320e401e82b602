import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { parseEntryQuery, type EntryQueryParameters } from '../insights/entryQuery';
import { QueryEntriesScreen } from '../insights/QueryEntriesScreen';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export default function InsightEntriesRoute(): ReactNode {
  const query = parseEntryQuery(useLocalSearchParams<EntryQueryParameters>());
  return query === null ? <NotFoundScreen /> : <QueryEntriesScreen query={query} />;
}
