import { spawnSync } from 'node:child_process';

import { expect, test, type Page } from '@playwright/test';

import { createApiUser, createUniqueWord } from '../support/ApiUser';
import { chooseMenuAction } from '../support/menus';
import { openCreateForm } from '../support/screens/steps';
import { submitSignInForm } from '../support/signIn';
import { choosePinCoordinates } from '../support/spots';
import { addMediaFiles, createMediaFile } from '../support/works';

async function signUpFromCreateMenu(page: Page): Promise<void> {
  await page.goto('/');
  await openCreateForm(page, 'spot');
  await submitSignInForm(page, `${createUniqueWord()}@example.com`.toLowerCase());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Nora W.');
  await page.getByRole('button', { name: 'Continue' }).click();
}

async function publishSpot(page: Page, name: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
  await choosePinCoordinates(page, 'Where to stand', '-33.9036, 18.4205');
  await page.getByRole('button', { name: 'Country: South Africa' }).waitFor();
  await page.getByRole('checkbox', { name: 'Transport' }).last().click();
  await page.getByRole('textbox', { name: 'Description' }).fill('The boats return at night.');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function addCoverPhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add your photo' }).first().click();
  await addMediaFiles(page, [createMediaFile('photo.jpg')]);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('button', { name: 'Open photo 1 of 1' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Give your spot a cover.')).toBeHidden();
}

async function translateToSpanish(page: Page): Promise<void> {
  await chooseMenuAction(page, 'Translate');
  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(page.getByText(/regres\w+ por la noche/)).toBeVisible();
  await page.getByRole('button', { name: 'Show original' }).click();
}

async function addToNewCollection(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'New collection' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Harbours');
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Added to “Harbours”')).toBeVisible();
}

async function answerQuestion(page: Page, spotId: string): Promise<void> {
  const { api } = await createApiUser('Tom');
  await api.post('/comments', { targetType: 'spot', targetId: spotId, body: 'Is there parking?' });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Messages, 1 unread' }).click();
  await page.getByRole('tab', { name: 'Notifications' }).click();
  await page.getByText('Tom commented on your spot').click();
  await page.getByRole('button', { name: 'Reply to Tom' }).click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Yes, behind the market.');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Hide replies' })).toBeVisible();
}

test.skip(
  !process.env.CI && spawnSync('apertium', ['-l']).status !== 0,
  'Apertium is not installed, so the server cannot translate a new spot',
);

test('a new user signs up, and publishes, translates, collects and discusses a spot', async ({
  page,
}) => {
  const spotName = `${createUniqueWord()} Quay`;

  await signUpFromCreateMenu(page);
  await publishSpot(page, spotName);
  const spotId = new URL(page.url()).pathname.replace('/spots/', '');
  await addCoverPhoto(page);
  await translateToSpanish(page);
  await addToNewCollection(page);
  await answerQuestion(page, spotId);

  await page.goto(`/spots/${spotId}`);
  await expect(page.getByRole('heading', { name: 'Comments · 2' })).toBeVisible();
});
