import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { spotWeatherQuery } from '@/api/weather';
import { Card } from '@/components/ui/Card';
import type { LightPlan } from '@/hooks/light/useLightPlan';

import { CurrentWeather } from './CurrentWeather';
import { DateChip } from './DateChip';
import { ForecastPanel } from './ForecastPanel';
import { GoldenHourCountdown } from './GoldenHourCountdown';
import { GoldenHourTiles } from './GoldenHourTiles';
import { LightFootnote } from './LightFootnote';
import { NightSkyPanel } from './NightSkyPanel';
import { SunChart } from './SunChart';
import { SunReadout } from './SunReadout';

export function LightCard({ spot, plan }: { spot: Schemas['SpotDetail']; plan: LightPlan }) {
  const { t } = useTranslation();
  const weatherQuery = useQuery(spotWeatherQuery(spot));
  const { position, timeZone, now, isToday, dayRange, dayLight } = plan;
  return (
    <Card role="region" aria-label={t('light.title')}>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-1">
          <View className="flex-1">
            <CurrentWeather query={weatherQuery} plan={plan} />
          </View>
          <DateChip plan={plan} />
        </View>
        <View className="gap-1">
          <SunChart plan={plan} />
          <SunReadout plan={plan} shootingDirection={spot.shootingDirection} />
        </View>
        <GoldenHourTiles dayLight={dayLight} timeZone={timeZone} isToday={isToday} />
        <GoldenHourCountdown position={position} timeZone={timeZone} now={now} isToday={isToday} />
        {spot.type === 'nightscape' && (
          <NightSkyPanel position={position} timeZone={timeZone} dayRange={dayRange} now={now} />
        )}
        <View className="border-t border-border pt-3">
          <ForecastPanel spot={spot} timeZone={timeZone} />
        </View>
      </View>
      <LightFootnote weather={weatherQuery.data} />
    </Card>
  );
}
