import {
  DEG2RAD,
  EquatorFromVector,
  RAD2DEG,
  RotateVector,
  Rotation_ECT_EQD,
  SiderealTime,
  SunPosition,
} from 'astronomy-engine';

import type { Position } from '@/lib/geo/bounds';

import { DAY_MS } from './interval';

/** In degrees. Both values are the same for every observer. */
interface Ephemeris {
  declination: number;
  /** How far the sun is ahead of the mean sun. */
  equationOfTime: number;
}

const ephemeridesByDay = new Map<number, Ephemeris>();

function getMidnightEphemeris(dayIndex: number): Ephemeris {
  const cachedEphemeris = ephemeridesByDay.get(dayIndex);
  if (cachedEphemeris) return cachedEphemeris;
  const date = new Date(dayIndex * DAY_MS);
  const { ra, dec } = EquatorFromVector(
    RotateVector(Rotation_ECT_EQD(date), SunPosition(date).vec),
  );
  const greenwichHourAngle = ((SiderealTime(date) - ra + 24) % 24) * 15;
  const ephemeris = { declination: dec, equationOfTime: greenwichHourAngle - 180 };
  ephemeridesByDay.set(dayIndex, ephemeris);
  return ephemeris;
}

/** Interpolates between UTC midnights, since the full model is too slow for a list on Hermes. */
function getEphemeris(instant: number): Ephemeris {
  const dayIndex = Math.floor(instant / DAY_MS);
  const fraction = instant / DAY_MS - dayIndex;
  const before = getMidnightEphemeris(dayIndex);
  const after = getMidnightEphemeris(dayIndex + 1);
  return {
    declination: before.declination + (after.declination - before.declination) * fraction,
    equationOfTime:
      before.equationOfTime + (after.equationOfTime - before.equationOfTime) * fraction,
  };
}

/** In degrees: the geometric elevation, without refraction, and the azimuth from north. */
export function getSunPosition({ lat, lng }: Position, instant: number) {
  const { declination, equationOfTime } = getEphemeris(instant);
  const hourAngle = (((instant % DAY_MS) / DAY_MS) * 360 - 180 + lng + equationOfTime) * DEG2RAD;
  const sinLat = Math.sin(lat * DEG2RAD);
  const cosLat = Math.cos(lat * DEG2RAD);
  const sinDeclination = Math.sin(declination * DEG2RAD);
  const cosDeclination = Math.cos(declination * DEG2RAD);
  const meridianComponent = cosDeclination * Math.cos(hourAngle);
  const up = sinLat * sinDeclination + cosLat * meridianComponent;
  const north = cosLat * sinDeclination - sinLat * meridianComponent;
  const east = -cosDeclination * Math.sin(hourAngle);
  return {
    elevation: Math.asin(Math.min(1, up)) * RAD2DEG,
    azimuth: (Math.atan2(east, north) * RAD2DEG + 360) % 360,
  };
}

/** Numbers the half-days between solar midnights and noons. An even one is a morning. */
export function getHalfDayIndex(lng: number, instant: number): number {
  const { equationOfTime } = getEphemeris(instant);
  return Math.floor(2 * (instant / DAY_MS + (lng + equationOfTime) / 360));
}

/** The solar midnight or noon at which a half-day starts. */
export function getHalfDayStart(lng: number, halfDayIndex: number): number {
  const meanInstant = (halfDayIndex / 2 - lng / 360) * DAY_MS;
  return meanInstant - (getEphemeris(meanInstant).equationOfTime / 360) * DAY_MS;
}
