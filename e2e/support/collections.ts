import type { Schemas } from '../../src/api/types';
import { createUniqueWord, type ApiUser } from './ApiUser';

export async function postCollection(
  { api }: ApiUser,
  itemKind: Schemas['ItemKind'],
  itemIds: string[] = [],
): Promise<Schemas['CollectionDetail']> {
  const title = `${createUniqueWord()} trip`;
  const { data } = await api.post('/collections', { title, itemKind, itemIds });
  return data;
}
