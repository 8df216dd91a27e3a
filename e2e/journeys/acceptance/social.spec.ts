import { expect, test } from '@playwright/test';

import { createApiUser, visitorApi } from '../../support/ApiUser';
import { signIn } from '../../support/signIn';
import { postCollection } from '../../support/collections';
import { postWork } from '../../support/works';

test('a visitor who taps Like on a work gets the sign-in screen', async ({ page }) => {
  const work = await postWork(await createApiUser());
  await page.goto(`/works/${work.id}`);

  await page.getByRole('checkbox', { name: 'Like, 0 likes' }).click();

  await expect(page.getByText('Sign in to like this photo.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
});

test('tapping Like twice takes the count to 1 and back to 0', async ({ page }) => {
  const work = await postWork(await createApiUser());
  const getStoredCount = async () => (await visitorApi.get(`/works/${work.id}`)).data.likeCount;
  await signIn(page, await createApiUser());
  await page.goto(`/works/${work.id}`);
  const likeButton = page.getByRole('checkbox', { name: /^Like/ });

  await likeButton.click();
  await expect(likeButton).toHaveText('1');
  await expect.poll(getStoredCount).toBe(1);

  await likeButton.click();
  await expect(likeButton).toHaveText('0');
  await expect.poll(getStoredCount).toBe(0);
});

test('one tap saves a collection to the Saved list and raises its count', async ({ page }) => {
  const { id, title } = await postCollection(await createApiUser(), 'spot');
  await signIn(page, await createApiUser());
  await page.goto(`/collections/${id}`);

  await page.getByRole('checkbox', { name: 'Save, 0 saves' }).click();

  await expect(page.getByRole('checkbox', { name: 'Save, 1 save' })).toBeChecked();
  await expect
    .poll(async () => (await visitorApi.get(`/collections/${id}`)).data.saveCount)
    .toBe(1);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('checkbox', { name: 'Collections' }).click();
  await expect(page.getByRole('link', { name: title })).toBeVisible();
});
