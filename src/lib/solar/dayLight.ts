import type { Position } from '@/lib/geo/bounds';

import {
  BLUE_BAND,
  findBandIntervals,
  findCrossing,
  getHalfDay,
  GOLDEN_BAND,
  SUNRISE_ELEVATION,
  type HalfDay,
} from './elevationBands';
import { DAY_MS, getMidpoint, type Interval } from './interval';
import { getHalfDayIndex } from './sunPosition';

export interface HalfDayLight {
  goldenHour: Interval | null;
  blueHour: Interval | null;
  /** Sunrise in the morning, and sunset in the evening. */
  horizonCrossing: number | null;
}

export interface DayLight {
  /** Set when the sun neither rises nor sets. `goldenIntervals` are then low light. */
  polarState: 'polarDay' | 'polarNight' | null;
  morning: HalfDayLight;
  evening: HalfDayLight;
  /** One interval when the sun stays low from the morning to the evening. */
  goldenIntervals: Interval[];
}

function getSolarDay(position: Position, instant: number): [HalfDay, HalfDay] {
  const morningIndex = 2 * Math.floor(getHalfDayIndex(position.lng, instant) / 2);
  return [getHalfDay(position, morningIndex), getHalfDay(position, morningIndex + 1)];
}

function findPolarState([morning, evening]: [HalfDay, HalfDay]): DayLight['polarState'] {
  const elevations = [morning.startElevation, morning.endElevation, evening.endElevation];
  if (Math.min(...elevations) >= SUNRISE_ELEVATION) return 'polarDay';
  return Math.max(...elevations) < SUNRISE_ELEVATION ? 'polarNight' : null;
}

function computeHalfDayLight(position: Position, halfDay: HalfDay): HalfDayLight {
  return {
    goldenHour: findBandIntervals(position, GOLDEN_BAND, halfDay)[0] ?? null,
    blueHour: findBandIntervals(position, BLUE_BAND, halfDay)[0] ?? null,
    horizonCrossing: findCrossing(position, halfDay, SUNRISE_ELEVATION),
  };
}

/** The light before and after the solar noon of `dayRange`. Its times can cross midnight. */
export function computeDayLight(position: Position, dayRange: Interval): DayLight {
  const solarDay = getSolarDay(position, getMidpoint(dayRange));
  const [morning, evening] = solarDay;
  const solarRange = { start: morning.start, end: evening.end };
  return {
    polarState: findPolarState(solarDay),
    morning: computeHalfDayLight(position, morning),
    evening: computeHalfDayLight(position, evening),
    goldenIntervals: findBandIntervals(position, GOLDEN_BAND, solarRange),
  };
}

/** The golden hour in progress, or the next one. Null during polar day and polar night. */
export function findNextGoldenHour(position: Position, now: number): Interval | null {
  if (findPolarState(getSolarDay(position, now))) return null;
  const findFirstWithin = (durationMs: number) =>
    findBandIntervals(position, GOLDEN_BAND, { start: now, end: now + durationMs })[0];
  // The short search usually succeeds, in half the time.
  return findFirstWithin(DAY_MS / 3) ?? findFirstWithin(DAY_MS) ?? null;
}
