import { expect, test } from '@playwright/test';

import { createApiUser, visitorApi } from '../support/ApiUser';
import { chooseMenuAction } from '../support/menus';
import { openCreateForm } from '../support/screens/steps';
import { signIn, submitSignInForm } from '../support/signIn';
import { postCollection } from '../support/collections';
import { postSpot } from '../support/spots';
import { postWork } from '../support/works';

test('a collection is created from a search, reordered by dragging, and deleted', async ({
  page,
}) => {
  const user = await createApiUser();
  const [first, second] = [await postSpot(user), await postSpot(user)];
  await signIn(page, user);
  await openCreateForm(page, 'collection');
  await page.getByRole('textbox', { name: 'Title' }).fill('Southern islands');
  await page.getByRole('button', { name: 'Add spots' }).click();
  for (const { name } of [first, second]) {
    await page.getByRole('searchbox').fill(name);
    await expect(page.getByRole('checkbox', { name: 'Falkland' })).toHaveText([new RegExp(name)]);
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Done' }).click();

  const getHandle = (name: string) =>
    page.getByRole('button', { name: `Move ${name}`, exact: true });
  await getHandle(first.name).dragTo(getHandle(second.name), { steps: 10 });
  await expect(page.getByRole('button', { name: /^Move/ }).first()).toHaveAccessibleName(
    `Move ${second.name}`,
  );
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name: 'Southern islands' })).toBeVisible();
  const { data } = await user.api.get(new URL(page.url()).pathname);
  expect(data.itemIds).toEqual([second.id, first.id]);

  await chooseMenuAction(page, 'Delete');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Collection deleted')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
});

test('the picker puts a spot into Saved and into a collection', async ({ page }) => {
  const user = await createApiUser();
  const spot = await postSpot(await createApiUser());
  const collection = await postCollection(user, 'spot');
  await signIn(page, user);
  await page.goto(`/spots/${spot.id}`);

  await page.getByRole('button', { name: 'Save', exact: true }).click();
  const picker = page.getByRole('dialog', { name: 'Save to' });
  await picker.getByRole('checkbox', { name: /^Saved/ }).click();
  await picker.getByRole('checkbox', { name: collection.title }).click();

  await expect
    .poll(async () => (await user.api.get(`/collections/${collection.id}`)).data.spots)
    .toMatchObject([{ id: spot.id, isSaved: true }]);
});

test('a comment that failed offline is sent later, and takes a reply', async ({
  page,
  context,
}) => {
  const spot = await postSpot(await createApiUser());
  await signIn(page, await createApiUser('Tom'));
  await page.goto(`/spots/${spot.id}`);
  await page.getByRole('button', { name: 'Add a comment' }).click();
  const field = page.getByRole('textbox', { name: 'Add a comment' });
  const sendButton = page.getByRole('button', { name: 'Send', exact: true });
  await field.fill('Is it open in winter?');

  await context.setOffline(true);
  await sendButton.click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach Standpoint');
  await context.setOffline(false);
  await sendButton.click();
  await page.getByRole('button', { name: 'Reply to Tom' }).click();
  await field.fill('It is, I checked');
  await sendButton.click();
  await expect(page.getByRole('button', { name: 'Hide replies' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'Comments · 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View 1 reply' })).toBeVisible();
});

test('a visitor’s like is applied once they have signed in', async ({ page }) => {
  const work = await postWork(await createApiUser());
  await page.goto(`/works/${work.id}`);
  await page.getByRole('checkbox', { name: /^Like/ }).click();

  await submitSignInForm(page, (await createApiUser()).email);

  await expect(page.getByRole('checkbox', { name: 'Like, 1 like' })).toBeChecked();
  await expect.poll(async () => (await visitorApi.get(`/works/${work.id}`)).data.likeCount).toBe(1);
});
