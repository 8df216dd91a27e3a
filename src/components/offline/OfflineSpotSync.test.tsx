import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { saveKeys } from '@/api/reactions';
import type { Schemas } from '@/api/types';
import { useAccountStore } from '@/stores/accountStore';
import { signInAs } from '@dev/testing/factories/accounts';
import { createMediaDetail } from '@dev/testing/factories/media';
import { createCollectionDetail } from '@dev/testing/factories/social';
import { createSpotDetail } from '@dev/testing/factories/spots';
import { createWeather } from '@dev/testing/factories/weather';
import { createPage, FakeApi } from '@dev/testing/FakeApi';
import { renderApp } from '@dev/testing/renderApp';

const readStoredText = async () => (await AsyncStorage.getItem('standpoint.offline')) ?? '';
const waitForStoredText = (text: string) =>
  waitFor(async () => expect(await readStoredText()).toContain(text));

/** Syncs one own collection of `spots`. The server follows later changes to that array. */
async function syncSpots(spots: Schemas['SpotDetail'][]) {
  signInAs();
  const collection = createCollectionDetail({ itemKind: 'spot', spots });
  const api = new FakeApi();
  api.on('get', '/me/offline-spots', () => ({
    items: spots.map(({ id, revision }) => ({ id, revision })),
    isTruncated: false,
  }));
  api.on('get', '/me/saves', () => createPage([]));
  api.on('get', '/collections', () => createPage([collection]));
  api.on('get', '/collections/{collection_id}', () => collection);
  const getSpot = api.on('get', '/spots/{spot_id}', ({ path }) =>
    spots.find(({ id }) => id === path.spot_id)!,
  );
  api.on('get', '/spots/{spot_id}/weather', () => createWeather());
  const app = await renderApp({ api, tab: 'Profile' });
  await waitForStoredText('partly_cloudy');
  const syncAgain = () => act(() => app.queryClient.invalidateQueries({ queryKey: saveKeys.all }));
  return { ...app, collection, getSpot, syncAgain };
}

it('opens a spot from its collection after a restart without a network', async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const spot = createSpotDetail({ description: 'Stand on the pier.', cover: createMediaDetail() });
  const { unmount, collection } = await syncSpots([spot]);
  unmount();

  const { user } = await renderApp({
    api: new FakeApi(),
    route: { name: 'CollectionDetail', params: { collectionId: collection.id } },
  });
  await user.press(await screen.findByText(spot.name));

  expect(await screen.findByText('Stand on the pier.')).toBeOnTheScreen();
  expect(screen.getByText('Partly cloudy')).toBeOnTheScreen();
  expect(prefetch).toHaveBeenCalledWith(spot.cover?.cardUrl, 'disk');
});

it('downloads only the edited spot again, and drops the removed one', async () => {
  const [edited, unchanged, removed] = ['Old text', 'Kept text', 'Removed text'].map(
    (description) => createSpotDetail({ description }),
  );
  const spots = [edited!, unchanged!, removed!];
  const { getSpot, syncAgain } = await syncSpots(spots);
  getSpot.mockClear();
  spots.splice(0, 3, { ...edited!, revision: 1, description: 'New text' }, unchanged!);

  await syncAgain();

  await waitForStoredText('New text');
  expect(getSpot).toHaveBeenCalledTimes(1);
  expect(await readStoredText()).not.toContain('Removed text');
});

it('deletes the copy on sign-out', async () => {
  await syncSpots([createSpotDetail()]);

  act(() => useAccountStore.setState({ token: null, account: null }));

  await waitFor(async () => expect(await readStoredText()).toBe(''));
});
