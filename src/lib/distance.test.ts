import { convertDistance } from './distance';

it.each([
  [347, false, 350, 'meters'],
  [996, false, 1, 'kilometers'],
  [3240, false, 3.2, 'kilometers'],
  [128_400, false, 128, 'kilometers'],
  [100, true, 330, 'feet'],
  [3240, true, 2, 'miles'],
])('converts %d m (imperial: %s) to %d %s', (meters, isImperial, value, unit) => {
  expect(convertDistance(meters, isImperial)).toEqual({ value, unit });
});
