import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useServices } from '@/services/services';

import { EventSquare } from './EventSquare';
import { SpotDisc } from './SpotDisc';

const TOUCH_TARGET_SIZE = 44;

export function ItemMarker({
  marker,
  onPress,
}: {
  marker: Schemas['Marker'];
  onPress: () => void;
}) {
  const { t } = useTranslation();
  const { map } = useServices();
  const { type } = marker;
  return (
    <map.Marker
      position={marker}
      size={TOUCH_TARGET_SIZE}
      label={
        type ? t('map.markers.spot', { type: t(`spots.types.${type}`) }) : t('map.markers.event')
      }
      onPress={onPress}
    >
      {type ? <SpotDisc type={type} /> : <EventSquare />}
    </map.Marker>
  );
}
