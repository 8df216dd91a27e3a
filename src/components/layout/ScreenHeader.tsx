import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';

import { BackButton } from './BackButton';

interface ScreenHeaderProps {
  /** Text, or an element such as an author row. */
  title?: ReactNode;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, children }: ScreenHeaderProps) {
  return (
    <View className="min-h-[60px] flex-row items-center gap-2 px-4 py-2">
      <BackButton />
      <View className="ml-1 flex-1">
        {typeof title === 'string' ? (
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
