import { createAccount } from '@dev/testing/factories/accounts';
import { createFakeKeyStoreService } from '@dev/testing/fakes/fakeKeyStoreService';

import { readStoredSession, writeStoredSession } from './sessionStorage';

const session = { token: 'token', account: createAccount({ displayName: 'はると 📷' }) };

it('reads back a session with non-Latin text', async () => {
  const keyStore = createFakeKeyStoreService();

  await writeStoredSession(keyStore, session);

  expect(await readStoredSession(keyStore)).toEqual(session);
});

it('reads no session on a device with another key', async () => {
  await writeStoredSession(createFakeKeyStoreService(), session);

  expect(await readStoredSession(createFakeKeyStoreService())).toBeNull();
});
