const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

export interface DisplayDistance {
  value: number;
  unit: 'meters' | 'kilometers' | 'feet' | 'miles';
}

const roundToTens = (value: number) => Math.round(value / 10) * 10;
const roundLongDistance = (value: number) =>
  value < 10 ? Math.round(value * 10) / 10 : Math.round(value);

/** Chooses the unit and the precision in which a person would say a distance. */
export function convertDistance(meters: number, isImperial: boolean): DisplayDistance {
  const shortValue = roundToTens(isImperial ? meters / METERS_PER_FOOT : meters);
  if (shortValue < 1000) return { value: shortValue, unit: isImperial ? 'feet' : 'meters' };
  return isImperial
    ? { value: roundLongDistance(meters / METERS_PER_MILE), unit: 'miles' }
    : { value: roundLongDistance(meters / 1000), unit: 'kilometers' };
}
