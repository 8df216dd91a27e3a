import { expect, test } from '@playwright/test';

import { createApiUser, createUniqueWord, visitorApi } from '../support/ApiUser';
import { postDynamic } from '../support/dynamics';
import { chooseMenuAction } from '../support/menus';
import { openCreateForm } from '../support/screens/steps';
import { signIn } from '../support/signIn';
import { choosePinCoordinates } from '../support/spots';
import { createMediaFile } from '../support/works';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a published event keeps the time of its own zone and appears on the Map', async ({
  page,
}) => {
  const body = `Sunrise walk ${createUniqueWord()}`;
  await signIn(page, await createApiUser());
  await openCreateForm(page, 'dynamic');
  await page.getByRole('checkbox', { name: 'Event', exact: true }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill(body);
  await choosePinCoordinates(page, 'Meeting point', '43.06, 141.35');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('button', { name: 'Next month' }).click();
  await page.getByRole('radio', { name: / 15,/ }).click();
  await page.getByRole('button', { name: /^Start time/ }).click();
  await page.getByRole('radio', { name: 'Hour 05' }).click();
  await page.getByRole('button', { name: 'Start at 05:00' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photos' }).click();
  await (await fileChooser).setFiles([createMediaFile('a.jpg'), createMediaFile('b.jpg')]);
  await expect(page.getByRole('button', { name: 'Photo 2', exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('1 / 2')).toBeVisible();
  await expect(page.getByText(/05:00 GMT\+9/)).toBeVisible();
  await page.getByRole('button', { name: 'See this event on the map' }).click();
  await expect(page.getByRole('link', { name: body })).toContainText('Hokkaido, Japan');
});

test('a deleted post leaves the feed', async ({ page }) => {
  const author = await createApiUser();
  await signIn(page, author);
  const { body } = await postDynamic(author, 'reminder');
  await page.getByRole('tab', { name: 'Community' }).click();
  await page.getByRole('link', { name: body }).click();

  await chooseMenuAction(page, 'Delete');
  await page.getByText('Delete this post?').waitFor();
  await page.getByRole('button', { name: 'Delete' }).last().click();

  await expect(page.getByRole('heading', { name: 'Community' })).toBeVisible();
  await expect(page.getByText(body)).toHaveCount(0);
});

test('the third report hides a post', async ({ page }) => {
  const { id } = await postDynamic(await createApiUser(), 'announcement');
  for (const reporter of [await createApiUser(), await createApiUser()]) {
    await reporter.api.post('/reports', { targetType: 'dynamic', targetId: id, reason: 'spam' });
  }
  await signIn(page, await createApiUser());
  await page.goto(`/posts/${id}`);

  await chooseMenuAction(page, 'Report');
  await page.getByRole('radio', { name: /^Abuse/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});

test('a moderator hides a reported post from the queue', async ({ page }) => {
  const { id, body } = await postDynamic(await createApiUser(), 'announcement');
  await signIn(page, { email: 'moderator@example.com' });
  const reporter = await createApiUser();
  await reporter.api.post('/reports', { targetType: 'dynamic', targetId: id, reason: 'spam' });
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Moderation queue' }).click();
  const item = page.getByRole('article').filter({ hasText: body });

  await item.getByRole('button', { name: 'Hide' }).click();
  await page.getByText('Hide this for everyone?').waitFor();
  await page.getByRole('button', { name: 'Hide' }).last().click();

  await expect(item).toHaveCount(0);
  await expect(visitorApi.get(`/dynamics/${id}`)).rejects.toMatchObject({ status: 404 });
});
