import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { WEATHER_TTL_MS } from '@/api/weather';
import { Icon } from '@/components/ui/Icon';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { useWeatherFormatters } from '@/hooks/light/useWeatherFormatters';
import { getSunPosition } from '@/lib/solar/sunPosition';

import { ConditionIcon } from './ConditionIcon';

interface CurrentWeatherProps {
  query: UseQueryResult<Schemas['SpotWeather']>;
  plan: LightPlan;
}

export function CurrentWeather({ query, plan }: CurrentWeatherProps) {
  const { t } = useTranslation();
  const { formatAge } = useFormatters();
  const { formatTemperature, formatWind } = useWeatherFormatters();
  const isOnline = useIsOnline();
  const weather = query.data;

  if (query.isPending) {
    return (
      <SkeletonGroup className="flex-row items-center gap-2.5">
        <Skeleton className="h-9 w-9 rounded-full" />
        <Skeleton className="h-7 w-32 rounded-full" />
      </SkeletonGroup>
    );
  }
  if (!weather) {
    return (
      <Touchable className="min-h-11 flex-row items-center gap-2.5" onPress={() => query.refetch()}>
        <Icon icon={CloudOff} size={24} color="textMuted" />
        <View className="shrink">
          <Text variant="secondary" color="textMuted">
            {t('light.weather.unavailable')}
          </Text>
          <Text variant="secondaryStrong" color="accentText">
            {t('common.retry')}
          </Text>
        </View>
      </Touchable>
    );
  }

  const fetchedAt = Date.parse(weather.fetchedAt);
  const showsAge = !isOnline || query.isError || plan.now - fetchedAt > WEATHER_TTL_MS;
  const condition = t(`light.weather.conditions.${weather.condition}`);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      <ConditionIcon
        condition={weather.condition}
        sunElevation={getSunPosition(plan.position, fetchedAt).elevation}
        size={28}
      />
      <Text variant="title">{formatTemperature(weather.tempC)}</Text>
      <View className="shrink grow basis-28">
        <Text variant="secondary" color="textMuted">
          {plan.isToday || showsAge ? condition : t('light.weather.current', { condition })}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t('light.weather.cloud', { percent: weather.cloudPct })} · {formatWind(weather.windKph)}
        </Text>
        {showsAge && (
          <Text variant="badge" color="accentText">
            {t('light.weather.outdated', { age: formatAge(fetchedAt) })}
          </Text>
        )}
      </View>
    </View>
  );
}
