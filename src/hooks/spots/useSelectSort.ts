import { useTranslation } from 'react-i18next';

import { useDevicePosition } from '@/hooks/map/useDevicePosition';
import { showToast } from '@/stores/feedbackStore';
import { findLastMapCenter } from '@/stores/mapViewStore';
import { setSpotOrder, type SpotOrder } from '@/stores/sortStore';

const WORLD_MAP_CENTER = { lat: 20, lng: 0 };

/** Returns a function that applies a sort. Nearest asks for location, or uses the map's centre. */
export function useSelectSort(): (sort: SpotOrder['sort']) => Promise<void> {
  const { t } = useTranslation();
  const { requestPosition } = useDevicePosition();
  return async (sort) => {
    if (sort !== 'nearest') return setSpotOrder({ sort });
    const position = await requestPosition();
    if (position) return setSpotOrder({ sort, ...position });
    showToast(t('discover.sort.noLocation'));
    const center = findLastMapCenter() ?? WORLD_MAP_CENTER;
    setSpotOrder({ sort, ...center, originName: t('discover.sort.mapCenter') });
  };
}
