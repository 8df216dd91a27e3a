/** Dates (`2027-06-21`) and months (`2027-06`) without a zone. Format them with `timeZone: 'UTC'`. */
import dayjs from 'dayjs';

import { convertToWallClock } from '@/lib/solar/localTime';

const DAYS_PER_WEEK = 7;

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

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return getMonth(date.toISOString());
}

/**
 * The six weeks of a month's calendar page, with the days of adjacent months that fill them.
 * `firstWeekday` is 0 for Sunday.
 */
export function listCalendarWeeks(month: string, firstWeekday: number): string[][] {
  const firstDay = new Date(`${month}-01`);
  const leadingDayCount = (firstDay.getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
      const date = new Date(firstDay);
      date.setUTCDate(1 - leadingDayCount + weekIndex * DAYS_PER_WEEK + dayIndex);
      return date.toISOString().slice(0, 10);
    }),
  );
}
