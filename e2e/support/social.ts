import { readFileSync } from 'node:fs';

import type { Schemas } from '../../src/api/types';
import { createUniqueWord, type ApiUser } from './ApiUser';
import { createMediaFile } from './works';

export async function postWork({ api }: ApiUser): Promise<Schemas['WorkDetail']> {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(createMediaFile('photo.jpg'))]), 'photo.jpg');
  const { data: media } = await api.post('/media', form);
  const { data } = await api.post('/works', { caption: createUniqueWord(), mediaIds: [media.id] });
  return data;
}

export async function postCollection(
  { api }: ApiUser,
  itemKind: Schemas['ItemKind'],
  itemIds: string[] = [],
): Promise<Schemas['CollectionDetail']> {
  const title = `${createUniqueWord()} trip`;
  const { data } = await api.post('/collections', { title, itemKind, itemIds });
  return data;
}
