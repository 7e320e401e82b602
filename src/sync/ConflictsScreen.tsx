import Check from 'lucide-react-native/icons/check';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EntryList } from '../entry-list/EntryList';
import { useEntries } from '../storage/useEntries';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { IllustratedIntro } from '../ui/IllustratedIntro';
import { navigateBack } from '../ui/navigateBack';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { isConflict } from './logRows';

export function ConflictsScreen(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries();
  const conflicts = useMemo(() => entries.filter(isConflict).reverse(), [entries]);
  return (
    <Screen title={t('sync.conflicts.title')}>
      {conflicts.length > 0 ? (
        <EntryList
          entries={conflicts}
          hasDateHeadings
          ListHeaderComponent={
            <IllustratedIntro
              illustration="sync"
              message={t('sync.conflicts.introduction', { count: conflicts.length })}
            />
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="sync"
            title={t('sync.conflicts.empty.title')}
            message={t('sync.conflicts.empty.message')}
          >
            <Button icon={Check} label={t('common.done')} onPress={navigateBack} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}
