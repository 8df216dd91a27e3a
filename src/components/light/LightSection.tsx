import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useIsForecastLocked } from '@/hooks/light/useForecast';
import { useLightPlan } from '@/hooks/light/useLightPlan';

import { ForecastCard } from './ForecastCard';
import { LightCard } from './LightCard';
import { NightSkyCard } from './NightSkyCard';
import { SunBearingMap } from './SunBearingMap';

/** The map comes directly after the chart's card, so that both stay in view during a scrub. */
export function LightSection({ spot }: { spot: Schemas['SpotDetail'] }) {
  const plan = useLightPlan(spot);
  const isForecastLocked = useIsForecastLocked(spot);
  const { position, timeZone, dayRange, now } = plan;
  return (
    <View className="gap-3">
      <LightCard spot={spot} plan={plan} isForecastLocked={isForecastLocked} />
      <SunBearingMap spot={spot} plan={plan} />
      {spot.type === 'nightscape' && (
        <NightSkyCard position={position} timeZone={timeZone} dayRange={dayRange} now={now} />
      )}
      {!isForecastLocked && <ForecastCard spot={spot} timeZone={timeZone} />}
    </View>
  );
}
