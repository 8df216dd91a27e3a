import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Position } from '@/lib/geo/bounds';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';

const SIZE = 80;
// The tip is at the centre of the square, which is where a marker's position is.
const PIN_PATH = 'M48 48C42 38 32 31 32 20a16 16 0 0 1 32 0C64 31 54 38 48 48Z';

interface PinMarkerProps {
  position: Position;
  onDragEnd?: (position: Position) => void;
}

export function PinMarker({ position, onDragEnd }: PinMarkerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { map } = useServices();
  return (
    <map.Marker
      position={position}
      size={SIZE}
      label={t('map.pin.label')}
      isRaised
      onDragEnd={onDragEnd}
    >
      <Svg width={SIZE} height={SIZE} viewBox="0 0 96 96" aria-hidden>
        <Circle cx={48} cy={48} r={13} fill={colors.accent} opacity={0.25} />
        <Circle cx={48} cy={48} r={3} fill={colors.accentText} />
        <Path
          d={PIN_PATH}
          fill={colors.accent}
          stroke={colors.onAccent}
          strokeWidth={2}
          strokeLinejoin="round"
        />
        <Circle cx={48} cy={20} r={6} fill={colors.onAccent} />
      </Svg>
    </map.Marker>
  );
}
