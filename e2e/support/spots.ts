import type { Schemas } from '../../src/api/types';
import { createUniqueWord, type ApiUser } from './ApiUser';

export async function createSpot(
  author: ApiUser,
  overrides: Partial<Schemas['SpotCreate']> = {},
): Promise<Schemas['SpotDetail']> {
  const defaults = {
    name: `${createUniqueWord()} Point`,
    type: 'other',
    lat: -51.69,
    lng: -57.86,
    countryCode: 'FK',
  };
  const { data } = await author.api.post('/spots', { ...defaults, ...overrides });
  return data;
}
