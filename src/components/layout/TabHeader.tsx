import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InboxButton } from '@/components/messages/InboxButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

export function TabHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <Text
        role="heading"
        variant="title"
        className="flex-1"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {title}
      </Text>
      {children}
      <InboxButton />
    </View>
  );
}
