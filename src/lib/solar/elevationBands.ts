import type { Position } from '@/lib/geo/bounds';

import { hasOverlap, roundToMinute, type Interval } from './interval';
import { getHalfDayIndex, getHalfDayStart, getSunPosition } from './sunPosition';

/** A range of the sun's geometric elevation, in degrees. */
interface ElevationBand {
  min: number;
  max: number;
}

export const GOLDEN_BAND: ElevationBand = { min: -4, max: 6 };
export const BLUE_BAND: ElevationBand = { min: -6, max: -4 };
export const DARKNESS_BAND: ElevationBand = { min: -90, max: -18 };
/** The sun's centre when its refracted upper limb touches a flat horizon. */
export const SUNRISE_ELEVATION = -0.833;

const PRECISION_MS = 15_000;

/** The elevation is monotonic during a half-day, so it crosses each value at most once. */
export interface HalfDay extends Interval {
  startElevation: number;
  endElevation: number;
}

export function getHalfDay(position: Position, halfDayIndex: number): HalfDay {
  const start = getHalfDayStart(position.lng, halfDayIndex);
  const end = getHalfDayStart(position.lng, halfDayIndex + 1);
  return {
    start,
    end,
    startElevation: getSunPosition(position, start).elevation,
    endElevation: getSunPosition(position, end).elevation,
  };
}

/** The minute at which the sun passes `elevation` during `halfDay`, if it does. */
export function findCrossing(
  position: Position,
  halfDay: HalfDay,
  elevation: number,
): number | null {
  const startsBelow = halfDay.startElevation < elevation;
  const endsBelow = halfDay.endElevation < elevation;
  if (startsBelow === endsBelow) return null;
  let { start, end } = halfDay;
  while (end - start > PRECISION_MS) {
    const midpoint = (start + end) / 2;
    const isBelow = getSunPosition(position, midpoint).elevation < elevation;
    if (isBelow === startsBelow) start = midpoint;
    else end = midpoint;
  }
  return roundToMinute((start + end) / 2);
}

function isInBand(elevation: number, { min, max }: ElevationBand): boolean {
  return min <= elevation && elevation <= max;
}

function clipToBand(position: Position, halfDay: HalfDay, band: ElevationBand): Interval | null {
  const { startElevation, endElevation } = halfDay;
  if (Math.max(startElevation, endElevation) < band.min) return null;
  if (Math.min(startElevation, endElevation) > band.max) return null;
  const [entry, exit] = startElevation < endElevation ? [band.min, band.max] : [band.max, band.min];
  return {
    start: findCrossing(position, halfDay, entry) ?? halfDay.start,
    end: findCrossing(position, halfDay, exit) ?? halfDay.end,
  };
}

/** The intervals that overlap `range` and have the sun within `band`. They can extend past it. */
export function findBandIntervals(
  position: Position,
  band: ElevationBand,
  range: Interval,
): Interval[] {
  let firstIndex = getHalfDayIndex(position.lng, range.start);
  let lastIndex = getHalfDayIndex(position.lng, range.end);
  // At high latitudes, an interval continues across solar midnight or noon.
  if (isInBand(getHalfDay(position, firstIndex).startElevation, band)) firstIndex -= 1;
  if (isInBand(getHalfDay(position, lastIndex).endElevation, band)) lastIndex += 1;

  const intervals: Interval[] = [];
  for (let index = firstIndex; index <= lastIndex; index += 1) {
    const interval = clipToBand(position, getHalfDay(position, index), band);
    if (!interval) continue;
    const previous = intervals.at(-1);
    if (previous?.end === interval.start) previous.end = interval.end;
    else intervals.push(interval);
  }
  return intervals.filter((interval) => hasOverlap(interval, range));
}
