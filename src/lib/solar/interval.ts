export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Instants in milliseconds since the epoch. `end` is exclusive. */
export interface Interval {
  start: number;
  end: number;
}

export function hasOverlap(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}

export function containsInstant({ start, end }: Interval, instant: number): boolean {
  return start <= instant && instant < end;
}

export function getMidpoint({ start, end }: Interval): number {
  return (start + end) / 2;
}

export function roundToMinute(instant: number): number {
  return Math.round(instant / MINUTE_MS) * MINUTE_MS;
}
