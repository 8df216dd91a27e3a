import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SpotCover } from '@/components/spots/SpotCover';
import { Icon } from '@/components/ui/Icon';
import { useMarkerSpots } from '@/hooks/map/useMarkerSpots';
import { useServices } from '@/services/services';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

import { EventSquare } from './EventSquare';

const SIZE = 56;

export function SelectedMarker({ marker }: { marker: Schemas['Marker'] }) {
  const { t } = useTranslation();
  const { map } = useServices();
  const spot = useMarkerSpots([marker]).data?.[0];
  const { type } = marker;
  return (
    <map.Marker
      position={marker}
      size={SIZE}
      label={t('map.markers.selected')}
      isRaised
      hasChangingContent
    >
      {type ? (
        <View
          className="h-14 w-14 rounded-full p-[3px]"
          style={{ backgroundColor: spotTypeColors[type] }}
        >
          <View className="flex-1 items-center justify-center overflow-hidden rounded-full">
            <Icon icon={spotTypeIcons[type]} size={26} color="onAccent" />
            {spot && <SpotCover spot={spot} size="thumbnail" />}
          </View>
        </View>
      ) : (
        <EventSquare isSelected />
      )}
    </map.Marker>
  );
}
