import { expect, test } from '@playwright/test';

import { createApiUser } from '../../support/ApiUser';
import { postMessage, setAppVisibility, signInAndConnect } from '../../support/messages';

test('a direct message reaches an app in the background as a push that opens its thread', async ({
  page,
}) => {
  const [sender, recipient] = await Promise.all([createApiUser(), createApiUser()]);
  await signInAndConnect(page, recipient);
  await setAppVisibility(page, 'hidden');

  const threadId = await postMessage(sender, recipient, 'Sunrise at six?');
  await page
    .getByRole('button', { name: `Push notification from ${sender.displayName}: Sunrise at six?` })
    .click();
  await setAppVisibility(page, 'visible');

  await expect(page).toHaveURL(new RegExp(`/threads/${threadId}$`));
  await expect(page.getByText('Sunrise at six?', { exact: true })).toBeVisible();
});
