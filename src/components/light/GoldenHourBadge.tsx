import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { useNextGoldenHour } from '@/hooks/light/useNextGoldenHour';
import { useTheme } from '@/theme/theme';

export function GoldenHourBadge({ spot }: { spot: Schemas['SpotSummary'] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const time = useNextGoldenHour(spot)?.formatStart();
  if (!time) return null;
  return (
    <View role="img" aria-label={t('light.goldenAt', { time })}>
      <Badge variant="photo" icon={Sunset} iconTint={colors.accent} label={time} />
    </View>
  );
}
