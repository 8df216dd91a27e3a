import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { findNextGoldenHour } from '@/lib/solar/dayLight';
import { matchesDeviceClock, resolveTimeZone } from '@/lib/solar/localTime';

import { useCurrentMinute } from './useCurrentMinute';
import { useLightFormatters } from './useLightFormatters';

/** The next golden hour as texts, marked as local time when the device's clock differs. */
export function useNextGoldenHour({ lat, lng, timeZone: zoneName }: Schemas['SpotSummary']) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const timeZone = resolveTimeZone({ timeZone: zoneName, lng });
  const { formatLocalTime, formatRange } = useLightFormatters(timeZone);
  return useMemo(() => {
    const goldenHour = findNextGoldenHour({ lat, lng }, now);
    if (!goldenHour) return null;
    const isDeviceTime = matchesDeviceClock(now, timeZone);
    const labelTime = (time: string) => (isDeviceTime ? time : t('light.localTime', { time }));
    return {
      formatStart: () =>
        goldenHour.start <= now ? t('light.now') : labelTime(formatLocalTime(goldenHour.start)),
      formatRange: () => labelTime(formatRange(goldenHour)),
    };
  }, [lat, lng, now, timeZone, t, formatLocalTime, formatRange]);
}
