/** Steps that the table's rows share. Each acts on the topmost match: a sheet over its screen. */
import type { Page } from '@playwright/test';

import { common } from '../../../src/i18n/locales/en';

type Role = Parameters<Page['getByRole']>[0];

export async function pressControl(page: Page, role: Role, name: string | RegExp): Promise<void> {
  await page.getByRole(role, { name }).last().click();
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await pressControl(page, 'button', name);
}

export async function fillSearchField(page: Page, query: string): Promise<void> {
  const response = page.waitForResponse((candidate) => /[?&]q=/.test(candidate.url()));
  await page.getByRole('searchbox').last().fill(query);
  await response;
}

export async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .filter({ visible: true })
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export async function openCreateForm(
  page: Page,
  kind: 'spot' | 'work' | 'collection' | 'dynamic',
): Promise<void> {
  await pressButton(page, common.create);
  await pressButton(page, common.createMenu[`${kind}Hint`]);
}
