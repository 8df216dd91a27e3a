import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useShowOnMap } from '@/hooks/common/useShowOnMap';
import { getEnclosingBounds, padBounds } from '@/lib/geo/bounds';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';

import { SpotDisc } from './markers/SpotDisc';
import { MiniMapFrame } from './MiniMapFrame';
import { StaticMap } from './StaticMap';

const MIN_RADIUS_METERS = 1000;
const MARKER_SIZE = 36;

/** A small map that shows all of `spots`, or nothing if there are none. */
export function SpotsOverviewMap({ spots }: { spots: Schemas['SpotSummary'][] }) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { map } = useServices();
  const showOnMap = useShowOnMap();
  if (spots.length === 0) return null;
  const bounds = getEnclosingBounds(spots);
  return (
    <MiniMapFrame
      label={t('common.seeOnMap')}
      onPress={() => showOnMap({ kind: 'bounds', bounds })}
    >
      <StaticMap bounds={padBounds(bounds, MIN_RADIUS_METERS)}>
        {spots.map((spot) => (
          <map.Marker
            key={`${spot.id}:${isDark}`}
            position={spot}
            size={MARKER_SIZE}
            label={spot.name}
          >
            <SpotDisc type={spot.type} />
          </map.Marker>
        ))}
      </StaticMap>
    </MiniMapFrame>
  );
}
