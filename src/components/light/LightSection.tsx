import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useLightPlan } from '@/hooks/light/useLightPlan';

import { LightCard } from './LightCard';
import { SunBearingMap } from './SunBearingMap';

export function LightSection({ spot }: { spot: Schemas['SpotDetail'] }) {
  const plan = useLightPlan(spot);
  return (
    <View className="gap-3">
      <LightCard spot={spot} plan={plan} />
      <SunBearingMap spot={spot} plan={plan} />
    </View>
  );
}
