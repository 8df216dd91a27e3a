import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Schemas } from '@/api/types';
import { OVERSCAN_FACTOR } from '@/hooks/map/useMarkers';
import { containsPosition, getLongitudeSpan, scaleBounds, type Bounds } from '@/lib/geo/bounds';
import { createClusterer, getZoomLevel, type Cluster } from '@/lib/geo/clusters';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';

import { ClusterDisc, getClusterSize } from './markers/ClusterDisc';
import { ItemMarker } from './markers/ItemMarker';
import { SelectedMarker } from './markers/SelectedMarker';

type Marker = Schemas['Marker'];

interface MarkerLayerProps {
  markers: Marker[];
  /** The server sampled the markers, so a cluster's count is a lower bound. */
  isTruncated: boolean;
  visibleBounds: Bounds;
  selectedMarker: Marker | undefined;
  onPressMarker: (marker: Marker) => void;
  onPressCluster: (cluster: Cluster<Marker>) => void;
}

/** The Map's markers, clustered for its zoom level. A key changes whenever its marker's look does. */
export function MarkerLayer({
  markers,
  isTruncated,
  visibleBounds,
  selectedMarker,
  onPressMarker,
  onPressCluster,
}: MarkerLayerProps) {
  const { t } = useTranslation();
  const { map } = useServices();
  const { isDark } = useTheme();
  const { width } = useWindowDimensions();
  const listClusters = useMemo(() => createClusterer(markers), [markers]);
  const clusters = useMemo(() => {
    const drawnBounds = scaleBounds(visibleBounds, OVERSCAN_FACTOR);
    // A stable order only inserts and removes markers; Android's map mishandles a moved child.
    return listClusters(getZoomLevel(getLongitudeSpan(visibleBounds), width))
      .filter((cluster) => containsPosition(drawnBounds, cluster))
      .sort((a, b) => (a.items[0].id < b.items[0].id ? -1 : 1));
  }, [listClusters, visibleBounds, width]);

  function renderCluster(cluster: Cluster<Marker>) {
    const [marker] = cluster.items;
    const count = cluster.items.length;
    if (count === 1) {
      const key = `${marker.id}:${marker.type}:${isDark}`;
      const isSelected = marker.id === selectedMarker?.id;
      return (
        !isSelected && (
          <ItemMarker key={key} marker={marker} onPress={() => onPressMarker(marker)} />
        )
      );
    }
    const text = isTruncated ? t('map.markers.minimumCount', { size: count }) : String(count);
    const size = getClusterSize(count);
    return (
      <map.Marker
        key={`${marker.id}:${text}`}
        position={cluster}
        size={size}
        label={t('map.markers.cluster', { size: text })}
        onPress={() => onPressCluster(cluster)}
      >
        <ClusterDisc size={size} text={text} />
      </map.Marker>
    );
  }

  return (
    <>
      {clusters.map(renderCluster)}
      {selectedMarker && <SelectedMarker key={selectedMarker.id} marker={selectedMarker} />}
    </>
  );
}
