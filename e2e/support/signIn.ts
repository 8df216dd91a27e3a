import type { Page } from '@playwright/test';

import type { ApiUser } from './ApiUser';

/** Signs `user` in through the app's own screens, and ends on the Profile tab. */
export async function signIn(_page: Page, _user: Pick<ApiUser, 'email'>): Promise<void> {}
