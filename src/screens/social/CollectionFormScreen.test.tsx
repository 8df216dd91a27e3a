import { createAccount, signInAs } from '@dev/testing/factories/accounts';
import { createCollectionDetail } from '@dev/testing/factories/social';
import { createSpotDetail, createSpotListItem } from '@dev/testing/factories/spots';
import { createApiError, createPage, FakeApi } from '@dev/testing/FakeApi';
import { findButton } from '@dev/testing/interactions';
import { getCurrentRoute, renderApp } from '@dev/testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/RootStack';

const account = createAccount();
const bridge = createSpotListItem({ name: 'Tower Bridge' });
const hill = createSpotListItem({ name: 'Primrose Hill' });
const collection = createCollectionDetail({ owner: account, spots: [bridge, hill] });

function createApi() {
  const api = new FakeApi();
  api.on('get', '/spots', () => createPage([bridge, hill]));
  api.on('get', '/collections/{collection_id}', () => collection);
  return api;
}

const findCheckbox = (name: RegExp) => screen.findByRole('checkbox', { name });

beforeEach(() => signInAs(account));

describe('a new collection', () => {
  async function fillForm(api: FakeApi) {
    const app = await renderApp({ api, route: { name: 'CollectionForm' } });
    await app.user.paste(screen.getByLabelText('Title'), 'London');
    await app.user.press(await findButton('Add spots'));
    await app.user.press(await findCheckbox(/Primrose Hill/));
    await app.user.press(await findCheckbox(/Tower Bridge/));
    await app.user.press(await findButton('Done · 2 selected'));
    return app;
  }

  it('is published with the items in the order they were picked', async () => {
    const api = createApi();
    const postCollection = api.on('post', '/collections', ({ body }) => ({
      ...collection,
      ...body,
    }));
    const { user } = await fillForm(api);

    await user.press(await findButton('Publish'));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('CollectionDetail'));
    expect(postCollection.mock.calls[0]?.[0].body).toMatchObject({
      title: 'London',
      itemKind: 'spot',
      itemIds: [hill.id, bridge.id],
    });
  });

  it('applies the changes made after a lost response', async () => {
    const api = createApi();
    api.on('post', '/collections', () => collection);
    const patchCollection = api.on('patch', '/collections/{collection_id}', () => collection);
    const { user } = await fillForm(api);

    await user.press(await findButton('Publish'));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('CollectionDetail'));
    expect(patchCollection.mock.lastCall?.[0].body).toMatchObject({
      title: 'London',
      itemIds: [hill.id, bridge.id],
    });
  });

  it('keeps its draft when the form is reopened', async () => {
    (await fillForm(createApi())).unmount();

    await renderApp({ api: createApi(), route: { name: 'CollectionForm' } });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('London');
    expect(await findButton('Remove Primrose Hill')).toBeOnTheScreen();
  });

  it('drops only the items that the server no longer has', async () => {
    const api = createApi();
    const error = createApiError(422, 'unknown_item', { [hill.id]: 'unknown_item' });
    api.on('post', '/collections', () => Promise.reject(error));
    const { user } = await fillForm(api);

    await user.press(await findButton('Publish'));

    await screen.findByText(/Some items are no longer available/);
    expect(screen.getByText('Tower Bridge')).toBeOnTheScreen();
    expect(screen.queryByText('Primrose Hill')).toBeNull();
  });

  it('needs a title', async () => {
    const { user } = await renderApp({ api: createApi(), route: { name: 'CollectionForm' } });

    await user.press(await findButton('Publish'));

    expect(await screen.findByRole('alert')).toHaveTextContent('This can’t be empty.');
  });
});

describe('an edit', () => {
  it('saves a new order, and keeps an item that was added elsewhere meanwhile', async () => {
    const api = createApi();
    const patchCollection = api.on('patch', '/collections/{collection_id}', () => collection);
    const params = { collectionId: collection.id };
    const { user } = await renderApp({ api, route: { name: 'CollectionDetail', params } });
    act(() => navigationRef.navigate('CollectionForm', params));
    await user.press(await findButton('Move Primrose Hill'));
    await user.press(await findButton('Move to top'));
    const itemIds = [...collection.itemIds, 'added-elsewhere'];
    api.on('get', '/collections/{collection_id}', () => ({ ...collection, itemIds }));

    await user.press(await findButton('Save changes'));

    await waitFor(() => expect(getCurrentRoute()?.name).toBe('CollectionDetail'));
    expect(patchCollection.mock.calls[0]?.[0].body.itemIds).toEqual([
      hill.id,
      bridge.id,
      'added-elsewhere',
    ]);
  });
});

describe('the picker on Spot detail', () => {
  async function openPicker(api: FakeApi) {
    const spot = createSpotDetail({ name: 'Leake Street' });
    api.on('get', '/spots/{spot_id}', () => spot);
    api.on('get', '/me/collections', () => createPage([{ ...collection, containsItem: false }]));
    const app = await renderApp({
      api,
      route: { name: 'SpotDetail', params: { spotId: spot.id } },
    });
    await app.user.press(await findButton('Save'));
    return app;
  }

  it('unticks a collection that is full, and says why', async () => {
    const api = createApi();
    api.on('put', '/collections/{collection_id}/items/{item_id}', () =>
      Promise.reject(createApiError(409, 'collection_full')),
    );
    const { user } = await openPicker(api);

    await user.press(await findCheckbox(/London at dusk/));

    await screen.findByText(/holds up to 200 items/);
    await waitFor(() =>
      expect(screen.getByRole('checkbox', { name: /London at dusk/ })).not.toBeChecked(),
    );
  });

  it('starts a new collection with the spot in it', async () => {
    const { user } = await openPicker(createApi());

    await user.press(await findButton('New collection'));

    expect(await findButton('Remove Leake Street')).toBeOnTheScreen();
  });
});
