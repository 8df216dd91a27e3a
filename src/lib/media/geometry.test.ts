import { clampOffset, containSize, findDropIndex, fitLongEdge } from './geometry';

it.each([
  [3024, 4032, 1536, 2048],
  [800, 450, 800, 450],
  [9000, 1, 2048, 1],
])('fitLongEdge scales %ix%i to %ix%i', (width, height, expectedWidth, expectedHeight) => {
  expect(fitLongEdge({ width, height }, 2048)).toEqual({
    width: expectedWidth,
    height: expectedHeight,
  });
});

it('containSize fits a landscape photo to the width of a portrait frame', () => {
  const size = containSize({ width: 3000, height: 2000 }, { width: 390, height: 844 });

  expect(size).toEqual({ width: 390, height: 260 });
});

it.each([
  [500, 800, 200],
  [-50, 800, -50],
  [50, 300, 0],
])(
  'clampOffset limits %i with content of %i in a frame of 400 to %i',
  (offset, length, expected) => {
    expect(clampOffset(offset, length, 400)).toBe(expected);
  },
);

it.each([
  [{ x: 0.3, y: -0.4 }, 4],
  [{ x: -1.1, y: -0.9 }, 0],
  [{ x: 5, y: -5 }, 2],
  [{ x: 1, y: 3 }, 6],
])('findDropIndex moves the fifth of seven cells by %j to index %i', (offset, expected) => {
  expect(findDropIndex(4, offset, 3, 7)).toBe(expected);
});
