import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  text: string;
  iconColor?: ColorName;
  action?: ReactNode;
}

export function Notice({ icon, text, iconColor = 'accentText', action }: NoticeProps) {
  return (
    <View className="min-h-12 flex-row items-center gap-3 rounded-input border border-border bg-surface px-4">
      <Icon icon={icon} size={18} color={iconColor} />
      <Text variant="secondary" className="flex-1 py-3">
        {text}
      </Text>
      {action}
    </View>
  );
}
