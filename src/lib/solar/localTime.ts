/** A spot's civil time. A "wall clock" is the instant at which UTC clocks read the same. */
import { DAY_MS, HOUR_MS, MINUTE_MS, type Interval } from './interval';

const formatsByZone = new Map<string, Intl.DateTimeFormat>();

function getZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const format =
    formatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatsByZone.set(timeZone, format);
  return format;
}

/** The spot's zone, or its nautical zone when the device's database predates that zone. */
export function resolveTimeZone({ timeZone, lng }: { timeZone: string; lng: number }): string {
  try {
    getZoneFormat(timeZone);
    return timeZone;
  } catch {
    // The sign of an Etc zone is the opposite of its offset.
    return `Etc/GMT${lng < 0 ? '+' : '-'}${Math.round(Math.abs(lng) / 15)}`;
  }
}

/** Truncated to the minute. */
export function convertToWallClock(instant: number, timeZone: string): number {
  const fields = getZoneFormat(timeZone).format(instant).match(/\d+/g)?.map(Number) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = fields;
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function getUtcOffset(instant: number, timeZone: string): number {
  return convertToWallClock(instant, timeZone) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
}

export function matchesDeviceClock(instant: number, timeZone: string): boolean {
  return getUtcOffset(instant, timeZone) === -new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

/** The calendar date at `instant`, as the wall clock of its midnight. */
export function getLocalDate(instant: number, timeZone: string): number {
  return Math.floor(convertToWallClock(instant, timeZone) / DAY_MS) * DAY_MS;
}

function findDayStart(date: number, timeZone: string): number {
  // The clocks can change around midnight, so the offsets of both adjacent days are tried.
  const candidates = [date - DAY_MS, date + DAY_MS]
    .map((instant) => date - getUtcOffset(instant, timeZone))
    .filter((instant) => convertToWallClock(instant, timeZone) >= date);
  return Math.min(...candidates);
}

/** The instants of a calendar date. It has 23 or 25 hours when the clocks change. */
export function getLocalDayRange(date: number, timeZone: string): Interval {
  return { start: findDayStart(date, timeZone), end: findDayStart(date + DAY_MS, timeZone) };
}

/** "New York" for America/New_York, and "UTC−5" for a zone of the open sea. */
export function formatZoneName(timeZone: string, instant: number): string {
  if (!timeZone.startsWith('Etc/')) return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
  const offsetHours = getUtcOffset(instant, timeZone) / HOUR_MS;
  return `UTC${offsetHours < 0 ? '−' : '+'}${Math.abs(offsetHours)}`;
}
