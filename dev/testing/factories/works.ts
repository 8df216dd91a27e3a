import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

import { createMediaDetail } from './media';

export function createWork(overrides: Partial<Schemas['WorkDetail']> = {}): Schemas['WorkDetail'] {
  const author = overrides.author ?? { id: randomUUID(), displayName: 'Mika K.', avatarUrl: null };
  const cover = createMediaDetail();
  return {
    id: randomUUID(),
    authorId: author.id,
    author,
    caption: 'Twenty minutes after sunset',
    cover,
    media: [cover],
    mediaCount: 1,
    hasVideo: false,
    spot: null,
    spotId: null,
    camera: null,
    lens: null,
    focalMm: null,
    aperture: null,
    shutter: null,
    iso: null,
    capturedAt: null,
    processing: '',
    likeCount: 0,
    saveCount: 0,
    commentCount: 0,
    isLiked: false,
    isSaved: false,
    status: 'active',
    createdAt: '2026-06-21T20:00:00Z',
    ...overrides,
  };
}
