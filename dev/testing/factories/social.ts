import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api/types';

const AUTHOR = { id: 'author-1', displayName: 'Ana S.', avatarUrl: null };

export function createCollectionDetail(
  overrides: Partial<Schemas['CollectionDetail']> = {},
): Schemas['CollectionDetail'] {
  const { spots = [], works = [] } = overrides;
  const itemIds = [...spots, ...works].map(({ id }) => id);
  return {
    id: randomUUID(),
    ownerId: (overrides.owner ?? AUTHOR).id,
    owner: AUTHOR,
    title: 'London at dusk',
    description: '',
    itemKind: works.length > 0 ? 'work' : 'spot',
    itemCount: itemIds.length,
    itemIds,
    spots,
    works,
    thumbnails: [],
    coverUrl: null,
    saveCount: 0,
    commentCount: 0,
    isSaved: false,
    status: 'active',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}

export function createCommentDetail(
  overrides: Partial<Schemas['CommentDetail']> = {},
): Schemas['CommentDetail'] {
  return {
    id: randomUUID(),
    targetType: 'spot',
    targetId: 'spot-1',
    parentId: null,
    authorId: (overrides.author ?? AUTHOR).id,
    author: AUTHOR,
    body: 'Worth the climb',
    replyCount: 0,
    status: 'active',
    createdAt: '2027-01-01T12:00:00Z',
    ...overrides,
  };
}
