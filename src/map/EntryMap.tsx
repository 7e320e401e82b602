import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../clock/useClock';
import type { Coordinates } from '../entries/coordinates';
import type { Entry } from '../entries/entry';
import { useServices } from '../services/useServices';
import { createThemedStyles } from '../ui/theme';
import { getZoomLevel } from './camera';
import { buildSiteIndex, computeClusters, selectVisibleClusters, type Cluster } from './clusters';
import { EmptyPeriodCard } from './EmptyPeriodCard';
import { FallbackMapView } from './FallbackMapView';
import { computeBounds, panAboveSheet, zoomIntoBounds } from './fitCamera';
import { MapHeader } from './MapHeader';
import { selectEntriesInPeriod, type Period } from './periods';
import { projectCoordinates } from './projection';
import { SelectionSheet } from './SelectionSheet';
import { useBuildMarker } from './useBuildMarker';
import { useEntrySelection } from './useEntrySelection';
import { useMapLayout } from './useMapLayout';
import { useMapRegion } from './useMapRegion';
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

  const today = useToday();
  const [period, setPeriod] = useState<Period>('week');
  const siteIndex = useMemo(
    () => buildSiteIndex(selectEntriesInPeriod(sortedEntries, period, today)),
    [sortedEntries, period, today],
  );
  const { entries, sites } = siteIndex;
  const { hasSelection, selectedEntries, selectEntries, clearSelection } =
    useEntrySelection(entries);

  const bounds = useMemo(
    () => computeBounds(sites[0] ?? projectCoordinates(latestEntry), sites),
    [sites, latestEntry],
  );
  const { region, camera, setRegion, setCamera, fitBounds } = useMapRegion(
    bounds,
    viewportSize,
    hasSelection,
  );
  const zoomLevel = getZoomLevel(camera);
  const clusters = useMemo(() => computeClusters(siteIndex, zoomLevel), [siteIndex, zoomLevel]);
  const buildMarker = useBuildMarker({
    sortedEntries,
    selectedEntry: selectedEntries[0],
    onPress: openCluster,
  });

  function openCluster(cluster: Cluster): void {
    if (cluster.sites.length === 1) {
      selectEntries(cluster.entries);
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
      <MapView
        region={region}
        viewportSize={viewportSize}
        padding={padding}
        markers={selectVisibleClusters(clusters, camera, viewportSize).map(buildMarker)}
        onRegionChange={setRegion}
        onBackgroundPress={clearSelection}
      />
      <MapHeader
        period={period}
        entryCount={entries.length}
        isOnline={isOnline}
        onSelectPeriod={selectPeriod}
        onLayout={onHeaderLayout}
      />
      {entries.length === 0 ? (
        <EmptyPeriodCard
          latestStartAt={latestEntry.startAt}
          onShowAll={() => selectPeriod('all')}
        />
      ) : (
        <ZoomControls
          camera={camera}
          viewportSize={viewportSize}
          onCameraChange={setCamera}
          onFit={fitBounds}
        />
      )}
      {hasSelection && (
        <SelectionSheet entries={selectedEntries} topInset={padding.top} onClose={clearSelection} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
}));
