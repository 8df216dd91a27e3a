import { expect, test } from '@playwright/test';

import { createApiUser, createUniqueWord } from '../../support/ApiUser';
import { openCreateForm } from '../../support/screens/steps';
import { signIn } from '../../support/signIn';
import { choosePinCoordinates, postSpot } from '../../support/spots';

const INFO_TEXTS = {
  Description: 'The church under the Milky Way.',
  'Getting there': 'Park across the footbridge.',
  Gear: '14mm at f/2.8.',
  'Best time': 'New moon in winter.',
  Tips: 'Light the stone from the side.',
  'Good to know': 'No flash after 22:00.',
};

test('a new spot shows every entered field, and appears in Discover and on the Map', async ({
  page,
}) => {
  const name = `${createUniqueWord()} Shepherd`;
  await signIn(page, await createApiUser());
  await page.getByRole('tab', { name: 'Discover' }).click();
  await page.getByRole('checkbox', { name: 'Nightscape' }).click();
  await openCreateForm(page, 'spot');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await choosePinCoordinates(page, 'Where to stand', '−45.0312, 168.6626');
  await page.getByRole('button', { name: 'Country: New Zealand' }).waitFor();
  await page.getByRole('checkbox', { name: 'Nightscape' }).click();
  for (const [label, text] of Object.entries(INFO_TEXTS)) {
    await page.getByRole('textbox', { name: label }).fill(text);
  }

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name })).toBeVisible();
  for (const text of Object.values(INFO_TEXTS)) await expect(page.getByText(text)).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name }).click();
  await page.getByRole('button', { name: new RegExp(`${name}.*map`, 'i') }).click();
  await expect(page.getByRole('img', { name: 'Selected marker' })).toBeVisible();
  await expect(page.getByRole('link', { name: `Nightscape ${name}` })).toBeVisible();
});

test('a suggested edit enters the history and notifies the author', async ({ page }) => {
  const author = await createApiUser();
  const spot = await postSpot(author, { transport: 'Take the bus.' });
  await signIn(page, await createApiUser());
  await page.goto(`/spots/${spot.id}`);
  await page.getByRole('button', { name: 'Suggest edit' }).click();

  await page.getByRole('textbox', { name: 'Getting there' }).fill('Take the ferry.');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Edit history' }).click();

  await expect(page.getByText('Before', { exact: true }).locator('..')).toHaveText(
    'BeforeTake the bus.',
  );
  await expect(page.getByText('After', { exact: true }).locator('..')).toHaveText(
    'AfterTake the ferry.',
  );
  const { data } = await author.api.get('/notifications', { params: { category: 'system' } });
  expect(data.items).toMatchObject([{ code: 'spot_edited' }]);
});

test('an offline draft cannot be published, and survives a restart', async ({ page, context }) => {
  await signIn(page, await createApiUser());
  await openCreateForm(page, 'spot');
  await context.setOffline(true);

  await page.getByRole('textbox', { name: 'Name' }).fill('Unpublished Ridge');

  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await context.setOffline(false);
  await page.goto('/');
  await openCreateForm(page, 'spot');
  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Unpublished Ridge');
});
