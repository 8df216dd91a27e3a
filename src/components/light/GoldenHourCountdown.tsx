import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { findNextGoldenHour } from '@/lib/solar/dayLight';
import { formatZoneName } from '@/lib/solar/localTime';

export const GoldenHourCountdown = memo(function GoldenHourCountdown({
  position,
  timeZone,
  now,
  isToday,
}: Pick<LightPlan, 'position' | 'timeZone' | 'now' | 'isToday'>) {
  const { t } = useTranslation();
  const { formatDuration } = useLightFormatters(timeZone);

  function describeNextGoldenHour(): string | null {
    if (!isToday) return null;
    const goldenHour = findNextGoldenHour(position, now);
    if (!goldenHour) return null;
    return goldenHour.start <= now
      ? t('light.goldenNow', { duration: formatDuration({ start: now, end: goldenHour.end }) })
      : t('light.goldenIn', { duration: formatDuration({ start: now, end: goldenHour.start }) });
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="secondaryStrong" color="accentText" className="shrink">
        {describeNextGoldenHour()}
      </Text>
      <Text variant="secondary" color="textMuted" className="shrink">
        {t('light.zoneTime', { zone: formatZoneName(timeZone, now) })}
      </Text>
    </View>
  );
});
