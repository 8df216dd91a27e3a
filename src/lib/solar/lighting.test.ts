import { getLightPhase, getSubjectLighting } from './lighting';

it.each([
  [10, 350, 20, 'back'],
  [10, 90, 270, 'front'],
  [10, 180, 270, 'side'],
  [80, 270, 270, 'overhead'],
  [-5, 270, 270, null],
])(
  'calls a sun %d° high at %d°, with the camera at %d°, %s',
  (elevation, azimuth, direction, expected) => {
    expect(getSubjectLighting({ elevation, azimuth }, direction)).toBe(expected);
  },
);

it.each([
  [7, 'daylight'],
  [0, 'golden'],
  [-5, 'blue'],
  [-12, 'twilight'],
  [-19, 'night'],
])('calls an elevation of %d° %s', (elevation, expected) => {
  expect(getLightPhase(elevation)).toBe(expected);
});
