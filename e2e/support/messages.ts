import type { Page } from '@playwright/test';

import type { ApiUser } from './ApiUser';
import { signIn } from './signIn';

/** Returns the id of the two users' thread. */
export async function postMessage(
  sender: ApiUser,
  recipient: ApiUser,
  text: string,
): Promise<string> {
  const { data: thread } = await sender.api.post('/threads', { userId: recipient.id });
  await sender.api.post(`/threads/${thread.id}/messages`, { text });
  return thread.id;
}

/** Signs `user` in, and waits for the Socket.IO CONNECT packet ("40") that admits their socket. */
export async function signInAndConnect(page: Page, user: ApiUser): Promise<void> {
  const connection = page
    .waitForEvent('websocket', (socket) => socket.url().includes('/socket.io/'))
    .then((socket) =>
      socket.waitForEvent('framereceived', ({ payload }) => payload.toString().startsWith('40')),
    );
  await Promise.all([connection, signIn(page, user)]);
}

/** React Native Web derives AppState from the document's visibility. */
export async function setAppVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}
