import { expect, test } from '@playwright/test';

import { createApiUser } from '../../support/ApiUser';
import { postDynamic } from '../../support/dynamics';

test('the Q&A tab shows the Q&A post and leaves out the news post', async ({ page }) => {
  const author = await createApiUser();
  const question = await postDynamic(author, 'qa');
  const news = await postDynamic(author, 'news');
  await page.goto('/');
  await page.getByRole('tab', { name: 'Community' }).click();
  await expect(page.getByText(question.body)).toBeVisible();
  await expect(page.getByText(news.body)).toBeVisible();

  await page.getByRole('checkbox', { name: 'Q&A' }).click();

  await expect(page.getByText(news.body)).toBeHidden();
  await expect(page.getByText(question.body)).toBeVisible();
  await expect(page.getByRole('article').filter({ hasNotText: 'Q&A' })).toHaveCount(0);
});
