import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spotTypeIcons } from '@/theme/spotTypeIcons';
import { useTheme } from '@/theme/theme';
import { spotTypeColors } from '@/theme/tokens';

interface SpotTypeLineProps {
  type: Schemas['SpotType'];
  /** Follows the type's name, such as a distance or a country. */
  detail: string | null;
}

export function SpotTypeLine({ type, detail }: SpotTypeLineProps) {
  const { t } = useTranslation();
  const { isDark } = useTheme();
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon
        icon={spotTypeIcons[type]}
        size={14}
        color="textMuted"
        tint={isDark ? spotTypeColors[type] : undefined}
      />
      <Text variant="secondary" color="textMuted" numberOfLines={1} className="shrink">
        {[t(`spots.types.${type}`), detail].filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}
