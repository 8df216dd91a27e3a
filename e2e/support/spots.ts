import type { Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { createUniqueWord, type ApiUser } from './ApiUser';

export async function postSpot(
  author: ApiUser,
  overrides: Partial<Schemas['SpotCreate']> = {},
): Promise<Schemas['SpotDetail']> {
  const defaults = {
    name: `${createUniqueWord()} Point`,
    type: 'other',
    lat: -51.69,
    lng: -57.86,
    countryCode: 'FK',
  };
  const { data } = await author.api.post('/spots', { ...defaults, ...overrides });
  return data;
}

export async function choosePinCoordinates(
  page: Page,
  fieldLabel: string,
  coordinates: string,
): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${fieldLabel}`) }).click();
  await page.getByRole('searchbox').fill(coordinates);
  await page.getByRole('button', { name: /Use these coordinates/ }).click();
  await page.getByRole('button', { name: 'Use this location' }).click();
}
