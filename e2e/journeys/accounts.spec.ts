import { expect, test } from '@playwright/test';

import { createApiUser, createUniqueWord, readEmailedCode, visitorApi } from '../support/ApiUser';
import { enterEmailedCode, signIn, submitSignInForm } from '../support/signIn';
import { postSpot } from '../support/spots';

const PASSWORD = 'blue hour at the pier';

function createEmail(): string {
  return `${createUniqueWord().toLowerCase()}@example.com`;
}

test('a new user signs up from Create, lands on the form, and stays signed in', async ({
  page,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Create' }).click();
  await page.getByRole('button', { name: /^Collection/ }).click();
  await expect(page.getByText('Sign in to publish your own.')).toBeVisible();

  await submitSignInForm(page, createEmail());
  await page.getByRole('textbox', { name: 'Display name' }).fill('Nora W.');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('button', { name: 'Publish' })).toBeVisible();
  await page.goto('/profile');
  await expect(page.getByRole('heading', { name: 'Nora W.' })).toBeVisible();
});

test('a user changes the email, sets a password, and signs in with both', async ({ page }) => {
  const user = await createApiUser();
  const newEmail = createEmail();
  await signIn(page, user);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: /^Email/ }).click();
  await page.getByRole('textbox', { name: 'New email' }).fill(newEmail);
  await page.getByRole('button', { name: 'Send codes' }).click();
  await enterEmailedCode(page, user.email);
  await enterEmailedCode(page, newEmail, 1);
  await page.getByRole('button', { name: /^Password/ }).click();
  await page.getByLabel('New password').fill(PASSWORD);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterEmailedCode(page, newEmail);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByRole('button', { name: 'Use a password instead' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(newEmail);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: user.displayName })).toBeVisible();
});

test('an edit that meets a revoked token is saved after signing in again', async ({ page }) => {
  const user = await createApiUser();
  await signIn(page, user);
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Bio' }).fill('Harbours in fog');
  await user.api.post('/me/password/code');
  const code = await readEmailedCode(user.email);
  await page.route(
    '**/me',
    async (route) => {
      // Revokes the page's token while its request is in flight.
      await user.api.put('/me/password', { password: PASSWORD, code });
      await route.continue();
    },
    { times: 1 },
  );

  await page.getByRole('button', { name: 'Save changes' }).click();
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await submitSignInForm(page, user.email);

  await expect(page.getByText('Profile saved')).toBeVisible();
  expect((await user.api.get('/me')).data.bio).toBe('Harbours in fog');
});

test('deleting an account removes its spot and signs the user out', async ({ page }) => {
  const user = await createApiUser();
  const spot = await postSpot(user);
  await signIn(page, user);
  await page.getByRole('button', { name: 'Settings' }).click();

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterEmailedCode(page, user.email);
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(visitorApi.get(`/spots/${spot.id}`)).rejects.toMatchObject({ status: 404 });
});
