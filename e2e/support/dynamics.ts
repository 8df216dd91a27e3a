import type { Schemas } from '../../src/api/types';
import { createUniqueWord, type ApiUser } from './ApiUser';

export async function postDynamic(
  { api }: ApiUser,
  category: Schemas['DynamicCategory'],
): Promise<Schemas['DynamicDetail']> {
  const { data } = await api.post('/dynamics', { category, body: `Post ${createUniqueWord()}` });
  return data;
}
