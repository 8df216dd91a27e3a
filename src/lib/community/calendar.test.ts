import { addMonths, formatWallClock, listCalendarWeeks } from './calendar';

it.each([
  ['2027-06-20T19:30:00Z', 'Asia/Tokyo', '2027-06-21T04:30'],
  ['2027-06-20T23:00:00Z', 'Europe/London', '2027-06-21T00:00'],
  ['2027-01-01T05:00:00Z', 'Pacific/Honolulu', '2026-12-31T19:00'],
])('formats %s in %s as %s', (instant, timeZone, expected) => {
  expect(formatWallClock(Date.parse(instant), timeZone)).toBe(expected);
});

it.each([
  ['2027-12', 1, '2028-01'],
  ['2027-01', -1, '2026-12'],
])('moves from %s by %i months to %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

it.each([
  [0, '2027-08-01', '2027-09-11'],
  [1, '2027-07-26', '2027-09-05'],
])('starts the weeks of August 2027 on weekday %i', (firstWeekday, expectedFirst, expectedLast) => {
  const dates = listCalendarWeeks('2027-08', firstWeekday).flat();

  expect([dates[0], dates.at(-1)]).toEqual([expectedFirst, expectedLast]);
});
