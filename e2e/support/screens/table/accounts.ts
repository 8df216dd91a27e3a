import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { accounts } from '../../../../src/i18n/locales/en';
import { enterEmailedCode } from '../../signIn';
import { listVariants, type ScreenState } from '../ScreenState';
import { pressButton, pressControl, scrollToText } from '../steps';

/** Requests a code for a new address, and returns that address. */
async function requestCode(page: Page): Promise<string> {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.getByRole('textbox', { name: accounts.signIn.email }).fill(email);
  await pressButton(page, accounts.code.send);
  return email;
}

export const accountStates: ScreenState[] = [
  { name: 'sign-in', path: '/sign-in' },
  {
    name: 'sign-in-error',
    path: '/sign-in',
    stubs: { '/auth/code': 'serverError' },
    steps: async (page) => void (await requestCode(page)),
  },
  {
    name: 'sign-in-password',
    path: '/sign-in',
    steps: (page) => pressButton(page, accounts.signIn.usePassword),
  },
  {
    name: 'sign-in-code',
    path: '/sign-in',
    steps: async (page) => {
      await requestCode(page);
      await page.getByText(accounts.signIn.codeTitle).waitFor();
    },
  },
  {
    name: 'sign-in-name',
    path: '/sign-in',
    steps: async (page) => {
      await enterEmailedCode(page, await requestCode(page));
      await page.getByText(accounts.signIn.nameTitle).waitFor();
    },
  },
  ...listVariants({ name: 'profile', path: '/profile', account: 'member' }, '/spots', [
    'loading',
    'empty',
    'error',
    'signed-out',
    'long',
  ]),
  {
    name: 'profile-works',
    path: '/profile',
    account: 'member',
    steps: (page) => pressControl(page, 'tab', accounts.profile.works),
  },
  {
    name: 'profile-collections',
    path: '/profile',
    account: 'member',
    steps: (page) => pressControl(page, 'tab', accounts.profile.collections),
  },
  ...listVariants(
    {
      name: 'profile-saved',
      path: '/profile',
      account: 'member',
      steps: (page) => pressControl(page, 'tab', accounts.profile.saved),
    },
    '/me/saves',
    ['empty'],
  ),
  ...listVariants({ name: 'user', path: '/users/{author}', account: 'moderator' }, '/users/{id}', [
    'loading',
    'removed',
    'long',
  ]),
  { name: 'profile-form', path: '/profile/edit', account: 'member' },
  ...listVariants({ name: 'settings', path: '/settings', account: 'moderator' }, '/me', [
    'signed-out',
  ]),
  {
    name: 'settings-end',
    path: '/settings',
    account: 'member',
    steps: (page) => scrollToText(page, accounts.settings.signOut),
  },
  {
    name: 'settings-sign-out',
    path: '/settings',
    account: 'member',
    steps: (page) => pressButton(page, accounts.settings.signOut),
  },
  { name: 'settings-email', path: '/settings/email', account: 'member' },
  { name: 'settings-password', path: '/settings/password', account: 'member' },
  { name: 'settings-blocked-empty', path: '/settings/blocked', account: 'member' },
  { name: 'settings-delete-account', path: '/settings/delete-account', account: 'member' },
  { name: 'settings-credits', path: '/settings/credits' },
];
