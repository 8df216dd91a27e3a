import { randomUUID } from 'node:crypto';

import { create, type AxiosInstance } from 'axios';

import type { Schemas } from '../../src/api/types';
import { API_URL } from './addresses';

export const visitorApi = create({ baseURL: API_URL, paramsSerializer: { indexes: null } });

/** A user of the real server, for arranging data and for acting as the other person. */
export interface ApiUser {
  id: string;
  email: string;
  displayName: string;
  api: AxiosInstance;
}

/** A word that no other test uses, so that tests can share one database. */
export function createUniqueWord(): string {
  return `Z${randomUUID().slice(0, 7)}`;
}

export async function readEmailedCode(email: string): Promise<string> {
  const { data } = await visitorApi.get('/dev/mail', { params: { to: email } });
  const code = /\b\d{6}\b/.exec(data.items[0]?.text)?.[0];
  if (!code) throw new Error(`the newest mail to ${email} contains no six-digit code`);
  return code;
}

export async function createApiUser(displayName = `Ana ${createUniqueWord()}`): Promise<ApiUser> {
  const email = `${randomUUID()}@example.com`;
  await visitorApi.post('/auth/code', { email });
  const code = await readEmailedCode(email);
  const { data } = await visitorApi.post('/auth/verify', { email, code });
  const api = visitorApi.create({ headers: { Authorization: `Bearer ${data.token}` } });
  const { data: account } = await api.patch<Schemas['Account']>('/me', { displayName });
  return { id: account.id, email, displayName, api };
}
