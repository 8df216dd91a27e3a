import { View } from 'react-native';

import { Text } from './Text';
import { TextButton } from './TextButton';

interface SectionHeaderProps {
  title: string;
  /** `label` is the small uppercase form that groups rows. */
  variant?: 'heading' | 'label';
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, variant = 'heading', action }: SectionHeaderProps) {
  return (
    <View className="min-h-11 flex-row items-center justify-between gap-3">
      <Text
        role="heading"
        variant={variant}
        color={variant === 'label' ? 'textMuted' : 'text'}
        className="shrink"
      >
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </View>
  );
}
