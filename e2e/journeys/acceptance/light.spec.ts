import { expect, test } from '@playwright/test';

import { createApiUser } from '../../support/ApiUser';
import { signIn } from '../../support/signIn';
import { postSpot } from '../../support/spots';

const LONDON = { lat: 51.5, lng: -0.12, countryCode: 'GB' };

for (const timezoneId of ['Europe/London', 'America/Los_Angeles']) {
  test.describe(`on a device in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('London has its evening golden hour on 21 June around sunset', async ({ page }) => {
      const spot = await postSpot(await createApiUser(), LONDON);
      await page.clock.setSystemTime('2027-06-21T12:00Z');

      await page.goto(`/spots/${spot.id}`);

      const card = page.getByRole('region', { name: 'Light and weather' });
      await expect(card.getByText('20:27–21:50')).toBeVisible();
      await expect(card.getByText('Sunset 21:21')).toBeVisible();
      await expect(card.getByText('London time')).toBeVisible();
    });
  });
}

test('a non-member sees the weather and golden hour, with suggestions locked', async ({ page }) => {
  const user = await createApiUser();
  const spot = await postSpot(user, LONDON);
  await signIn(page, user);

  await page.goto(`/spots/${spot.id}`);

  const card = page.getByRole('region', { name: 'Light and weather' });
  await expect(card.getByText(/\d+% cloud · \d+ km\/h/)).toBeVisible();
  await expect(card.getByText(/^Golden hour (in|now)/)).toBeVisible();
  await expect(card.getByText('Shooting suggestions are for members')).toBeVisible();
  await expect(page.getByText('Next 48 hours')).toBeHidden();
});
