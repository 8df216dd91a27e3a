import type { Page } from '@playwright/test';

import { social } from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { openCreateForm, pressButton } from '../steps';

async function openItemPicker(page: Page): Promise<void> {
  await openCreateForm(page, 'collection');
  await pressButton(page, social.collections.add.spot);
  await page.getByRole('checkbox', { name: 'Vernazza' }).last().click();
  await page.getByRole('checkbox', { name: 'Kinkaku-ji' }).last().click();
}

export const socialStates: ScreenState[] = [
  ...listVariants(
    { name: 'collection', path: '/collections/{spotCollection}' },
    '/collections/{id}',
    ['loading', 'error', 'removed', 'long'],
  ),
  { name: 'collection-of-works', path: '/collections/{workCollection}' },
  {
    name: 'collection-form',
    path: '/',
    account: 'member',
    steps: (page) => openCreateForm(page, 'collection'),
  },
  { name: 'collection-item-picker', path: '/', account: 'member', steps: openItemPicker },
  {
    name: 'collection-form-filled',
    path: '/',
    account: 'member',
    steps: async (page) => {
      await openItemPicker(page);
      await pressButton(page, /^Done/);
    },
  },
  ...listVariants(
    { name: 'comments', path: '/comments/spot/{photoSpot}', account: 'member' },
    '/comments',
    ['loading', 'empty', 'error', 'signed-out', 'long'],
  ),
];
