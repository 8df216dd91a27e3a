import { WORLD_BOUNDS } from '@/lib/geo/bounds';

import { convertBoundsToRegion, convertRegionToBounds } from './regions';

const PACIFIC_BOUNDS = { west: 170, south: -20, east: -170, north: 20 };

describe('regions', () => {
  it.each([20, -340])('reads a longitude delta of %d across the antimeridian', (longitudeDelta) => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 40, longitudeDelta };

    expect(convertRegionToBounds(region)).toEqual(PACIFIC_BOUNDS);
  });

  it('converts bounds across the antimeridian to a positive delta', () => {
    expect(convertBoundsToRegion(PACIFIC_BOUNDS)).toMatchObject({
      longitude: 180,
      longitudeDelta: 20,
    });
  });

  it('keeps the edges of the whole world apart', () => {
    expect(convertBoundsToRegion(WORLD_BOUNDS).longitudeDelta).toBeLessThan(360);
  });
});
