import { expect, test, type Page } from '@playwright/test';

import { createApiUser } from '../support/ApiUser';
import { chooseMenuAction } from '../support/menus';
import { postMessage, signInAndConnect } from '../support/messages';
import { signIn } from '../support/signIn';

async function sendText(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Write a message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}

async function openChatFromInbox(page: Page, peerName: string): Promise<void> {
  await page.getByRole('button', { name: 'Messages, 1 unread' }).click();
  await page.getByRole('button', { name: new RegExp(`^${peerName}, 1 unread`) }).click();
  await expect(page.getByRole('textbox', { name: 'Write a message' })).toBeVisible();
}

test('a chat started from a profile shows the read state and the reply live', async ({ page }) => {
  const [user, peer] = await Promise.all([createApiUser(), createApiUser()]);
  await signIn(page, user);
  await page.goto(`/users/${peer.id}`);
  await page.getByRole('button', { name: 'Message', exact: true }).click();

  await sendText(page, 'Is the gate open?');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const threadId = await postMessage(peer, user, 'From eight.');
  await peer.api.post(`/threads/${threadId}/read`, { sequence: 1 });

  await expect(page.getByText('From eight.', { exact: true })).toBeVisible();
  await expect(page.getByText('Read', { exact: true })).toBeVisible();
});

test('a message that failed offline survives a restart and is sent once', async ({ page }) => {
  const [user, peer] = await Promise.all([createApiUser(), createApiUser()]);
  const threadId = await postMessage(peer, user, 'Where are you?');
  await signInAndConnect(page, user);
  await openChatFromInbox(page, peer.displayName);
  await page.context().setOffline(true);
  await sendText(page, 'On the ridge');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.context().setOffline(false);
  await page.reload();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  const { data } = await peer.api.get(`/threads/${threadId}/messages`);
  expect(data.items).toMatchObject([{ text: 'On the ridge' }, { text: 'Where are you?' }]);
});

test('a photo is sent and loads from its signed URL', async ({ page }) => {
  const [user, peer] = await Promise.all([createApiUser(), createApiUser()]);
  await postMessage(peer, user, 'How does it look?');
  await signInAndConnect(page, user);
  await openChatFromInbox(page, peer.displayName);
  const file = { name: 'view.png', mimeType: 'image/png', buffer: await page.screenshot() };
  const imageResponse = page.waitForResponse(/card\.webp\?expires=/);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Send a photo' }).click();
  await (await fileChooser).setFiles(file);

  await expect(page.getByRole('button', { name: 'View photo' })).toBeVisible();
  expect((await imageResponse).status()).toBe(200);
});

test('blocking from a chat removes the thread and stops the other user', async ({ page }) => {
  const [user, peer] = await Promise.all([createApiUser(), createApiUser()]);
  await postMessage(peer, user, 'Buy my presets');
  await signInAndConnect(page, user);
  await openChatFromInbox(page, peer.displayName);

  await chooseMenuAction(page, /^Block/);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: /^Block/ })
    .click();
  await page.getByRole('button', { name: 'Go back' }).click();

  await expect(page.getByText('No messages yet')).toBeVisible();
  await expect(postMessage(peer, user, 'Hello?')).rejects.toMatchObject({ status: 403 });
});
