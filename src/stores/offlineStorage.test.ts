import AsyncStorage from '@react-native-async-storage/async-storage';

import { readOfflineQueries, writeOfflineQueries } from './offlineStorage';

const STORAGE_KEY = 'standpoint.offline';

function createQueries(name: string, count: number, data = '夜'.repeat(10_000)) {
  return Array.from({ length: count }, (_, index) => ({
    queryKey: [name, index],
    data,
    updatedAt: 1,
  }));
}

it('keeps the first spots within 1.8 MB, counting bytes and not characters', async () => {
  const spotQueries = createQueries('spot', 100);

  await writeOfflineQueries('user', [], spotQueries);

  expect(Buffer.byteLength((await AsyncStorage.getItem(STORAGE_KEY))!)).toBeLessThanOrEqual(
    1_800_000,
  );
  expect(await readOfflineQueries('user')).toEqual(spotQueries.slice(0, 59));
});

it('leaves most of the limit to spots when the lists are large', async () => {
  await writeOfflineQueries('user', createQueries('list', 100), createQueries('spot', 100));

  const names = (await readOfflineQueries('user')).map(({ queryKey }) => queryKey[0]);
  expect(names.filter((name) => name === 'spot').length).toBeGreaterThan(names.length / 2);
});

it("deletes another user's copy instead of returning it", async () => {
  await writeOfflineQueries('other', [], createQueries('spot', 1));

  expect(await readOfflineQueries('user')).toEqual([]);
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});

it('ignores a copy in another format', async () => {
  const row = { version: 0, userId: 'user', queries: createQueries('spot', 1) };
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(row));

  expect(await readOfflineQueries('user')).toEqual([]);
});

it('discards a corrupt copy and keeps the drafts', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  await AsyncStorage.multiSet([
    [STORAGE_KEY, '{"version":1,'],
    ['standpoint.drafts', '{}'],
  ]);

  expect(await readOfflineQueries('user')).toEqual([]);
  expect(await AsyncStorage.getAllKeys()).toEqual(['standpoint.drafts']);
  warn.mockRestore();
});
