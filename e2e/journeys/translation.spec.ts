import { expect, test, type Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { createApiUser, createUniqueWord, visitorApi } from '../support/ApiUser';

async function openSeededSpot(page: Page, name: string): Promise<void> {
  const { data } = await visitorApi.get<Schemas['SpotPage']>('/spots', { params: { q: name } });
  await page.goto(`/spots/${data.items[0]?.id}`);
}

async function openNewSpot(page: Page, texts: Partial<Schemas['SpotCreate']>): Promise<void> {
  const { api } = await createApiUser();
  const location = { type: 'other', lat: -48.2, lng: -71.4, countryCode: 'AR' };
  const { data } = await api.post('/spots', { name: createUniqueWord(), ...location, ...texts });
  await page.goto(`/spots/${data.id}`);
}

test('a visitor translates a Japanese spot, enlarges its name and returns to the original', async ({
  page,
}) => {
  await openSeededSpot(page, '千本鳥居');
  const originalText = page.getByText('朱色の鳥居のトンネルです');
  const originalBox = await originalText.boundingBox();

  await page.getByRole('button', { name: 'Translate to English' }).click();

  await expect(page.getByRole('heading', { name: 'Senbon Torii path' })).toBeVisible();
  await expect(page.getByText('Translated from Japanese')).toBeVisible();
  const translatedBox = await page.getByText('A tunnel of vermilion gates').boundingBox();
  expect(translatedBox?.y).toBe(originalBox?.y);

  await page.getByRole('button', { name: '千本鳥居 · ' }).click();
  const sheet = page.getByRole('dialog', { name: 'Original name' });
  await expect(sheet.getByText('千本鳥居')).toBeVisible();
  await sheet.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Show original' }).click();

  await expect(originalText).toBeVisible();
});

test('a chosen language and its translation survive a restart without the service', async ({
  page,
}) => {
  await openSeededSpot(page, 'Faro de Formentor');
  await page.getByRole('button', { name: 'Language', exact: true }).click();
  await page.getByRole('radio', { name: '日本語' }).click();
  const translatedTitle = page.getByRole('heading', { name: 'フォルメントール灯台' });
  await expect(translatedTitle).toBeVisible();

  await page.route('**/translate', (route) => route.abort());
  await page.reload();
  await page.getByRole('button', { name: 'Translate to Japanese' }).click();

  await expect(translatedTitle).toBeVisible();
});

test('a failed translation keeps the original and says why', async ({ page }) => {
  // No provider has Latin. Without a provider, the service as a whole is unavailable.
  await openNewSpot(page, { sourceLang: 'la', description: 'Pons antiquus super flumen.' });

  await page.getByRole('button', { name: 'Translate to English' }).click();

  await expect(page.getByText(/language isn’t available|service is unavailable/)).toBeVisible();
  await expect(page.getByText('Pons antiquus super flumen.')).toBeVisible();
});

test('a search in English finds a Spanish spot and shows both names', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: /^Search/ }).click();

  await page.getByRole('searchbox').fill('lighthouse');

  const result = page.getByRole('button').filter({ hasText: 'Formentor Lighthouse' });
  await expect(result).toContainText('Faro de Formentor');
});
