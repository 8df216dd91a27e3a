import { getMonthStart, listMonthWeeks } from './calendar';

it('steps from the last day of December to January', () => {
  expect(getMonthStart(Date.parse('2027-12-31'), 1)).toBe(Date.parse('2028-01-01'));
});

it.each([
  [0, '2027-08-01'],
  [1, '2027-07-26'],
])('starts August 2027 with first weekday %d on %s', (firstWeekday, expectedDate) => {
  const weeks = listMonthWeeks(Date.parse('2027-08-01'), firstWeekday);

  expect(weeks[0]?.[0]).toBe(Date.parse(expectedDate));
});
