import type { LucideIcon } from 'lucide-react-native';
import { View, type TextStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface InfoBlockProps {
  icon: LucideIcon;
  title: string;
  text: string;
  textStyle?: TextStyle;
}

export function InfoBlock({ icon, title, text, textStyle }: InfoBlockProps) {
  return (
    <View className="flex-row gap-3.5 border-t border-border py-3.5">
      <View className="pt-0.5">
        <Icon icon={icon} size={18} color="accentText" />
      </View>
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text selectable color="textMuted" style={textStyle}>
          {text}
        </Text>
      </View>
    </View>
  );
}
