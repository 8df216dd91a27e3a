import type { Schemas } from '@/api/types';

export function createWeather(
  overrides: Partial<Schemas['SpotWeather']> = {},
): Schemas['SpotWeather'] {
  return {
    tempC: 19,
    condition: 'partly_cloudy',
    cloudPct: 45,
    windKph: 12,
    fetchedAt: new Date(Date.now()).toISOString(),
    isSample: false,
    ...overrides,
  };
}

export function createForecastHour(
  overrides: Partial<Schemas['ForecastHour']> & { time: string },
): Schemas['ForecastHour'] {
  return {
    tempC: 15,
    condition: 'partly_cloudy',
    cloudPct: 25,
    windKph: 10,
    precipitationPct: 0,
    visibilityM: 20_000,
    ...overrides,
  };
}
