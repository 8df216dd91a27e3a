import type { AxiosInstance } from 'axios';

import { visitorApi } from '../ApiUser';

export const SEED_PASSWORD = 'golden-hour-dev';

export type SeedAccount = 'user' | 'member' | 'moderator';

export function getSeedEmail(account: SeedAccount): string {
  return `${account}@example.com`;
}

export async function createSeedApi(account: SeedAccount): Promise<AxiosInstance> {
  const credentials = { email: getSeedEmail(account), password: SEED_PASSWORD };
  const { data } = await visitorApi.post('/auth/password', credentials);
  return visitorApi.create({ headers: { Authorization: `Bearer ${data.token}` } });
}
