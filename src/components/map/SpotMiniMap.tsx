import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useShowOnMap } from '@/hooks/common/useShowOnMap';
import { createBoundsAround } from '@/lib/geo/bounds';

import { BearingLines, type Bearing } from './BearingLines';
import { SpotDisc } from './markers/SpotDisc';
import { MiniMapFrame } from './MiniMapFrame';
import { StaticMap } from './StaticMap';

const RADIUS_METERS = 500;

interface SpotMiniMapProps {
  spot: Schemas['SpotSummary'];
  bearings?: Bearing[];
}

export function SpotMiniMap({ spot, bearings = [] }: SpotMiniMapProps) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <MiniMapFrame
      label={t('map.openSpotOnMap', { name: spot.name })}
      onPress={() =>
        showOnMap({ kind: 'position', lat: spot.lat, lng: spot.lng, selectedId: spot.id })
      }
    >
      <StaticMap bounds={createBoundsAround(spot, RADIUS_METERS)} />
      <BearingLines bearings={bearings} />
      <SpotDisc type={spot.type} />
    </MiniMapFrame>
  );
}
