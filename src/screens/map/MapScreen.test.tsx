import { findButton } from '@dev/testing/interactions';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { containsPosition, getLongitudeSpan, WORLD_BOUNDS, type Bounds } from '@/lib/geo/bounds';
import { useFilterStore } from '@/stores/filterStore';
import { setMapDestination, useMapViewStore } from '@/stores/mapViewStore';
import { createSpotListItem } from '@dev/testing/factories/spots';
import { createNetworkError, FakeApi } from '@dev/testing/FakeApi';
import { createFakeServices } from '@dev/testing/fakeServices';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';

const BRIDGE = createSpotListItem({
  name: 'Tower Bridge',
  type: 'urban',
  lat: 51.5055,
  lng: -0.0754,
});
const PARK = createSpotListItem({
  name: 'Greenwich Park',
  type: 'nature',
  lat: 51.4769,
  lng: -0.0005,
});
const LONDON_BOUNDS = { west: -0.2, south: 51.3, east: 0.1, north: 51.6 };
const PACIFIC_BOUNDS = { west: 170, south: -20, east: -170, north: 20 };

function createMarker({ id, lat, lng, type }: Schemas['SpotListItem']): Schemas['Marker'] {
  return { id, lat, lng, type, kind: 'spot' };
}

function createMapApi(spots: Schemas['SpotListItem'][], isTruncated = false) {
  const api = new FakeApi();
  const listMarkers = api.on('get', '/map/markers', ({ query }) => ({
    items: spots
      .filter((spot) => containsPosition(query, spot))
      .filter(({ type }) => !query.type?.length || query.type.includes(type))
      .map(createMarker),
    isTruncated,
  }));
  api.on('get', '/spot-summaries', ({ query }) => ({
    items: spots.filter(({ id }) => query.id.includes(id)),
  }));
  return { api, listMarkers };
}

async function renderMap(
  api: FakeApi,
  lastViewport: Bounds | null = null,
  services = createFakeServices(),
) {
  useMapViewStore.setState({ lastViewport });
  const { user } = await renderApp({ api, tab: 'Map', services });
  return { user, ...services };
}

describe('opening the Map', () => {
  it('shows the whole world on first use, without asking for location', async () => {
    const { map, location } = await renderMap(createMapApi([BRIDGE]).api);

    await findButton('Urban spot');
    expect(map.getRequestedBounds()).toEqual(WORLD_BOUNDS);
    expect(location.requestPermission).not.toHaveBeenCalled();
  });

  it('shows the last viewed region without location permission', async () => {
    const { map } = await renderMap(createMapApi([BRIDGE]).api, LONDON_BOUNDS);

    await findButton('Urban spot');
    expect(map.getRequestedBounds()).toEqual(LONDON_BOUNDS);
  });

  it('moves to the device with location permission', async () => {
    const services = createFakeServices();
    services.location.grantPermission(BRIDGE);

    await renderMap(createMapApi([BRIDGE]).api, PACIFIC_BOUNDS, services);

    expect(await findButton('Urban spot')).toBeVisible();
  });

  it('selects the spot that another screen asked for, although the filter hid it', async () => {
    useFilterStore.setState({ types: ['railway'] });
    setMapDestination({
      kind: 'position',
      lat: BRIDGE.lat,
      lng: BRIDGE.lng,
      selectedId: BRIDGE.id,
    });

    await renderMap(createMapApi([BRIDGE]).api, PACIFIC_BOUNDS);

    expect(await screen.findByRole('link', { name: /Tower Bridge/ })).toBeVisible();
  });
});

describe('markers', () => {
  it('leads from a marker through its preview card to the spot', async () => {
    const { user } = await renderMap(createMapApi([BRIDGE, PARK]).api, LONDON_BOUNDS);

    await user.press(await findButton('Urban spot'));
    await user.press(await screen.findByRole('link', { name: /Tower Bridge/ }));

    expect(getCurrentRoute()).toMatchObject({ name: 'SpotDetail', params: { spotId: BRIDGE.id } });
  });

  it('closes the preview card when the map is pressed', async () => {
    const { user, map } = await renderMap(createMapApi([BRIDGE]).api, LONDON_BOUNDS);
    await user.press(await findButton('Urban spot'));
    await screen.findByRole('link', { name: /Tower Bridge/ });

    map.pressAt(PARK);

    expect(screen.queryByText('Tower Bridge')).toBeNull();
  });

  it('zooms into a pressed cluster until its spots separate', async () => {
    const { user } = await renderMap(createMapApi([BRIDGE, PARK]).api);

    await user.press(await findButton('Group of 2'));

    expect(await findButton('Urban spot')).toBeVisible();
    expect(await findButton('Nature spot')).toBeVisible();
  });

  it('lists the spots of a cluster that share a position', async () => {
    const walkway = createSpotListItem({ name: 'Glass walkway', lat: BRIDGE.lat, lng: BRIDGE.lng });
    const { user } = await renderMap(createMapApi([BRIDGE, walkway]).api);

    await user.press(await findButton('Group of 2'));

    expect(await screen.findByText('Tower Bridge')).toBeVisible();
    expect(screen.getByText('Glass walkway')).toBeVisible();
  });

  it('closes the list when another screen moves the Map', async () => {
    const { user } = await renderMap(createMapApi([BRIDGE]).api, LONDON_BOUNDS);
    await user.press(await findButton('List spots in view'));
    await screen.findByText('In view: 1');

    act(() => setMapDestination({ kind: 'bounds', bounds: LONDON_BOUNDS }));

    expect(screen.queryByText('In view: 1')).toBeNull();
  });

  it('requests events alone when the filter says so', async () => {
    useFilterStore.setState({ category: 'events' });
    const { api, listMarkers } = createMapApi([]);
    const event = { id: 'event-1', kind: 'event', type: null, lat: 51.5, lng: -0.1 } as const;
    listMarkers.mockReturnValue({ items: [event], isTruncated: false });

    await renderMap(api, LONDON_BOUNDS);

    expect(await findButton('Event')).toBeVisible();
    expect(listMarkers.mock.lastCall?.[0].query.category).toBe('events');
  });

  it('marks cluster counts as a minimum when the server sampled the markers', async () => {
    await renderMap(createMapApi([BRIDGE, PARK], true).api);

    expect(await screen.findByText('2+')).toBeVisible();
  });

  it('lists the spots in view a page at a time, nearest to the centre first', async () => {
    const spots = Array.from({ length: 21 }, (_, index) =>
      createSpotListItem({ name: `Pier ${index}`, lat: 51.45, lng: -0.05 + index * 0.005 }),
    );
    const { user } = await renderMap(createMapApi(spots.reverse()).api, LONDON_BOUNDS);

    await user.press(await findButton('List spots in view'));
    await screen.findByText('Pier 0');
    expect(screen.queryByText('Pier 20')).toBeNull();
    await user.press(await findButton('Show more'));

    expect(await screen.findByText('Pier 20')).toBeVisible();
  });
});

