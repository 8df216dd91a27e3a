import fc from 'fast-check';

import { getLongitudeSpan } from './bounds';
import { createClusterer, getExpansionBounds, getZoomLevel } from './clusters';

const TOWER_BRIDGE = { lat: 51.5055, lng: -0.0754 };
const GREENWICH = { lat: 51.4769, lng: -0.0005 };
const KYOTO = { lat: 34.9671, lng: 135.7727 };

describe('createClusterer', () => {
  it('groups neighbours at a low zoom level', () => {
    const clusters = createClusterer([TOWER_BRIDGE, GREENWICH, KYOTO])(4);

    expect(clusters.map(({ items }) => items.length).sort()).toEqual([1, 2]);
  });

  it('separates neighbours at a high zoom level', () => {
    expect(createClusterer([TOWER_BRIDGE, GREENWICH])(13)).toHaveLength(2);
  });

  it('reports that zooming separates items at different positions', () => {
    expect(createClusterer([TOWER_BRIDGE, GREENWICH])(4)).toMatchObject([
      { expansionZoom: expect.any(Number) },
    ]);
  });

  it.each([4, 22])('reports a shared position at zoom level %d', (zoomLevel) => {
    const clusters = createClusterer([KYOTO, { ...KYOTO }])(zoomLevel);

    expect(clusters).toMatchObject([{ expansionZoom: null, items: [KYOTO, KYOTO] }]);
  });

  it('returns no cluster for no items', () => {
    expect(createClusterer([])(4)).toEqual([]);
  });
});

describe('getZoomLevel', () => {
  it('is 2 when a quarter of the world fills one tile', () => {
    expect(getZoomLevel(90, 256)).toBe(2);
  });
});

describe('getExpansionBounds', () => {
  it('always reaches the zoom level at which the cluster splits', () => {
    const position = fc.record({
      lat: fc.double({ min: -70, max: 70, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(
        fc.array(position, { minLength: 2 }),
        fc.integer({ min: 1, max: 18 }),
        (items, expansionZoom) => {
          const lngSpan = getLongitudeSpan(getExpansionBounds(items, expansionZoom, 390));
          expect(getZoomLevel(lngSpan, 390)).toBeGreaterThan(expansionZoom);
        },
      ),
      { seed: 1 },
    );
  });
});
