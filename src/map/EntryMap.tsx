import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coordinates } from '../entries/coordinates';
import type { Entry } from '../entries/entry';
import { useServices } from '../services/useServices';
import { createThemedStyles } from '../ui/theme';
import type { Cluster } from './clusters';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { FallbackMapView } from './FallbackMapView';
import { computeBounds, panAboveSheet, zoomIntoBounds } from './fitCamera';
import { MapHeader } from './MapHeader';
import type { Period } from './periods';
import { projectCoordinates } from './projection';
import { SelectionSheet } from './SelectionSheet';
import { useEntrySelection } from './useEntrySelection';
import { useMapLayout } from './useMapLayout';
import { useMapRegion } from './useMapRegion';
import { useMarkers } from './useMarkers';
import { useSiteIndex } from './useSiteIndex';
import { ZoomControls } from './ZoomControls';

interface EntryMapProps {
  sortedEntries: readonly Entry[];
  /** The latest entry that has coordinates. An empty period shows its surroundings. */
  latestEntry: Entry & Coordinates;
}

export function EntryMap({ sortedEntries, latestEntry }: EntryMapProps): ReactNode {
  const styles = useStyles();
  const { MapView: PlatformMapView, networkMonitor } = useServices();
  const isOnline = useSyncExternalStore(networkMonitor.addListener, networkMonitor.isOnline);
  const MapView = isOnline && PlatformMapView ? PlatformMapView : FallbackMapView;
  const { viewportSize, padding, onMapLayout, onHeaderLayout } = useMapLayout();

  const [period, setPeriod] = useState<Period>('week');
  const siteIndex = useSiteIndex(sortedEntries, period);
  const { entries, sites } = siteIndex;
  const { selectionScope, selectedEntries, selectEntries, clearSelection } =
    useEntrySelection(entries);
  const hasSelection = selectionScope !== undefined;

  const bounds = useMemo(
    () => computeBounds(sites[0] ?? projectCoordinates(latestEntry), sites),
    [sites, latestEntry],
  );
  const { region, camera, setRegion, setCamera, fitBounds } = useMapRegion(
    bounds,
    viewportSize,
    hasSelection,
  );
  const markers = useMarkers({
    sortedEntries,
    siteIndex,
    camera,
    viewportSize,
    highlightedEntry: selectionScope === 'site' ? selectedEntries[0] : undefined,
    onPress: openCluster,
  });

  function openCluster(cluster: Cluster): void {
    if (cluster.sites.length === 1) {
      selectEntries(cluster.entries, 'site');
      setCamera(panAboveSheet(camera, cluster, viewportSize));
    } else {
      clearSelection();
      setCamera(zoomIntoBounds(camera, computeBounds(cluster, cluster.sites), viewportSize));
    }
  }

  function selectPeriod(selectedPeriod: Period): void {
    setPeriod(selectedPeriod);
    clearSelection();
    fitBounds();
  }

  return (
    <View onLayout={onMapLayout} style={styles.screen}>
      <MapHeader
        period={period}
        entryCount={entries.length}
        isOnline={isOnline}
        onSelectPeriod={selectPeriod}
        onListEntries={() => selectEntries(entries, 'period')}
        onLayout={onHeaderLayout}
      />
      <View aria-hidden={hasSelection} collapsable={false} style={StyleSheet.absoluteFill}>
        <MapView
          region={region}
          viewportSize={viewportSize}
          padding={padding}
          markers={markers}
          onRegionChange={setRegion}
          onBackgroundPress={clearSelection}
        />
        {entries.length > 0 && (
          <ZoomControls
            camera={camera}
            viewportSize={viewportSize}
            onCameraChange={setCamera}
            onFit={fitBounds}
          />
        )}
      </View>
      {entries.length === 0 && (
        <EmptyPeriodCard
          latestStartAt={latestEntry.startAt}
          onShowAll={() => selectPeriod('all')}
        />
      )}
      {hasSelection && (
        <SelectionSheet
          entries={selectedEntries}
          scope={selectionScope}
          topInset={padding.top}
          availableHeight={viewportSize.height + padding.bottom}
          onClose={clearSelection}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
