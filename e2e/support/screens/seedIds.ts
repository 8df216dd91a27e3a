import type { AxiosInstance } from 'axios';

import { visitorApi } from '../ApiUser';
import { createSeedApi } from './seedAccounts';

async function findFirstItem(url: string, api: AxiosInstance = visitorApi) {
  const { data } = await api.get(url);
  return data.items[0];
}

const ID_FINDERS: Record<string, () => Promise<string>> = {
  photoSpot: async () => (await findFirstItem('/spots?q=Vernazza')).id,
  artworkSpot: async () => (await findFirstItem('/spots?q=Tower Bridge')).id,
  polarSpot: async () => (await findFirstItem('/spots?q=Tromsø')).id,
  japaneseSpot: async () => (await findFirstItem('/spots?q=千本鳥居')).id,
  work: async () => (await findFirstItem('/works?q=Vernazza')).id,
  author: async () => (await findFirstItem('/works?q=Vernazza')).author.id,
  spotCollection: async () => (await findFirstItem('/collections?q=Dark skies')).id,
  workCollection: async () => (await findFirstItem('/collections?q=Colour I want')).id,
  event: async () => (await findFirstItem('/dynamics?category=event')).id,
  question: async () => (await findFirstItem('/dynamics?category=qa')).id,
  thread: async () => (await findFirstItem('/threads', await createSeedApi('member'))).id,
};

/** Replaces the `{placeholder}` in `path`, if any, with the id of that seeded row. */
export async function resolveSeedPath(path: string): Promise<string> {
  const placeholder = /\{(\w+)\}/.exec(path)?.[1];
  if (!placeholder) return path;
  const findId = ID_FINDERS[placeholder];
  if (!findId) throw new Error(`path ${path} has the unknown placeholder ${placeholder}`);
  return path.replace(`{${placeholder}}`, await findId());
}
