import fc from 'fast-check';

import {
  containsPosition,
  createBounds,
  getBoundsCenter,
  getDistanceMeters,
  getEnclosingBounds,
  padBounds,
  scaleBounds,
  WORLD_BOUNDS,
} from './bounds';

const PACIFIC_BOUNDS = { west: 170, south: -20, east: -170, north: 20 };

describe('bounds', () => {
  it('wraps a box that extends past the antimeridian', () => {
    expect(createBounds({ lat: 0, lng: 180 }, 40, 20)).toEqual(PACIFIC_BOUNDS);
  });

  it('limits a box that is larger than the world', () => {
    expect(scaleBounds(WORLD_BOUNDS, 3)).toEqual({ west: -180, south: -90, east: 180, north: 90 });
  });

  it('finds the centre of a box across the antimeridian', () => {
    expect(getBoundsCenter({ ...PACIFIC_BOUNDS, east: -160 })).toEqual({ lat: 0, lng: -175 });
  });

  it.each([
    [179.9, true],
    [-179.9, true],
    [0, false],
  ])('tests longitude %d against a box across the antimeridian', (lng, expected) => {
    expect(containsPosition(PACIFIC_BOUNDS, { lat: 0, lng })).toBe(expected);
  });

  it('encloses positions across the antimeridian when that is narrower', () => {
    const positions = [
      { lat: -20, lng: 170 },
      { lat: 20, lng: -170 },
    ];

    expect(getEnclosingBounds(positions)).toEqual(PACIFIC_BOUNDS);
  });

  it('keeps every position inside padded enclosing bounds', () => {
    const position = fc.record({
      lat: fc.double({ min: -85, max: 85, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(fc.array(position, { minLength: 1 }), (positions) => {
        const bounds = padBounds(getEnclosingBounds(positions), 100);
        expect(positions.filter((item) => !containsPosition(bounds, item))).toEqual([]);
      }),
      { seed: 1 },
    );
  });

  it('measures distance across the antimeridian', () => {
    expect(getDistanceMeters({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(
      111_195,
      0,
    );
  });
});
