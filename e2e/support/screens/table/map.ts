import type { Page } from '@playwright/test';

import { discover, map, spots } from '../../../../src/i18n/locales/en';
import { listVariants, type ScreenState } from '../ScreenState';
import { fillSearchField, openCreateForm, pressButton } from '../steps';

async function showSettlement(page: Page, name: string): Promise<void> {
  await pressButton(page, discover.search.placeholder);
  await fillSearchField(page, name);
  await page.getByRole('button', { name }).first().click();
}

async function openPinPicker(page: Page): Promise<void> {
  await openCreateForm(page, 'spot');
  await pressButton(page, spots.fields.position);
}

export const mapStates: ScreenState[] = [
  ...listVariants({ name: 'map', path: '/map' }, '/map/markers', ['loading', 'error', 'offline']),
  { name: 'map-empty', path: '/map', steps: (page) => showSettlement(page, 'Ulaanbaatar') },
  { name: 'map-filter', path: '/map', steps: (page) => pressButton(page, discover.filter.title) },
  ...listVariants(
    { name: 'map-list', path: '/map', steps: (page) => pressButton(page, map.list.open) },
    '/spot-summaries',
    ['long'],
  ),
  ...listVariants(
    {
      name: 'map-preview',
      path: '/spots/{photoSpot}',
      steps: (page) => pressButton(page, /^Open .* on the map/),
    },
    '/spot-summaries',
    ['long'],
  ),
  { name: 'pin-picker-empty', path: '/', account: 'member', steps: openPinPicker },
  {
    name: 'pin-picker',
    path: '/',
    account: 'member',
    steps: async (page) => {
      await openPinPicker(page);
      await page.getByRole('searchbox').fill('46.68, 9.675');
      await pressButton(page, map.pin.useCoordinates);
    },
  },
];
