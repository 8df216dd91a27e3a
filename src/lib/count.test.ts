import { abbreviateCount } from './count';

it.each([
  [0, 0, ''],
  [999, 999, ''],
  [1000, 1, 'K'],
  [1299, 1.2, 'K'],
  [12_999, 12, 'K'],
  [999_999, 999, 'K'],
  [2_500_000, 2.5, 'M'],
])('abbreviates %d to %d%s', (count, value, suffix) => {
  expect(abbreviateCount(count)).toEqual({ value, suffix });
});
