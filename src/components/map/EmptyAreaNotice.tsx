import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { requireAccount } from '@/hooks/accounts/requireAccount';
import { getLongitudeSpan, scaleBounds, type Bounds } from '@/lib/geo/bounds';
import { countFilterConditions, resetFilter, useFilterStore } from '@/stores/filterStore';

const ZOOM_OUT_FACTOR = 8;
// Phones cannot zoom out much further than this.
const CONTINENT_LONGITUDE_SPAN = 60;

interface EmptyAreaNoticeProps {
  visibleBounds: Bounds;
  onMove: (bounds: Bounds) => void;
}

/** Says why the Map shows no marker, and offers the action that brings some into view. */
export function EmptyAreaNotice({ visibleBounds, onMove }: EmptyAreaNoticeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFiltered = useFilterStore(
    (filter) => countFilterConditions(filter) > 0 || filter.category !== 'all',
  );
  if (isFiltered) {
    return (
      <Notice
        icon={SearchX}
        text={t('map.status.noResults')}
        action={<TextButton label={t('common.clearFilter')} onPress={resetFilter} />}
      />
    );
  }
  const action =
    getLongitudeSpan(visibleBounds) < CONTINENT_LONGITUDE_SPAN
      ? {
          label: t('map.status.zoomOut'),
          onPress: () => onMove(scaleBounds(visibleBounds, ZOOM_OUT_FACTOR)),
        }
      : {
          label: t('map.status.addSpot'),
          onPress: () => requireAccount('create', () => navigation.navigate('SpotForm')),
        };
  return (
    <Notice icon={MapPinOff} text={t('map.status.empty')} action={<TextButton {...action} />} />
  );
}
