import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';

/** Takes an avatar's position where no user is named. */
export function IconAvatar({ icon, size }: { icon: LucideIcon; size: number }) {
  return (
    <View
      className="items-center justify-center rounded-full bg-accentSoft"
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color="accentText" />
    </View>
  );
}
