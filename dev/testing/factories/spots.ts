import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

export function createSpotListItem(
  overrides: Partial<Schemas['SpotListItem']> = {},
): Schemas['SpotListItem'] {
  return {
    id: randomUUID(),
    name: 'Tower Bridge',
    type: 'urban',
    lat: 51.5,
    lng: -0.12,
    timeZone: 'Europe/London',
    countryCode: 'GB',
    region: 'England',
    sourceLang: 'en',
    cover: null,
    saveCount: 0,
    isSaved: false,
    status: 'active',
    createdAt: '2027-01-01T12:00:00Z',
    distanceM: null,
    match: null,
    ...overrides,
  };
}

export function createSpotDetail(
  overrides: Partial<Schemas['SpotDetail']> = {},
): Schemas['SpotDetail'] {
  const author = overrides.author ?? { id: randomUUID(), displayName: 'Mika K.', avatarUrl: null };
  return {
    ...createSpotListItem(),
    authorId: author.id,
    author,
    geohash: 'gcpuvxr1j',
    shootingDirection: null,
    description: '',
    transport: '',
    gearAdvice: '',
    tips: '',
    notes: '',
    bestTime: '',
    revision: 0,
    commentCount: 0,
    updatedAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
