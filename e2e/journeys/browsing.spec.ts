import { expect, test, type Page } from '@playwright/test';

import { visitorApi } from '../support/ApiUser';

async function searchFor(page: Page, query: string): Promise<void> {
  await page.goto('/');
  await page.getByRole('button', { name: 'Search spots and places' }).click();
  await page.getByRole('searchbox').fill(query);
}

test('a visitor scrolls Discover into its second page', async ({ page }) => {
  const secondPage = page.waitForResponse(/\/spots\?.*cursor=/);
  await page.goto('/');
  await page.getByRole('link').first().hover();

  await page.mouse.wheel(0, 5000);

  const { items } = await (await secondPage).json();
  await expect(page.getByText(items[0].name)).toBeAttached();
});

test('a visitor finds a Swiss railway spot by browsing', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Browse by type' }).click();
  await page.getByRole('link', { name: /^Railway \d+ spots/ }).click();
  await page.getByRole('checkbox', { name: /^Switzerland/ }).click();

  await page.getByRole('link', { name: /Landwasser Viaduct/ }).click();

  await expect(page.getByRole('heading', { name: 'Getting there' })).toBeVisible();
});

test('a visitor finds a spot by half a name without its accents', async ({ page }) => {
  await searchFor(page, 'tromso fr');

  await expect(page.getByRole('button', { name: /Tromsø from Storsteinen/ }).first()).toBeVisible();
});

test('choosing a place by its local name lists the spots around it', async ({ page }) => {
  await searchFor(page, '京都');

  await page
    .getByRole('button', { name: /^京都 Kyoto/ })
    .first()
    .click();

  await expect(page.getByRole('link').first()).toContainText('km · Kyoto, Japan');
});

test('a link opens a spot from a cold start, with Discover behind it', async ({ page }) => {
  const { data } = await visitorApi.get('/spots', { params: { q: 'Landwasser' } });
  await page.goto(`/spots/${data.items[0].id}`);
  await expect(page.getByRole('heading', { name: 'Landwasser Viaduct' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
