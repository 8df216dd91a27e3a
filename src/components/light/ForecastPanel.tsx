import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useForecast } from '@/hooks/light/useForecast';

import { HourlyStrip } from './HourlyStrip';
import { SuggestionTable } from './SuggestionTable';

interface ForecastPanelProps {
  spot: Schemas['SpotSummary'];
  timeZone: string;
}

export const ForecastPanel = memo(function ForecastPanel({ spot, timeZone }: ForecastPanelProps) {
  const { t } = useTranslation();
  const { hours, suggestions, isLocked, isPending, refetch } = useForecast(spot);

  if (isLocked) {
    return (
      <View className="flex-row items-center gap-2.5">
        <Icon icon={Lock} size={16} color="textMuted" />
        <Text variant="secondary" color="textMuted" className="flex-1">
          {t('light.forecast.locked')}
        </Text>
      </View>
    );
  }
  if (isPending) {
    return (
      <SkeletonGroup className="gap-3">
        <Skeleton className="h-4 w-28 rounded-full" />
        <Skeleton className="h-[110px] rounded-thumbnail" />
        <Skeleton className="h-14 rounded-thumbnail" />
      </SkeletonGroup>
    );
  }
  if (hours.length === 0) {
    return (
      <View className="-my-3 flex-row items-center gap-3">
        <Text variant="secondary" color="textMuted" className="flex-1">
          {t('light.forecast.unavailable')}
        </Text>
        <TextButton label={t('common.retry')} onPress={() => refetch()} />
      </View>
    );
  }
  return (
    <View className="gap-3">
      <Text role="heading" variant="label" color="textMuted">
        {t('light.forecast.title')}
      </Text>
      <HourlyStrip hours={hours} position={spot} timeZone={timeZone} />
      <SuggestionTable suggestions={suggestions} timeZone={timeZone} />
    </View>
  );
});
