import { formatWallClock } from './wallClock';

it.each([
  ['2027-06-20T19:30:00Z', 'Asia/Tokyo', '2027-06-21T04:30'],
  ['2027-06-20T23:00:00Z', 'Europe/London', '2027-06-21T00:00'],
  ['2027-01-01T05:00:00Z', 'Pacific/Honolulu', '2026-12-31T19:00'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatWallClock(Date.parse(instant), timeZone)).toBe(expected);
});
