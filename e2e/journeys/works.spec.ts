import { expect, test, type Page } from '@playwright/test';

import { createApiUser, createUniqueWord } from '../support/ApiUser';
import { chooseMenuAction } from '../support/menus';
import { openCreateForm } from '../support/screens/steps';
import { signIn } from '../support/signIn';
import { postSpot } from '../support/spots';
import { addMediaFiles, createMediaFile } from '../support/works';

async function publishWork(page: Page, caption: string): Promise<void> {
  await addMediaFiles(page, [createMediaFile('photo.jpg')]);
  await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page).toHaveURL(/\/works\/[\w-]+$/);
}

test('a photo added from a spot appears there, and leaves when it is deleted', async ({ page }) => {
  const user = await createApiUser();
  const spot = await postSpot(await createApiUser());
  await signIn(page, user);
  await page.goto(`/spots/${spot.id}`);
  await page.getByRole('button', { name: 'Add your photo' }).click();
  await publishWork(page, 'Mist on the ridge');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Mist on the ridge' }).click();

  await chooseMenuAction(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Been here? Show others what to expect.')).toBeVisible();
});

test('an edited caption is found by the search in Discover', async ({ page }) => {
  const word = createUniqueWord();
  await signIn(page, await createApiUser());
  await openCreateForm(page, 'work');
  await publishWork(page, 'Untitled');

  await chooseMenuAction(page, 'Edit');
  await page.getByRole('textbox', { name: 'Caption' }).fill(`Rain over ${word}`);
  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  await page.goto('/');
  await page.getByRole('tab', { name: 'Works' }).click();
  await page.getByRole('searchbox').fill(word.slice(0, -1));

  await expect(page.getByRole('checkbox', { name: /^Like/ })).toHaveCount(1);
  await expect(page.getByRole('button', { name: `Rain over ${word}` })).toBeVisible();
});

test('a draft with a photo survives a restart and then publishes', async ({ page }) => {
  await signIn(page, await createApiUser());
  await openCreateForm(page, 'work');
  await addMediaFiles(page, [createMediaFile('photo.jpg')]);
  await page.getByRole('textbox', { name: 'Aperture' }).fill('f2,8');
  await expect(page.getByLabel('Photo 1 uploaded')).toBeVisible();

  await page.goto('/');
  await openCreateForm(page, 'work');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
  await expect(page.getByText('f/2.8', { exact: true })).toBeVisible();
});
