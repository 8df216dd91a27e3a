import { infiniteQueryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { Schemas } from './types';

export type Comment = Schemas['CommentDetail'];
export type CommentTarget = Pick<Comment, 'targetType' | 'targetId'>;

export const commentKeys = {
  all: ['comments'] as const,
  target: ({ targetId }: CommentTarget) => [...commentKeys.all, targetId] as const,
  list: (target: CommentTarget) => [...commentKeys.target(target), 'list'] as const,
  replies: (parent: Comment) => [...commentKeys.target(parent), 'replies', parent.id] as const,
};

export function createCommentListQuery({ targetType, targetId }: CommentTarget) {
  return infiniteQueryOptions({
    queryKey: commentKeys.list({ targetType, targetId }),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/comments', { query: { targetType, targetId, cursor }, signal }),
    ...cursorPaging,
  });
}

export function createReplyListQuery(parent: Comment) {
  return infiniteQueryOptions({
    queryKey: commentKeys.replies(parent),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/comments/{comment_id}/replies', {
        path: { comment_id: parent.id },
        query: { cursor },
        signal,
      }),
    ...cursorPaging,
  });
}

export function createComment(body: Schemas['CommentCreate']) {
  return callApi('post', '/comments', { body });
}

export function deleteComment(commentId: string) {
  return callApi('delete', '/comments/{comment_id}', { path: { comment_id: commentId } });
}
