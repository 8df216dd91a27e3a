/** Fields are found by their autofill hints, which are the same in every app language. */
import type { Page } from '@playwright/test';

import { CODE_LENGTH } from '../../src/lib/accounts/oneTimeCode';
import { readEmailedCode, type ApiUser } from './ApiUser';

/** Pastes the newest code that was mailed to `email` into the code field at `fieldIndex`. */
export async function enterEmailedCode(page: Page, email: string, fieldIndex = 0): Promise<void> {
  const cell = page.locator('[autocomplete="one-time-code"]').nth(fieldIndex * CODE_LENGTH);
  await cell.waitFor();
  await cell.fill(await readEmailedCode(email));
}

/** Enters the address and its emailed code on the open sign-in screen. */
export async function submitSignInForm(page: Page, email: string): Promise<void> {
  const emailField = page.locator('[autocomplete="email"]');
  await emailField.fill(email);
  await emailField.press('Enter');
  await enterEmailedCode(page, email);
  await page.locator('[autocomplete="one-time-code"]').first().waitFor({ state: 'detached' });
}

/** Signs `user` in through the app's own screens, and ends on the Profile tab. */
export async function signIn(page: Page, { email }: Pick<ApiUser, 'email'>): Promise<void> {
  await page.goto('/sign-in');
  await submitSignInForm(page, email);
  await page.getByRole('tab').last().click();
  await page.waitForURL('/profile');
}
