import dayjs from 'dayjs';

import { convertToWallClock } from '@/lib/solar/localTime';

/** The wall-clock time in `timeZone`, as `2027-06-21T20:45`. */
export function formatWallClock(instant: number, timeZone: string): string {
  return new Date(convertToWallClock(instant, timeZone)).toISOString().slice(0, 16);
}

/** Today in `timeZone`, or in the device's zone. */
export function getCurrentDate(timeZone?: string): string {
  return timeZone
    ? formatWallClock(Date.now(), timeZone).slice(0, 10)
    : dayjs().format('YYYY-MM-DD');
}

export function isPastWallClock(wallClock: string, timeZone: string): boolean {
  return wallClock < formatWallClock(Date.now(), timeZone);
}
