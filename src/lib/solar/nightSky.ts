import {
  Body,
  Equator,
  Horizon,
  Illumination,
  MoonPhase,
  Observer,
  SearchRiseSet,
} from 'astronomy-engine';

import type { Position } from '@/lib/geo/bounds';

import { DARKNESS_BAND, findBandIntervals } from './elevationBands';
import { DAY_MS, getMidpoint, roundToMinute, type Interval } from './interval';

const MOON_PHASES = [
  'new',
  'waxingCrescent',
  'firstQuarter',
  'waxingGibbous',
  'full',
  'waningGibbous',
  'lastQuarter',
  'waningCrescent',
] as const;
/** A new, full or quarter moon keeps its name for about a day on either side. */
const PRINCIPAL_PHASE_DEGREES = 12;
const RISING = 1;
const SETTING = -1;

function findMoonEvent({ lat, lng }: Position, direction: number, { start, end }: Interval) {
  const observer = new Observer(lat, lng, 0);
  const dayCount = (end - start) / DAY_MS;
  const time = SearchRiseSet(Body.Moon, observer, direction, new Date(start), dayCount);
  return time && roundToMinute(time.date.getTime());
}

export function isMoonUp({ lat, lng }: Position, instant: number): boolean {
  const date = new Date(instant);
  const observer = new Observer(lat, lng, 0);
  const { ra, dec } = Equator(Body.Moon, date, observer, true, true);
  return Horizon(date, observer, ra, dec, 'normal').altitude > 0;
}

export function getMoonLitFraction(instant: number): number {
  return Illumination(Body.Moon, new Date(instant)).phase_fraction;
}

function getPhaseName(phaseAngle: number): (typeof MOON_PHASES)[number] {
  const nearestQuarter = Math.round(phaseAngle / 90);
  const isPrincipal = Math.abs(phaseAngle - nearestQuarter * 90) <= PRINCIPAL_PHASE_DEGREES;
  const index = isPrincipal ? nearestQuarter * 2 : Math.floor(phaseAngle / 90) * 2 + 1;
  return MOON_PHASES[index] ?? 'new';
}

/** The longest part of `darkness` with the moon below the horizon. */
function findMoonlessInterval(position: Position, darkness: Interval): Interval | null {
  const boundaries = [RISING, SETTING]
    .map((direction) => findMoonEvent(position, direction, darkness))
    .filter((instant) => instant !== null)
    .sort((first, second) => first - second);
  const [longest] = [darkness.start, ...boundaries]
    .map((start, index) => ({ start, end: boundaries[index] ?? darkness.end }))
    .filter((part) => part.end > part.start && !isMoonUp(position, getMidpoint(part)))
    .sort((first, second) => second.end - second.start - (first.end - first.start));
  return longest ?? null;
}

/** The moon's rise and set within `dayRange`, and the first darkness that ends after `from`. */
export function computeNightSky(position: Position, dayRange: Interval, from: number) {
  const searchRange = { start: from, end: from + DAY_MS };
  const [night] = findBandIntervals(position, DARKNESS_BAND, searchRange);
  // The previous date's part of a night in progress would contradict this date's moon times.
  const darkness = night ? { start: Math.max(night.start, dayRange.start), end: night.end } : null;
  const phaseInstant = darkness ? getMidpoint(darkness) : dayRange.end;
  const phaseAngle = MoonPhase(new Date(phaseInstant));
  return {
    phase: getPhaseName(phaseAngle),
    isWaxing: phaseAngle < 180,
    litFraction: getMoonLitFraction(phaseInstant),
    moonrise: findMoonEvent(position, RISING, dayRange),
    moonset: findMoonEvent(position, SETTING, dayRange),
    darkness,
    moonlessDarkness: darkness && findMoonlessInterval(position, darkness),
  };
}
