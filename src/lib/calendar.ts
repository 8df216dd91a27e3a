/** Calendar arithmetic on dates that are held as UTC midnights. */
import { DAY_MS } from './solar/interval';

/** The first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: number, monthOffset = 0): number {
  const day = new Date(date);
  return Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthOffset);
}

/** Six weeks that cover the month, so that every month has one height. Sunday is weekday 0. */
export function listMonthWeeks(monthStart: number, firstWeekday: number): number[][] {
  const leadingDayCount = (new Date(monthStart).getUTCDay() - firstWeekday + 7) % 7;
  return Array.from({ length: 6 }, (_, weekIndex) =>
    Array.from(
      { length: 7 },
      (_, dayIndex) => monthStart + (weekIndex * 7 + dayIndex - leadingDayCount) * DAY_MS,
    ),
  );
}

/** Returns the date as `2027-06-21`, which `Date.parse` reads back. */
export function formatIsoDate(date: number): string {
  return new Date(date).toISOString().slice(0, 10);
}
