import { createSpotDetail, createSpotListItem } from '@dev/testing/factories/spots';
import { createApiError, createNetworkError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { getCurrentRoute, renderApp, setDeviceOnline } from '@dev/testing/renderApp';
import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { Schemas } from '@/api/types';

const SWISS_BOUNDS = { west: 6, south: 46, east: 10, north: 47.5 };

function createApi(spots: Schemas['SpotListItem'][] = [createSpotListItem()]) {
  const api = new FakeApi();
  const listSpots = api.on('get', '/spots', () => createPage(spots));
  api.on('get', '/spot-count', () => ({ count: spots.length, isCapped: false }));
  api.on('get', '/geo/regions', () => ({
    countries: [{ countryCode: 'CH', count: 4, bounds: SWISS_BOUNDS }],
    regions: [],
  }));
  return { api, getLastQuery: () => listSpots.mock.lastCall?.[0].query };
}

describe('Discover', () => {
  it('opens a spot from its card', async () => {
    const spot = createSpotListItem();
    const { user } = await renderApp(createApi([spot]));

    await user.press(await screen.findByText('Tower Bridge'));

    expect(getCurrentRoute()).toMatchObject({ name: 'SpotDetail', params: { spotId: spot.id } });
  });

  it('shows a card’s distance in the unit of the device’s locale', async () => {
    await renderApp(createApi([createSpotListItem({ distanceM: 2400 })]));

    expect(await screen.findByText(/^1\.5 mi · England/)).toBeOnTheScreen();
  });

  it('invites the first spot when there is none', async () => {
    await renderApp(createApi([]));

    expect(await screen.findByText('No spots yet – add the first one')).toBeOnTheScreen();
  });

  it('loads the list on Retry after a failure', async () => {
    const api = new FakeApi();
    const { user } = await renderApp({ api });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    api.on('get', '/spots', () => createPage([createSpotListItem()]));

    await user.press(retryButton);

    expect(await screen.findByText('Tower Bridge')).toBeOnTheScreen();
  });

  it('keeps the loaded spots when the next page fails', async () => {
    const { api } = createApi();
    api.on('get', '/spots', ({ query }) => {
      if (query.cursor) throw createNetworkError();
      return createPage([createSpotListItem()], 'next');
    });

    await renderApp({ api });
    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.getByText('Tower Bridge')).toBeOnTheScreen();
  });

  it('says when the device is offline', async () => {
    await renderApp(createApi());
    await screen.findByText('Tower Bridge');

    setDeviceOnline(false);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('filters by several types at once', async () => {
    const { api, getLastQuery } = createApi();
    const { user } = await renderApp({ api });

    await user.press(screen.getByRole('checkbox', { name: 'Railway' }));
    await user.press(screen.getByRole('checkbox', { name: 'Nature' }));

    await waitFor(() => expect(getLastQuery()?.type).toEqual(['railway', 'nature']));
  });

  it('filters by a country that has spots', async () => {
    const { api, getLastQuery } = createApi();
    const { user } = await renderApp({ api });

    await user.press(screen.getByRole('button', { name: 'Filter' }));
    await user.press(screen.getByRole('button', { name: 'Country: Anywhere' }));
    await user.press(await screen.findByRole('radio', { name: /Switzerland/ }));

    await waitFor(() => expect(getLastQuery()?.countryCode).toBe('CH'));
  });

  it('offers to clear a filter that matches nothing', async () => {
    const { user } = await renderApp(createApi([]));
    await user.press(screen.getByRole('checkbox', { name: 'Railway' }));

    await user.press(await screen.findByRole('button', { name: 'Clear filter' }));

    expect(screen.getByRole('checkbox', { name: 'All' })).toBeChecked();
  });

  it('sorts from the map centre when location is denied', async () => {
    const { user } = await renderApp(createApi());

    await user.press(await screen.findByRole('button', { name: 'Sort by: Newest' }));
    await user.press(screen.getByRole('radio', { name: 'Nearest' }));

    expect(await screen.findByText('Near map centre')).toBeOnTheScreen();
  });
});

describe('Browse by type', () => {
  it('shows the count of each type', async () => {
    const { api } = createApi();
    api.on('get', '/spot-types', () => ({
      items: [{ type: 'railway' as const, count: 9, cover: null }],
    }));

    await renderApp({ api, route: { name: 'BrowseTypes' } });

    expect(await screen.findByRole('link', { name: 'Railway' })).toHaveTextContent(/9 spots/);
  });

  it('narrows a type to one of its countries', async () => {
    const { api, getLastQuery } = createApi();
    const { user } = await renderApp({
      api,
      route: { name: 'SpotType', params: { type: 'railway' } },
    });

    await user.press(await screen.findByRole('checkbox', { name: 'Switzerland · 4' }));

    await waitFor(() =>
      expect(getLastQuery()).toMatchObject({ type: ['railway'], countryCode: 'CH' }),
    );
  });
});

describe('Spot detail', () => {
  function renderSpot(getSpot: () => Schemas['SpotDetail']) {
    const api = new FakeApi();
    api.on('get', '/spots/{spot_id}', getSpot);
    api.on('get', '/spots/{spot_id}/related', () => ({
      nearbySpots: [createSpotListItem({ name: 'More London', distanceM: 347 })],
      sameTypeSpots: [],
    }));
    return renderApp({ api, route: { name: 'SpotDetail', params: { spotId: 'spot-1' } } });
  }

  it('leaves out an info block that has no content', async () => {
    await renderSpot(() => createSpotDetail({ transport: 'Tube to Tower Hill' }));
    await screen.findByText('Tube to Tower Hill');

    expect(screen.queryByText('Gear')).toBeNull();
  });

  it('lists nearby spots', async () => {
    await renderSpot(() => createSpotDetail());

    expect(await screen.findByRole('link', { name: /More London/ })).toBeOnTheScreen();
  });

  it('shares a deep link', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const { user } = await renderSpot(() => createSpotDetail({ id: 'spot-1' }));

    await user.press(await screen.findByRole('button', { name: 'Share' }));

    expect(share.mock.lastCall?.[0].message).toContain('standpoint://spots/spot-1');
  });

  it('says when the spot was removed', async () => {
    await renderSpot(() => {
      throw createApiError(404, 'not_found');
    });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
