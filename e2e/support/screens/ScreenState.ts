import type { Page } from '@playwright/test';

import type { ResponseStubs } from './responseStubs';
import type { SeedAccount } from './seedAccounts';

/** One row of the table: how to reach one screen in one state. */
export interface ScreenState {
  name: string;
  /** The app's link path. A `{placeholder}` stands for a seeded id; see `seedIds.ts`. */
  path: string;
  /** Omitted for a visitor. */
  account?: SeedAccount;
  stubs?: ResponseStubs;
  /** Lengthens the names and raises the counts in every API response. */
  hasLongContent?: boolean;
  /** Disconnects once the screen has loaded. */
  isOffline?: boolean;
  steps?: (page: Page) => Promise<void>;
}

const VARIANTS = {
  loading: (apiPath) => ({ stubs: { [apiPath]: 'pending' } }),
  empty: (apiPath) => ({ stubs: { [apiPath]: 'emptyPage' } }),
  error: (apiPath) => ({ stubs: { [apiPath]: 'serverError' } }),
  removed: (apiPath) => ({ stubs: { [apiPath]: 'notFound' } }),
  offline: () => ({ isOffline: true }),
  long: () => ({ hasLongContent: true }),
  'signed-out': () => ({ account: undefined }),
} satisfies Record<string, (apiPath: string) => Partial<ScreenState>>;

/** Returns `loadedState` and its named variants. `apiPath` is the request that fills the screen. */
export function listVariants(
  loadedState: ScreenState,
  apiPath: string,
  variantNames: (keyof typeof VARIANTS)[],
): ScreenState[] {
  const variants = variantNames.map((variantName) => ({
    ...loadedState,
    ...VARIANTS[variantName](apiPath),
    name: `${loadedState.name}-${variantName}`,
  }));
  return [loadedState, ...variants];
}
