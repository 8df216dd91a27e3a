import { useIsFocused } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Schemas } from '@/api/types';
import { InlineError } from '@/components/layout/InlineError';
import { EmptyAreaNotice } from '@/components/map/EmptyAreaNotice';
import { LocateButton } from '@/components/map/LocateButton';
import { MAP_HEADER_HEIGHT, MapHeader } from '@/components/map/MapHeader';
import { MapLoadingPill } from '@/components/map/MapLoadingPill';
import { MapOverlay } from '@/components/map/MapOverlay';
import { MarkerLayer } from '@/components/map/MarkerLayer';
import { MarkerListSheet, type MarkerListing } from '@/components/map/MarkerListSheet';
import { MarkerPreview } from '@/components/map/MarkerPreview';
import { IconButton } from '@/components/ui/IconButton';
import { useBottomClearance } from '@/hooks/common/useBottomClearance';
import { useMapExplorer } from '@/hooks/map/useMapExplorer';
import type { Cluster } from '@/lib/geo/clusters';
import { useServices } from '@/services/services';
import { useMapViewStore } from '@/stores/mapViewStore';

export function MapScreen() {
  const { t } = useTranslation();
  const { map } = useServices();
  const isFocused = useIsFocused();
  const top = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  const bottom = useBottomClearance();
  const explorer = useMapExplorer();
  const { visibleBounds, markersInView, isTruncated, selectedMarker, devicePosition } = explorer;
  const [listing, setListing] = useState<MarkerListing | null>(null);
  // The list reopens after a visit to one of its spots, unless that visit sent the Map elsewhere.
  const hasDestination = useMapViewStore((state) => state.destination !== null);
  if (hasDestination && listing) setListing(null);

  function openCluster({ items, expansionZoom }: Cluster<Schemas['Marker']>): void {
    if (expansionZoom === null)
      setListing({ scope: 'sharedPosition', markers: items, isTruncated });
    else explorer.expandCluster(items, expansionZoom);
  }

  function renderStatus() {
    if (explorer.error) return <InlineError error={explorer.error} onRetry={explorer.refetch} />;
    if (markersInView.length > 0) return null;
    if (!explorer.isCurrent) return <MapLoadingPill />;
    return <EmptyAreaNotice visibleBounds={visibleBounds} onMove={explorer.moveTo} />;
  }

  return (
    <View className="flex-1 bg-background">
      <map.Surface
        label={t('map.label')}
        requestedBounds={explorer.requestedBounds}
        insets={{ top, bottom }}
        devicePosition={devicePosition}
        onBoundsChange={explorer.recordBounds}
        onPress={explorer.clearSelection}
      >
        <MarkerLayer
          markers={explorer.markers}
          isTruncated={isTruncated}
          visibleBounds={visibleBounds}
          selectedMarker={selectedMarker}
          onPressMarker={explorer.previewMarker}
          onPressCluster={openCluster}
        />
      </map.Surface>
      <MapHeader>{renderStatus()}</MapHeader>
      <MapOverlay className="absolute inset-x-4 gap-3" style={{ bottom }}>
        <View className="gap-2.5 self-end">
          {markersInView.length > 0 && (
            <IconButton
              icon={List}
              label={t('map.list.open')}
              onPress={() => setListing({ scope: 'inView', markers: markersInView, isTruncated })}
            />
          )}
          <LocateButton
            label={t('map.locate')}
            isLocating={explorer.isLocating}
            onPress={explorer.locateDevice}
          />
        </View>
        {selectedMarker && (
          <MarkerPreview marker={selectedMarker} devicePosition={devicePosition} />
        )}
      </MapOverlay>
      {listing && isFocused && <MarkerListSheet {...listing} onClose={() => setListing(null)} />}
    </View>
  );
}
