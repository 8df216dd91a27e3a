import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';

interface MiniMapFrameProps {
  label: string;
  onPress: () => void;
  children: ReactNode;
}

/** The card around a small map. A press opens the Map tab. */
export function MiniMapFrame({ label, onPress, children }: MiniMapFrameProps) {
  return (
    <Touchable
      aria-label={label}
      className="h-44 items-center justify-center overflow-hidden rounded-card border border-border bg-surface"
      onPress={onPress}
    >
      {children}
      <View className="absolute bottom-2.5 right-2.5 h-8 w-8 items-center justify-center rounded-full border border-border bg-surface">
        <Icon icon={Maximize2} size={14} />
      </View>
    </Touchable>
  );
}
