import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import type { Schemas } from '../../src/api/types';
import { API_URL } from '../support/addresses';
import { visitorApi } from '../support/ApiUser';

const ITEM_COUNT = 500;
const PAGE_SIZE = 20;
const SCROLL_TIMEOUT_MS = 180_000;

/** Lists `ITEM_COUNT` copies of a seeded spot. Each copy has its own URLs for the real images. */
async function stubSpotList(page: Page): Promise<void> {
  const { data } = await visitorApi.get('/spots', { params: { q: 'Vernazza' } });
  const spot: Schemas['SpotSummary'] & { cover: Schemas['MediaDetail'] } = data.items[0];
  const spots = Array.from({ length: ITEM_COUNT }, (_, index) => ({
    ...spot,
    id: randomUUID(),
    cover: {
      ...spot.cover,
      url: `${spot.cover.url}?index=${index}`,
      cardUrl: `${spot.cover.cardUrl}?index=${index}`,
      thumbnailUrl: `${spot.cover.thumbnailUrl}?index=${index}`,
    },
  }));

  await page.route(`${API_URL}/spots?*`, (route) => {
    const start = Number(new URL(route.request().url()).searchParams.get('cursor'));
    const end = start + PAGE_SIZE;
    const nextCursor = end < ITEM_COUNT ? String(end) : null;
    return route.fulfill({ json: { items: spots.slice(start, end), nextCursor } });
  });
}

test('scrolling through 500 spots in Discover loads card-sized images only', async ({ page }) => {
  test.slow();
  await stubSpotList(page);
  const imageUrls: URL[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(`${API_URL}/media/`)) imageUrls.push(new URL(request.url()));
  });
  await page.goto('/');
  await page.getByRole('link').first().hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 1500);
        return imageUrls.some((url) => url.search === `?index=${ITEM_COUNT - 1}`);
      },
      { intervals: [100], timeout: SCROLL_TIMEOUT_MS },
    )
    .toBe(true);

  const fileNames = new Set(imageUrls.map((url) => url.pathname.split('/').at(-1)));
  expect(fileNames).toEqual(new Set(['card.webp']));
  expect(await page.getByRole('link').count()).toBeLessThan(PAGE_SIZE);
});
