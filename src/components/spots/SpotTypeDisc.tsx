import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

export function SpotTypeDisc({ type, size }: { type: Schemas['SpotType']; size: number }) {
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: spotTypeColors[type] }}
    >
      <Icon icon={spotTypeIcons[type]} size={size * 0.55} color="onAccent" />
    </View>
  );
}
