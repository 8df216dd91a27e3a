import { expect, type BrowserContext, type Page, type Request } from '@playwright/test';

import { accounts, common, light } from '../../../src/i18n/locales/en';
import { lengthenResponses, stubResponses } from './responseStubs';
import type { ScreenState } from './ScreenState';
import { getSeedEmail, SEED_PASSWORD, type SeedAccount } from './seedAccounts';
import { resolveSeedPath } from './seedIds';
import { pressButton } from './steps';

type StorageState = Awaited<ReturnType<BrowserContext['storageState']>>;

/** Each worker signs an account in once, and then restores the browser's storage. */
const storageStates = new Map<SeedAccount, StorageState>();

async function signInAsSeedAccount(page: Page, account: SeedAccount): Promise<void> {
  const storageState = storageStates.get(account);
  if (storageState) return page.context().setStorageState(storageState);

  await page.goto('/sign-in');
  await pressButton(page, accounts.signIn.usePassword);
  await page.getByRole('textbox', { name: accounts.signIn.email }).fill(getSeedEmail(account));
  await page.getByLabel(accounts.signIn.password, { exact: true }).fill(SEED_PASSWORD);
  await pressButton(page, accounts.signIn.action);
  await page.waitForURL('/');
  storageStates.set(account, await page.context().storageState());
  // Ends this page's requests before the caller's stubs could intercept them.
  await page.goto('about:blank');
}

/** Returns a function that waits until the app has no API request in flight. */
function trackRequests(page: Page): () => Promise<void> {
  const openRequests = new Set<Request>();
  page.on('request', (request) => request.resourceType() === 'xhr' && openRequests.add(request));
  page.on('requestfinished', (request) => openRequests.delete(request));
  page.on('requestfailed', (request) => openRequests.delete(request));
  return () => expect.poll(() => [...openRequests].map((request) => request.url())).toEqual([]);
}

/** Opens the app in `state`, and resolves once that state is on screen. */
export async function openScreenState(page: Page, state: ScreenState): Promise<void> {
  const { account, stubs = {}, steps } = state;
  if (account) await signInAsSeedAccount(page, account);
  if (state.hasLongContent) await lengthenResponses(page);
  await stubResponses(page, stubs);
  const waitForRequests = trackRequests(page);

  await page.goto(await resolveSeedPath(state.path));
  await page.getByRole('button').first().waitFor();
  await steps?.(page);

  if (Object.values(stubs).includes('serverError')) {
    // The error appears only after the app's automatic retry.
    const errorText = page.getByText(common.errors.internal_error);
    await errorText
      .or(page.getByText(light.weather.unavailable))
      .filter({ visible: true })
      .first()
      .waitFor();
  }
  const loadingIndicators = page.getByRole('progressbar');
  if (Object.values(stubs).includes('pending')) {
    await loadingIndicators.first().waitFor();
  } else {
    await waitForRequests();
    await expect(loadingIndicators).toHaveCount(0);
  }
  if (state.isOffline) await page.context().setOffline(true);
}
