import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/common/useFormatters';
import { MINUTE_MS, type Interval } from '@/lib/solar/interval';
import { convertToWallClock } from '@/lib/solar/localTime';

/** Formats instants in `timeZone`. Wall clocks let all zones share each slow Intl formatter. */
export function useLightFormatters(timeZone: string) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  return useMemo(() => {
    const formatLocalTime = (instant: number) =>
      formatTime(convertToWallClock(instant, timeZone), 'UTC');
    return {
      formatLocalTime,
      formatRange: ({ start, end }: Interval) =>
        `${formatLocalTime(start)}–${formatLocalTime(end)}`,
      formatWeekday: (instant: number) =>
        formatDate(convertToWallClock(instant, timeZone), { weekday: 'short', timeZone: 'UTC' }),
      formatDuration({ start, end }: Interval): string {
        const minuteCount = Math.round((end - start) / MINUTE_MS);
        const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
        return t(values.hours > 0 ? 'light.hoursAndMinutes' : 'light.minutes', values);
      },
    };
  }, [t, formatDate, formatTime, timeZone]);
}
