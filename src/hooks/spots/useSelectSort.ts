import { useTranslation } from 'react-i18next';

import { useDevicePosition } from '@/hooks/map/useDevicePosition';
import { getBoundsCenter, WORLD_BOUNDS } from '@/lib/geo/bounds';
import { showToast } from '@/stores/feedbackStore';
import { findLastMapCenter } from '@/stores/mapViewStore';
import { setSpotOrder, type SpotOrder } from '@/stores/sortStore';

/** Returns a function that applies a sort. Nearest asks for location, or uses the map's centre. */
export function useSelectSort(): (sort: SpotOrder['sort']) => Promise<void> {
  const { t } = useTranslation();
  const { requestPosition } = useDevicePosition();
  return async (sort) => {
    if (sort !== 'nearest') return setSpotOrder({ sort });
    const position = await requestPosition();
    if (position) return setSpotOrder({ sort, ...position });
    showToast(t('discover.sort.noLocation'));
    const center = findLastMapCenter() ?? getBoundsCenter(WORLD_BOUNDS);
    setSpotOrder({ sort, ...center, originName: t('discover.sort.mapCenter') });
  };
}
