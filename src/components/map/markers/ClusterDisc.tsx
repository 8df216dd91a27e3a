import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

const HALO_WIDTH = 6;

/** The diameter with the halo, which grows with each digit of `count`. */
export function getClusterSize(count: number): number {
  return 44 + 7 * String(count).length;
}

export function ClusterDisc({ size, text }: { size: number; text: string }) {
  return (
    <View style={{ width: size, height: size, padding: HALO_WIDTH }}>
      <View className="absolute inset-0 rounded-full bg-accent opacity-20" />
      <View className="flex-1 items-center justify-center rounded-full border-2 border-accent bg-photoBackdrop">
        <Text variant="bodyStrong" color="onPhoto" allowFontScaling={false}>
          {text}
        </Text>
      </View>
    </View>
  );
}
