import { expect, type Page } from '@playwright/test';

import { readEmailedCode, type ApiUser } from './ApiUser';

/** Enters the address and its emailed code on the open sign-in screen. */
export async function submitSignInForm(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterEmailedCode(page, email);
}

export async function enterEmailedCode(
  page: Page,
  email: string,
  fieldLabel = 'Six-digit code',
): Promise<void> {
  const firstCell = page.getByRole('textbox', { name: fieldLabel }).first();
  await firstCell.waitFor();
  await firstCell.fill(await readEmailedCode(email));
}

/** Signs `user` in through the app's own screens, in English, and ends on the Profile tab. */
export async function signIn(page: Page, { email }: Pick<ApiUser, 'email'>): Promise<void> {
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await submitSignInForm(page, email);
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
}
