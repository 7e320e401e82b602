import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasCoordinates } from '../entries/coordinates';
import { useEntries } from '../storage/useEntries';
import { useSetting } from '../storage/useStores';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { EntryMap } from './EntryMap';

function NoPlacesScreen(): ReactNode {
  const { t } = useTranslation();
  const isLocationOn = useSetting('locationOn');
  return (
    <Screen title={t('common.tabs.map')}>
      <ScrollContent>
        <EmptyState
          illustration="map"
          title={t('map.noPlaces.title')}
          message={t(isLocationOn ? 'map.noPlaces.locationOn' : 'map.noPlaces.locationOff')}
        >
          <Button
            variant={isLocationOn ? 'secondary' : 'primary'}
            label={t('map.noPlaces.openSettings')}
            onPress={() => router.navigate('/settings')}
          />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** Mounts no map view, and so loads no tiles, until an entry has coordinates. */
export function MapScreen(): ReactNode {
  const entries = useEntries();
  const latestEntry = entries.findLast(hasCoordinates);
  return latestEntry ? (
    <EntryMap sortedEntries={entries} latestEntry={latestEntry} />
  ) : (
    <NoPlacesScreen />
  );
}
