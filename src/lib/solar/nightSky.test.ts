import { getMidpoint } from './interval';
import { getLocalDayRange } from './localTime';
import { computeNightSky } from './nightSky';

const LONDON = { lat: 51.5, lng: -0.12 };

function computeLondonNight(date: string) {
  const dayRange = getLocalDayRange(Date.parse(date), 'Europe/London');
  return computeNightSky(LONDON, dayRange, getMidpoint(dayRange));
}

it('has a moonless night at the new moon of the February 2027 solar eclipse', () => {
  const sky = computeLondonNight('2027-02-06');

  expect(sky.phase).toBe('new');
  expect(sky.darkness).not.toBeNull();
  expect(sky.moonlessDarkness).toEqual(sky.darkness);
});

it('has no moonless darkness at the full moon of the February 2027 lunar eclipse', () => {
  expect(computeLondonNight('2027-02-20')).toMatchObject({ phase: 'full', moonlessDarkness: null });
});

it('starts the moonless darkness when a waxing crescent sets', () => {
  const sky = computeLondonNight('2027-02-10');

  expect(sky.phase).toBe('waxingCrescent');
  expect(sky.moonlessDarkness).toEqual({ start: sky.moonset, end: sky.darkness?.end });
});

it('has no full darkness at midsummer in London', () => {
  expect(computeLondonNight('2027-06-21').darkness).toBeNull();
});

it('returns the rest of the night in progress after midnight', () => {
  const dayRange = getLocalDayRange(Date.parse('2027-02-06'), 'Europe/London');

  const { darkness } = computeNightSky(LONDON, dayRange, Date.parse('2027-02-06T01:00Z'));

  expect(darkness?.start).toBe(dayRange.start);
  expect(darkness?.end).toBeLessThan(Date.parse('2027-02-06T06:00Z'));
});
