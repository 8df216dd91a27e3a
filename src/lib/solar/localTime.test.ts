import { formatZoneName, getLocalDate, getLocalDayRange, resolveTimeZone } from './localTime';

it.each([
  ['Europe/London', '2027-03-28', '2027-03-28T00:00Z', '2027-03-28T23:00Z'],
  ['Europe/London', '2027-10-31', '2027-10-30T23:00Z', '2027-11-01T00:00Z'],
  ['America/Havana', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
  ['Pacific/Kiritimati', '2027-05-01', '2027-04-30T10:00Z', '2027-05-01T10:00Z'],
  ['Asia/Kathmandu', '2027-05-01', '2027-04-30T18:15Z', '2027-05-01T18:15Z'],
])('in %s, %s lasts from %s to %s', (timeZone, date, start, end) => {
  const expectedRange = { start: Date.parse(start), end: Date.parse(end) };

  expect(getLocalDayRange(Date.parse(date), timeZone)).toEqual(expectedRange);
});

it('takes the date from the zone of the spot', () => {
  const date = getLocalDate(Date.parse('2027-06-21T15:00Z'), 'Asia/Tokyo');

  expect(date).toBe(Date.parse('2027-06-22'));
});

it('replaces a zone that the device lacks with a nautical zone, and names its offset', () => {
  const timeZone = resolveTimeZone({ timeZone: 'America/Unknown', lng: -72 });

  expect(formatZoneName(timeZone, 0)).toBe('UTC−5');
});

it('names a zone after its city', () => {
  expect(formatZoneName('America/Argentina/Buenos_Aires', 0)).toBe('Buenos Aires');
});
