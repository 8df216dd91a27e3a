import { execFileSync } from 'node:child_process';

import { Body, Equator, Horizon, Observer } from 'astronomy-engine';
import fc from 'fast-check';

import { computeDayLight, findNextGoldenHour } from './dayLight';
import { MINUTE_MS } from './interval';
import { convertToWallClock, getLocalDayRange } from './localTime';
import { getSunPosition } from './sunPosition';

const SPOTS = {
  London: { lat: 51.5, lng: -0.12, timeZone: 'Europe/London' },
  Tokyo: { lat: 35.68, lng: 139.77, timeZone: 'Asia/Tokyo' },
  Sydney: { lat: -33.86, lng: 151.21, timeZone: 'Australia/Sydney' },
  Quito: { lat: -0.18, lng: -78.47, timeZone: 'America/Guayaquil' },
  Kiritimati: { lat: 1.87, lng: -157.43, timeZone: 'Pacific/Kiritimati' },
  Reykjavik: { lat: 64.15, lng: -21.94, timeZone: 'Atlantic/Reykjavik' },
  Reine: { lat: 67.93, lng: 13.09, timeZone: 'Europe/Oslo' },
  Longyearbyen: { lat: 78.22, lng: 15.63, timeZone: 'Arctic/Longyearbyen' },
};
type SpotName = keyof typeof SPOTS;

/** Local start and end times, computed with the full model of astronomy-engine. */
const GOLDEN_CASES: [SpotName, string, string][] = [
  ['London', '2027-06-21', '2027-06-21T04:15/2027-06-21T05:37 2027-06-21T20:27/2027-06-21T21:50'],
  ['London', '2027-03-28', '2027-03-28T06:25/2027-03-28T07:30 2027-03-28T18:43/2027-03-28T19:47'],
  ['Tokyo', '2027-01-10', '2027-01-10T06:34/2027-01-10T07:30 2027-01-10T16:07/2027-01-10T17:03'],
  ['Sydney', '2027-12-21', '2027-12-21T05:23/2027-12-21T06:17 2027-12-21T19:28/2027-12-21T20:23'],
  ['Quito', '2027-09-23', '2027-09-23T05:50/2027-09-23T06:30 2027-09-23T17:42/2027-09-23T18:22'],
  [
    'Kiritimati',
    '2027-05-01',
    '2027-05-01T06:08/2027-05-01T06:50 2027-05-01T18:04/2027-05-01T18:45',
  ],
  [
    'Reykjavik',
    '2027-06-21',
    '2027-06-20T22:07/2027-06-21T04:52 2027-06-21T22:07/2027-06-22T04:52',
  ],
  ['Reine', '2027-06-21', '2027-06-20T22:29/2027-06-21T03:49 2027-06-21T22:29/2027-06-22T03:50'],
  ['Reine', '2027-12-21', '2027-12-21T10:06/2027-12-21T14:05'],
  ['Longyearbyen', '2027-06-21', ''],
  ['Longyearbyen', '2027-12-21', ''],
];

function computeLight(name: SpotName, date: string) {
  return computeDayLight(SPOTS[name], getLocalDayRange(Date.parse(date), SPOTS[name].timeZone));
}

/** Expects `wallClocks` within two minutes of the local times in `expectedText`. */
function expectLocalTimes(wallClocks: number[], expectedText: string) {
  const expectedTimes = expectedText.match(/[^ /]+/g) ?? [];
  expect(wallClocks).toHaveLength(expectedTimes.length);
  expectedTimes.forEach((time, index) => {
    const errorMs = Math.abs(wallClocks[index]! - Date.parse(`${time}Z`));
    expect(errorMs).toBeLessThanOrEqual(2 * MINUTE_MS);
  });
}

// Jest cannot change the zone of a running process.
it.each(['UTC', 'America/Los_Angeles', 'Asia/Kolkata', 'Pacific/Kiritimati'])(
  'finds every golden interval on a device in %s',
  (deviceZone) => {
    const inputs = GOLDEN_CASES.map(([name, date]) => [SPOTS[name], Date.parse(date)]);
    const script = `
      const { computeDayLight } = require('./dayLight.ts');
      const { convertToWallClock, getLocalDayRange } = require('./localTime.ts');
      JSON.stringify(${JSON.stringify(inputs)}.map(([spot, date]) =>
        computeDayLight(spot, getLocalDayRange(date, spot.timeZone))
          .goldenIntervals.flatMap(({ start, end }) => [start, end])
          .map((instant) => convertToWallClock(instant, spot.timeZone))))`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--print', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: deviceZone },
    });

    const results: number[][] = JSON.parse(output.toString());
    GOLDEN_CASES.forEach(([, , expected], index) => expectLocalTimes(results[index]!, expected));
  },
);

it('finds sunrise, sunset and the blue hour that follows the golden hour', () => {
  const { morning, evening } = computeLight('London', '2027-06-21');

  const instants = [morning.horizonCrossing!, evening.horizonCrossing!, evening.blueHour!.end];
  expectLocalTimes(
    instants.map((instant) => convertToWallClock(instant, 'Europe/London')),
    '2027-06-21T04:43 2027-06-21T21:21 2027-06-21T22:09',
  );
  expect(evening.blueHour?.start).toBe(evening.goldenHour?.end);
});

it('keeps a sunset after midnight with its evening', () => {
  const { evening } = computeLight('Reykjavik', '2027-06-21');

  expectLocalTimes([evening.horizonCrossing!], '2027-06-22T00:04');
});

it.each([
  ['Reine', '2027-06-21', 'polarDay'],
  ['Reine', '2027-12-21', 'polarNight'],
  ['Longyearbyen', '2027-06-21', 'polarDay'],
  ['Reykjavik', '2027-06-21', null],
] as const)('gives %s on %s the polar state %s', (name, date, expectedState) => {
  expect(computeLight(name, date).polarState).toBe(expectedState);
});

it.each([
  ['2027-06-21T12:00Z', '2027-06-21T19:27'],
  ['2027-06-21T20:30Z', '2027-06-21T19:27'],
  ['2027-06-21T22:00Z', '2027-06-22T03:15'],
])('at %s finds the golden hour that starts at %s UTC', (now, expectedStart) => {
  expectLocalTimes([findNextGoldenHour(SPOTS.London, Date.parse(now))!.start], expectedStart);
});

it('finds no next golden hour during polar day', () => {
  expect(findNextGoldenHour(SPOTS.Reine, Date.parse('2027-06-21T12:00Z'))).toBeNull();
});

it('stays within 0.01° of the full model at any position and time', () => {
  const property = fc.property(
    fc.integer({ min: -90, max: 90 }),
    fc.integer({ min: -180, max: 180 }),
    fc.integer({ min: Date.UTC(2020, 0), max: Date.UTC(2050, 0) }),
    (lat, lng, instant) => {
      const [date, observer] = [new Date(instant), new Observer(lat, lng, 0)];
      const { ra, dec } = Equator(Body.Sun, date, observer, true, true);
      const expected = Horizon(date, observer, ra, dec);

      const { elevation, azimuth } = getSunPosition({ lat, lng }, instant);

      const azimuthError = Math.abs(((azimuth - expected.azimuth + 540) % 360) - 180);
      expect(Math.abs(elevation - expected.altitude)).toBeLessThan(0.01);
      expect(azimuthError * Math.cos((elevation * Math.PI) / 180)).toBeLessThan(0.01);
    },
  );
  fc.assert(property, { seed: 1 });
});
