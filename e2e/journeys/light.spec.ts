import { expect, test } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { createApiUser } from '../support/ApiUser';
import { signIn } from '../support/signIn';
import { postCollection } from '../support/collections';
import { postSpot } from '../support/spots';

test('dragging the chart moves the sun, its bearing and the lighting', async ({ page }) => {
  const spot = await postSpot(await createApiUser(), {
    lat: 51.5,
    lng: -0.12,
    countryCode: 'GB',
    shootingDirection: 270,
  });
  await page.clock.setSystemTime('2027-06-21T12:00Z');
  await page.goto(`/spots/${spot.id}`);
  await expect(page.getByText('Side-lit')).toBeVisible();
  const chart = page.getByRole('slider', { name: 'Time of day' });
  await chart.locator('svg').hover();
  const { x, y, width } = (await chart.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width * (21.5 / 24), y + 58, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^21:\d\d · Golden light$/)).toBeVisible();
  await expect(page.getByText(/^Sun at 21:\d\d · 31\d°$/)).toBeVisible();
  await expect(page.getByText('Backlit')).toBeVisible();
});

test('saved and collected spots open after a restart without a network', async ({
  page,
  context,
}) => {
  const [author, user] = [await createApiUser(), await createApiUser()];
  const savedSpot = await postSpot(author, { description: 'Stand on the pier.' });
  const collectedSpot = await postSpot(author, { description: 'Face the lighthouse.' });
  const collection = await postCollection(author, 'spot', [collectedSpot.id]);
  await user.api.put(`/saves/spot/${savedSpot.id}`);
  await user.api.put(`/saves/collection/${collection.id}`);
  await signIn(page, user);
  await page.waitForFunction(
    () => localStorage.getItem('standpoint.offline')?.match(/"tempC"/g)?.length === 2,
  );

  // A browser needs the network for the bundle, which a phone has installed.
  await context.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Saved' }).click();
  await context.setOffline(true);

  await page.getByText(savedSpot.name).click();
  await expect(page.getByText('Stand on the pier.')).toBeVisible();
  await expect(page.getByText(/^Updated .* ago$/)).toBeVisible();
  await expect(page.getByText(/^Golden hour (in|now)/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('checkbox', { name: 'Collections' }).click();
  await page.getByText(collection.title).click();
  await page.getByText(collectedSpot.name).click();
  await expect(page.getByText('Face the lighthouse.')).toBeVisible();
});
