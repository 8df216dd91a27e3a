import { expect, test } from '@playwright/test';

import { createApiUser } from '../../support/ApiUser';
import { openCreateForm } from '../../support/screens/steps';
import { signIn } from '../../support/signIn';
import { postSpot } from '../../support/spots';
import { addMediaFiles, createMediaFile } from '../../support/works';

test('a 13th image is refused with a message, and one video still fits', async ({ page }) => {
  const imagePath = createMediaFile('photo.jpg');
  await signIn(page, await createApiUser());
  await openCreateForm(page, 'work');
  await addMediaFiles(page, Array<string>(12).fill(imagePath));
  await expect(page.getByRole('button', { name: 'Photo 12', exact: true })).toBeVisible();

  await addMediaFiles(page, [imagePath]);

  await expect(page.getByText('You can add up to 12 photos.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Photo \d+$/ })).toHaveCount(12);

  await addMediaFiles(page, [createMediaFile('clip.mp4')]);
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('1 / 13')).toBeVisible();
});

test('a work linked to a spot is listed in the works grid of that spot', async ({ page }) => {
  const user = await createApiUser();
  const spot = await postSpot(await createApiUser());
  await signIn(page, user);
  await openCreateForm(page, 'work');
  await addMediaFiles(page, [createMediaFile('photo.jpg')]);
  await page.getByRole('textbox', { name: 'Caption' }).fill('First light on the lake');
  await page.getByRole('button', { name: 'Spot: Link a spot' }).click();
  await page.getByRole('searchbox', { name: 'Search spots' }).fill(spot.name);
  await page.getByRole('button', { name: spot.name }).click();

  await page.getByRole('button', { name: 'Publish' }).click();
  await page.getByRole('button', { name: spot.name, exact: true }).click();

  await expect(page).toHaveURL(new RegExp(`/spots/${spot.id}$`));
  await expect(page.getByRole('button', { name: 'First light on the lake' })).toBeVisible();
});
