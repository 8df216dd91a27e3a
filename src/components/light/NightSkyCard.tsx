import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { containsInstant, getMidpoint, HOUR_MS, type Interval } from '@/lib/solar/interval';
import { computeNightSky } from '@/lib/solar/nightSky';

import { MoonDisc } from './MoonDisc';

export const NightSkyCard = memo(function NightSkyCard({
  position,
  timeZone,
  dayRange,
  now,
}: Pick<LightPlan, 'position' | 'timeZone' | 'dayRange' | 'now'>) {
  const { t } = useTranslation();
  const { formatLocalTime, formatRange, formatDuration } = useLightFormatters(timeZone);
  // After midnight, today's night is the one in progress. The search is slow, so it runs hourly.
  const from = containsInstant(dayRange, now) ? now - (now % HOUR_MS) : getMidpoint(dayRange);
  const sky = useMemo(() => computeNightSky(position, dayRange, from), [position, dayRange, from]);

  function describeInterval(interval: Interval | null): string | null {
    if (!interval) return null;
    return interval.start === dayRange.start
      ? t('light.moon.until', { time: formatLocalTime(interval.end) })
      : `${formatRange(interval)} · ${formatDuration(interval)}`;
  }

  const rows = [
    ['rise', sky.moonrise && formatLocalTime(sky.moonrise)],
    ['set', sky.moonset && formatLocalTime(sky.moonset)],
    ['darkness', describeInterval(sky.darkness)],
    ['moonless', describeInterval(sky.moonlessDarkness)],
  ] as const;
  const isNorthern = position.lat >= 0;
  return (
    <Card className="gap-1.5 p-4">
      <View className="flex-row items-center gap-3 pb-1.5">
        <MoonDisc litFraction={sky.litFraction} isLitOnRight={sky.isWaxing === isNorthern} />
        <View className="flex-1">
          <Text variant="bodyStrong">{t(`light.moon.phases.${sky.phase}`)}</Text>
          <Text variant="secondary" color="textMuted">
            {t('light.moon.lit', { percent: Math.round(sky.litFraction * 100) })}
          </Text>
        </View>
      </View>
      {rows.map(([labelKey, value]) => (
        <View key={labelKey} accessible className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="secondary" color="textMuted">
            {t(`light.moon.${labelKey}`)}
          </Text>
          <Text variant="secondaryStrong" className="shrink">
            {value ?? t('light.moon.none')}
          </Text>
        </View>
      ))}
    </Card>
  );
});