describe('panning', () => {
  it('sends one request for a burst of moves, across the antimeridian too', async () => {
    const reef = createSpotListItem({ type: 'wildlife', lat: 0, lng: -179.9 });
    const { api, listMarkers } = createMapApi([BRIDGE, reef]);
    const { map } = await renderMap(api, LONDON_BOUNDS);
    await findButton('Urban spot');
    listMarkers.mockClear();

    map.panTo({ ...PACIFIC_BOUNDS, west: 100, east: 120 });
    map.panTo(PACIFIC_BOUNDS);

    await findButton('Wildlife spot');
    expect(listMarkers).toHaveBeenCalledTimes(1);
    expect(useMapViewStore.getState().lastViewport).toEqual(PACIFIC_BOUNDS);
  });

  it('keeps the old markers when a request fails, and retries', async () => {
    const { api, listMarkers } = createMapApi([BRIDGE]);
    const { user, map } = await renderMap(api, LONDON_BOUNDS);
    await findButton('Urban spot');
    listMarkers.mockRejectedValueOnce(createNetworkError());

    map.panTo({ ...LONDON_BOUNDS, east: 0.2 });
    const retryButton = await findButton('Retry');
    expect(screen.getByRole('button', { name: 'Urban spot' })).toBeVisible();
    await user.press(retryButton);

    await waitFor(() => expect(screen.queryByText('Retry')).toBeNull());
  });

  it('cancels the pending request when the map moves on', async () => {
    const { api, listMarkers } = createMapApi([BRIDGE]);
    listMarkers.mockReturnValueOnce(new Promise(() => {}));
    const adapter = jest.spyOn(api, 'adapter');
    const { map } = await renderMap(api, PACIFIC_BOUNDS);

    map.panTo(LONDON_BOUNDS);

    await findButton('Urban spot');
    const firstRequest = adapter.mock.calls.find(([{ url }]) => url === '/map/markers')?.[0];
    expect(firstRequest?.signal?.aborted).toBe(true);
  });

  it('offers to zoom out of an empty area', async () => {
    const { user } = await renderMap(createMapApi([BRIDGE]).api, {
      ...LONDON_BOUNDS,
      west: 0.2,
      east: 0.5,
    });

    await user.press(await findButton('Zoom out'));

    expect(await findButton('Urban spot')).toBeVisible();
  });
});

describe('filter', () => {
  it('offers to clear a filter that hides every marker', async () => {
    const { user } = await renderMap(createMapApi([BRIDGE]).api, LONDON_BOUNDS);

    await user.press(await screen.findByRole('checkbox', { name: 'Railway' }));
    await user.press(await findButton('Clear filter'));

    expect(await findButton('Urban spot')).toBeVisible();
  });

  it('moves to the chosen country', async () => {
    const { api } = createMapApi([BRIDGE]);
    api.on('get', '/geo/regions', () => ({
      countries: [{ countryCode: 'GB', count: 1, bounds: LONDON_BOUNDS }],
      regions: [],
    }));
    await renderMap(api, PACIFIC_BOUNDS);

    act(() => useFilterStore.setState({ countryCode: 'GB' }));

    expect(await findButton('Urban spot')).toBeVisible();
  });
});

describe('locate button', () => {
  it('asks for permission and zooms to the device', async () => {
    const { user, map, location } = await renderMap(createMapApi([]).api);
    location.allowOnRequest(BRIDGE);

    await user.press(await findButton('Show my position'));

    await waitFor(() =>
      expect(getLongitudeSpan(map.getRequestedBounds() ?? WORLD_BOUNDS)).toBeLessThan(1),
    );
  });

  it('explains a denial and stays in place', async () => {
    const { user, map } = await renderMap(createMapApi([]).api, LONDON_BOUNDS);

    await user.press(await findButton('Show my position'));

    expect(await screen.findByText(/Your position isn’t available/)).toBeOnTheScreen();
    expect(map.getRequestedBounds()).toEqual(LONDON_BOUNDS);
  });
});
