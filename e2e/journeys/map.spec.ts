import { expect, test, type Page } from '@playwright/test';

const SENBON_TORII = { latitude: 34.9671, longitude: 135.7727 };

async function openMap(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Map' }).click();
}

async function showPlace(page: Page, query: string, resultName: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Search spots and places' }).last().click();
  await page.getByRole('searchbox').fill(query);
  await page.getByRole('button', { name: resultName }).first().click();
}

async function openSpotsInView(page: Page) {
  await page.getByRole('button', { name: 'List spots in view' }).click();
  return page.getByRole('dialog', { name: /^In view/ });
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });

test('a visitor filters by country and type, and opens a spot from its marker', async ({
  page,
}) => {
  await openMap(page);
  await page.getByRole('checkbox', { name: 'Railway' }).last().click();
  await page
    .getByRole('button', { name: /^Filter/ })
    .last()
    .click();
  await page.getByRole('button', { name: /^Country/ }).click();
  await page.getByText('Switzerland', { exact: true }).click();
  await page
    .getByRole('button', { name: /^Show / })
    .last()
    .click();

  await page.getByRole('button', { name: 'Railway spot' }).first().click();
  await page
    .getByRole('link', { name: /^Railway.*Switzerland/ })
    .last()
    .click();

  await expect(page.getByRole('heading', { name: 'Getting there' })).toBeVisible();
});

test('a cluster zooms in until it splits', async ({ page }) => {
  await openMap(page);
  const cluster = page.getByRole('button', { name: /^Group of \d\d/ }).first();
  await cluster.waitFor();
  const worldTitle = await (await openSpotsInView(page)).getAttribute('aria-label');
  await page.getByRole('button', { name: 'Close' }).click();

  await cluster.click();

  await expect(page.getByRole('button', { name: / spot$/ }).first()).toBeAttached();
  await expect(await openSpotsInView(page)).not.toHaveAttribute('aria-label', String(worldTitle));
});

test('the Map reopens on a searched place after a restart', async ({ page }) => {
  await openMap(page);
  await showPlace(page, 'Lisboa', /^Lisboa Lisbon/);
  await expect((await openSpotsInView(page)).getByRole('link').first()).toContainText('Portugal');

  await openMap(page);

  await expect((await openSpotsInView(page)).getByRole('link').first()).toContainText('Portugal');
});

test('with location permission the Map opens on the spots nearby', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(SENBON_TORII);

  await openMap(page);

  await expect(page.getByRole('img', { name: 'Device position' })).toBeInViewport();
  await expect((await openSpotsInView(page)).getByRole('link').first()).toContainText('Japan');
});
