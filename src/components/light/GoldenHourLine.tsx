import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useNextGoldenHour } from '@/hooks/light/useNextGoldenHour';

export function GoldenHourLine({ spot }: { spot: Schemas['SpotSummary'] }) {
  const { t } = useTranslation();
  const range = useNextGoldenHour(spot)?.formatRange();
  const color = range ? 'accentText' : 'textMuted';
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={Sunset} size={14} color={color} />
      <Text variant="secondary" color={color} className="shrink">
        {range ? t('light.goldenRange', { range }) : t('light.noGoldenToday')}
      </Text>
    </View>
  );
}
