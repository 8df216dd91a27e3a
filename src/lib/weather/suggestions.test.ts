import { createForecastHour } from '@dev/testing/factories/weather';

import { deriveSuggestions } from './suggestions';

const LONDON = { lat: 51.5, lng: -0.12 };
const NOON = '2027-02-06T12:00Z';
const SUNSET = '2027-02-06T16:00Z';
const NEW_MOON_NIGHT = '2027-02-06T23:00Z';
const FULL_MOON_NIGHT = '2027-02-20T23:00Z';

it.each<[Parameters<typeof createForecastHour>[0], string[]]>([
  [{ time: SUNSET, cloudPct: 30 }, ['colourfulSky']],
  [{ time: SUNSET, cloudPct: 70 }, ['colourfulSky']],
  [{ time: SUNSET, cloudPct: 29 }, []],
  [{ time: SUNSET, cloudPct: 71 }, []],
  [{ time: NOON, cloudPct: 50 }, []],
  [{ time: NOON, windKph: 41 }, ['wind']],
  [{ time: NOON, windKph: 40 }, []],
  [{ time: NOON, condition: 'fog' }, ['fog']],
  [{ time: NOON, visibilityM: 600 }, ['fog']],
  [{ time: NOON, condition: 'rain', cloudPct: 100 }, ['rain']],
  [{ time: NOON, precipitationPct: 60 }, ['rain']],
  [{ time: NOON, tempC: 0 }, ['ice']],
  [{ time: NOON, condition: 'freezing_rain' }, ['ice']],
  [{ time: NOON, condition: 'thunderstorm' }, ['storm']],
  [{ time: NOON, cloudPct: 90 }, ['softLight']],
  [{ time: NEW_MOON_NIGHT, cloudPct: 5 }, ['darkSky']],
  [{ time: FULL_MOON_NIGHT, cloudPct: 5 }, []],
  [{ time: NEW_MOON_NIGHT, cloudPct: null, tempC: null, visibilityM: null }, []],
])('derives from %j the suggestions %j', (values, expectedIds) => {
  const suggestions = deriveSuggestions([createForecastHour(values)], LONDON);

  expect(suggestions.map(({ id }) => id)).toEqual(expectedIds);
});

it('gives a rule its first run of matching hours', () => {
  const hours = [10, 45, 60, 10, 90].map((windKph, index) =>
    createForecastHour({ time: `2027-02-06T1${index}:00Z`, windKph }),
  );

  expect(deriveSuggestions(hours, LONDON)).toMatchObject([
    {
      start: Date.parse('2027-02-06T11:00Z'),
      end: Date.parse('2027-02-06T13:00Z'),
      maxWindKph: 60,
    },
  ]);
});
