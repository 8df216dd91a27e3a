import { createClusterer } from './clusters';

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
      { sharesPosition: false },
    ]);
  });

  it.each([4, 22])('reports a shared position at zoom level %d', (zoomLevel) => {
    const clusters = createClusterer([KYOTO, { ...KYOTO }])(zoomLevel);

    expect(clusters).toMatchObject([{ sharesPosition: true, items: [KYOTO, KYOTO] }]);
  });

  it('returns no cluster for no items', () => {
    expect(createClusterer([])(4)).toEqual([]);
  });
});
