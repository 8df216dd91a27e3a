import type { Schemas } from '@/api/types';
import type { Position } from '@/lib/geo/bounds';
import { DARKNESS_BAND, findBandIntervals, GOLDEN_BAND } from '@/lib/solar/elevationBands';
import { getMidpoint, hasOverlap, HOUR_MS, type Interval } from '@/lib/solar/interval';
import { getMoonLitFraction, isMoonUp } from '@/lib/solar/nightSky';
import { getSunPosition } from '@/lib/solar/sunPosition';

const MAX_DIM_MOON_FRACTION = 0.25;

/** One forecast hour with its light. A missing number is NaN, which fails every comparison. */
interface Hour extends Interval {
  condition: Schemas['Condition'] | null;
  tempC: number;
  cloudPct: number;
  windKph: number;
  precipitationPct: number;
  visibilityM: number;
  sunElevation: number;
  isGolden: boolean;
  position: Position;
}

function hasCondition(hour: Hour, ...conditions: Schemas['Condition'][]): boolean {
  return conditions.some((condition) => condition === hour.condition);
}

function isDryAndVisible(hour: Hour): boolean {
  return !hasCondition(hour, 'fog', 'drizzle', 'rain', 'freezing_rain', 'snow', 'thunderstorm');
}

function isMoonDim(hour: Hour): boolean {
  const instant = getMidpoint(hour);
  return !isMoonUp(hour.position, instant) || getMoonLitFraction(instant) < MAX_DIM_MOON_FRACTION;
}

/** Each id has a title and a reason in `light.suggestions`. */
const RULES = [
  {
    id: 'colourfulSky',
    kind: 'shooting',
    matches: (hour: Hour) =>
      hour.isGolden && hour.cloudPct >= 30 && hour.cloudPct <= 70 && isDryAndVisible(hour),
  },
  {
    id: 'darkSky',
    kind: 'shooting',
    matches: (hour: Hour) =>
      hour.sunElevation <= DARKNESS_BAND.max &&
      hour.cloudPct <= 20 &&
      isDryAndVisible(hour) &&
      isMoonDim(hour),
  },
  {
    id: 'softLight',
    kind: 'shooting',
    matches: (hour: Hour) =>
      hour.sunElevation > GOLDEN_BAND.max && hour.cloudPct >= 85 && isDryAndVisible(hour),
  },
  {
    id: 'fog',
    kind: 'shooting',
    matches: (hour: Hour) =>
      hasCondition(hour, 'fog') || (hour.visibilityM < 1000 && isDryAndVisible(hour)),
  },
  { id: 'wind', kind: 'travel', matches: (hour: Hour) => hour.windKph > 40 },
  {
    id: 'rain',
    kind: 'travel',
    matches: (hour: Hour) =>
      hasCondition(hour, 'drizzle', 'rain') || (hour.precipitationPct >= 60 && hour.tempC > 2),
  },
  {
    id: 'ice',
    kind: 'travel',
    matches: (hour: Hour) => hasCondition(hour, 'freezing_rain', 'snow') || hour.tempC <= 0,
  },
  { id: 'storm', kind: 'travel', matches: (hour: Hour) => hasCondition(hour, 'thunderstorm') },
] as const;

export interface Suggestion extends Interval {
  id: (typeof RULES)[number]['id'];
  kind: (typeof RULES)[number]['kind'];
  /** The mean over the interval. */
  cloudPct: number;
  maxWindKph: number;
}

function addLight(forecastHours: Schemas['ForecastHour'][], position: Position): Hour[] {
  const hours = forecastHours.map((hour) => {
    const start = Date.parse(hour.time);
    return {
      start,
      end: start + HOUR_MS,
      condition: hour.condition,
      tempC: hour.tempC ?? NaN,
      cloudPct: hour.cloudPct ?? NaN,
      windKph: hour.windKph ?? NaN,
      precipitationPct: hour.precipitationPct ?? NaN,
      visibilityM: hour.visibilityM ?? NaN,
      sunElevation: getSunPosition(position, start + HOUR_MS / 2).elevation,
      position,
    };
  });
  const range = { start: hours[0]?.start ?? 0, end: hours.at(-1)?.end ?? 0 };
  const goldenHours = findBandIntervals(position, GOLDEN_BAND, range);
  return hours.map((hour) => ({
    ...hour,
    isGolden: goldenHours.some((goldenHour) => hasOverlap(goldenHour, hour)),
  }));
}

function findFirstRun(hours: Hour[], matches: (hour: Hour) => boolean): Hour[] {
  const run: Hour[] = [];
  for (const hour of hours) {
    if (matches(hour)) run.push(hour);
    else if (run.length > 0) break;
  }
  return run;
}

/** One suggestion for each rule that matches, for its first run of hours, the earliest first. */
export function deriveSuggestions(
  forecastHours: Schemas['ForecastHour'][],
  position: Position,
): Suggestion[] {
  const hours = addLight(forecastHours, position);
  return RULES.flatMap(({ id, kind, matches }) => {
    const run = findFirstRun(hours, matches);
    if (run.length === 0) return [];
    return {
      id,
      kind,
      start: Math.min(...run.map((hour) => hour.start)),
      end: Math.max(...run.map((hour) => hour.end)),
      cloudPct: Math.round(run.reduce((sum, hour) => sum + hour.cloudPct, 0) / run.length),
      maxWindKph: Math.max(...run.map((hour) => hour.windKph)),
    };
  }).sort((first, second) => first.start - second.start);
}
