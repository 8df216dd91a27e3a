import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { createSpotWeatherQuery } from '@/api/weather';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LightPlan } from '@/hooks/light/useLightPlan';

import { CardFootnote } from './CardFootnote';
import { CurrentWeather } from './CurrentWeather';
import { DateChip } from './DateChip';
import { GoldenHourCountdown } from './GoldenHourCountdown';
import { GoldenHourTiles } from './GoldenHourTiles';
import { SunChart } from './SunChart';
import { SunReadout } from './SunReadout';

interface LightCardProps {
  spot: Schemas['SpotDetail'];
  plan: LightPlan;
  isForecastLocked: boolean;
}

export function LightCard({ spot, plan, isForecastLocked }: LightCardProps) {
  const { t } = useTranslation();
  const weatherQuery = useQuery(createSpotWeatherQuery(spot));
  // Separate props keep the memoised parts from rendering while the user scrubs.
  const { position, timeZone, now, date, isToday, dayLight } = plan;
  return (
    <Card role="region" aria-label={t('light.title')}>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <CurrentWeather query={weatherQuery} plan={plan} />
          </View>
          <DateChip plan={plan} />
        </View>
        <SunChart plan={plan} />
        <SunReadout plan={plan} shootingDirection={spot.shootingDirection} />
        <GoldenHourTiles dayLight={dayLight} timeZone={timeZone} isToday={isToday} />
        <GoldenHourCountdown {...{ position, timeZone, now, date, isToday, dayLight }} />
        {isForecastLocked && (
          <View className="flex-row items-center gap-2.5 border-t border-border pt-3">
            <Icon icon={Lock} size={16} color="textMuted" />
            <Text variant="secondary" color="textMuted" className="flex-1">
              {t('light.forecast.locked')}
            </Text>
          </View>
        )}
      </View>
      <CardFootnote note={t('light.flatHorizon')} isSample={weatherQuery.data?.isSample} />
    </Card>
  );
}
