import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { SpotMiniMap } from '@/components/map/SpotMiniMap';
import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { GOLDEN_BAND } from '@/lib/solar/elevationBands';
import { getSunPosition } from '@/lib/solar/sunPosition';
import { useTheme } from '@/theme/theme';

/** The spot's small map with the bearings of sunrise, sunset, the sun and the camera. */
export function SunBearingMap({ spot, plan }: { spot: Schemas['SpotDetail']; plan: LightPlan }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLocalTime } = useLightFormatters(plan.timeZone);
  const { dayLight, sun } = plan;

  const findAzimuth = (instant: number | null) =>
    instant === null ? null : getSunPosition(plan.position, instant).azimuth;
  const bearings = [
    {
      label: t('light.camera'),
      degrees: spot.shootingDirection,
      color: colors.text,
      isDashed: true,
    },
    {
      label: t('light.sunrise'),
      degrees: findAzimuth(dayLight.morning.horizonCrossing),
      color: colors.blueHour,
    },
    {
      label: t('light.sunset'),
      degrees: findAzimuth(dayLight.evening.horizonCrossing),
      color: colors.danger,
    },
    {
      label: t('light.sunAt', { time: formatLocalTime(plan.instant) }),
      degrees: sun.azimuth,
      color: colors.accent,
      isDashed: sun.elevation < GOLDEN_BAND.min,
    },
  ].flatMap(({ degrees, ...bearing }) => (degrees === null ? [] : { ...bearing, degrees }));

  return (
    <View className="gap-2">
      <SpotMiniMap spot={spot} bearings={bearings} />
      <View className="flex-row flex-wrap gap-y-1 px-1">
        {bearings.map(({ label, degrees, color }) => (
          <View key={color} className="min-w-[50%] flex-row items-center gap-1.5 pr-2">
            <View className="h-2 w-2 rounded-full" style={{ backgroundColor: color }} />
            <Text variant="secondary" color="textMuted" className="shrink">
              {label} · {Math.round(degrees) % 360}°
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
