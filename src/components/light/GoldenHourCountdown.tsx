import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useLightFormatters } from '@/hooks/light/useLightFormatters';
import type { LightPlan } from '@/hooks/light/useLightPlan';
import { findNextGoldenHour } from '@/lib/solar/dayLight';
import { formatZoneName } from '@/lib/solar/localTime';

export const GoldenHourCountdown = memo(function GoldenHourCountdown({
  position,
  timeZone,
  now,
  date,
  isToday,
  dayLight,
}: Pick<LightPlan, 'position' | 'timeZone' | 'now' | 'date' | 'isToday' | 'dayLight'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatDuration } = useLightFormatters(timeZone);

  function describeGoldenHour(): string | null {
    if (dayLight.polarState) return null;
    if (!isToday) {
      return t('light.goldenOn', {
        date: formatDate(date, { dateStyle: 'medium', timeZone: 'UTC' }),
      });
    }
    const goldenHour = findNextGoldenHour(position, now);
    if (!goldenHour) return null;
    return goldenHour.start <= now
      ? t('light.goldenNow', { duration: formatDuration({ start: now, end: goldenHour.end }) })
      : t('light.goldenIn', { duration: formatDuration({ start: now, end: goldenHour.start }) });
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="secondaryStrong" color="accentText" className="shrink">
        {describeGoldenHour()}
      </Text>
      <Text variant="secondary" color="textMuted" className="shrink">
        {t('light.zoneTime', { zone: formatZoneName(timeZone, now) })}
      </Text>
    </View>
  );
});
