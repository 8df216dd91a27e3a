import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { spotTypeColors } from '@/theme/tokens';

export function SpotDisc({ type }: { type: Schemas['SpotType'] }) {
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full border-2 border-background"
      style={{ backgroundColor: spotTypeColors[type] }}
    >
      <Icon icon={spotTypeIcons[type]} size={17} color="onAccent" />
    </View>
  );
}
