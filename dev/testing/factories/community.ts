import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

const AUTHOR = { id: 'author-1', displayName: 'Ana S.', avatarUrl: null };

export function createDynamic(
  overrides: Partial<Schemas['DynamicDetail']> = {},
): Schemas['DynamicDetail'] {
  return {
    id: randomUUID(),
    author: AUTHOR,
    authorId: overrides.author?.id ?? AUTHOR.id,
    category: 'news',
    body: 'The path is open again.',
    images: [],
    eventStart: null,
    eventTimeZone: null,
    eventLat: null,
    eventLng: null,
    eventCountryCode: null,
    eventRegion: null,
    commentCount: 0,
    status: 'active',
    createdAt: '2026-06-21T20:00:00Z',
    ...overrides,
  };
}

export function createReportGroup(): Schemas['ReportGroup'] {
  return {
    id: randomUUID(),
    targetType: 'comment',
    targetId: randomUUID(),
    preview: {
      author: AUTHOR,
      title: '',
      text: 'Buy my presets',
      media: [],
      status: 'hidden',
      createdAt: '2026-06-21T20:00:00Z',
    },
    reasons: [
      { reason: 'spam', count: 2 },
      { reason: 'other', count: 1 },
    ],
    reportCount: 3,
    reportedAt: '2026-06-22T20:00:00Z',
  };
}
