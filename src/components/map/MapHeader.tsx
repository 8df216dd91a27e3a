import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SearchEntry } from '@/components/discover/SearchEntry';
import { OfflineNotice } from '@/components/layout/OfflineNotice';
import { InboxButton } from '@/components/messages/InboxButton';
import { SpotTypeChips } from '@/components/spots/SpotTypeChips';
import { ChipRow } from '@/components/ui/Chip';
import { setFilterTypes, useFilterStore } from '@/stores/filterStore';

import { MapOverlay } from './MapOverlay';

/** The height of the search row and the type chips, below the status bar. */
export const MAP_HEADER_HEIGHT = 104;

/** The controls over the top of the Map. `children` is a status below them. */
export function MapHeader({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const types = useFilterStore((state) => state.types);
  return (
    <MapOverlay className="absolute inset-x-0" style={{ top }}>
      <OfflineNotice />
      <View className="flex-row items-center gap-2 px-4 pb-1.5 pt-2">
        <View className="flex-1">
          <SearchEntry origin="map" />
        </View>
        <InboxButton />
      </View>
      <ChipRow>
        <SpotTypeChips value={types} onChange={setFilterTypes} />
      </ChipRow>
      <MapOverlay className="px-4 pt-1.5">{children}</MapOverlay>
    </MapOverlay>
  );
}
