import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, description, icon, value, onChange }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <View className="min-h-[52px] flex-row items-center gap-3.5 px-4 py-2">
      <Icon icon={icon} color="accentText" />
      <View className="flex-1">
        <Text>{label}</Text>
        {description && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      <Switch aria-label={label} color={colors.accent} value={value} onValueChange={onChange} />
    </View>
  );
}
