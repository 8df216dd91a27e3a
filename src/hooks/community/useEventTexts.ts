import { useFormatters } from '@/hooks/common/useFormatters';
import type { EventInfo } from '@/lib/community/events';
import { formatCoordinates } from '@/lib/geo/coordinates';
import { matchesDeviceClock } from '@/lib/solar/localTime';

const WEEKDAY_AND_TIME = {
  weekday: 'long',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;

/** An event's time in its own zone, labelled when the device's clock reads differently. */
export function useEventTexts(event: EventInfo) {
  const { formatDate, formatRegion } = useFormatters();
  const { start, timeZone, countryCode, region } = event;
  const deviceTime = formatDate(start, WEEKDAY_AND_TIME);
  const isDeviceZone = matchesDeviceClock(Date.parse(start), timeZone);
  return {
    date: formatDate(start, { year: 'numeric', month: 'long', day: 'numeric', timeZone }),
    time: isDeviceZone
      ? deviceTime
      : formatDate(start, { ...WEEKDAY_AND_TIME, timeZone, timeZoneName: 'short' }),
    deviceTime: isDeviceZone ? null : deviceTime,
    location: countryCode ? formatRegion({ countryCode, region }) : formatCoordinates(event),
  };
}
