import { infiniteQueryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { Schemas } from './types';

export type ReportGroup = Schemas['ReportGroup'];
export type ReportTarget = Pick<Schemas['ReportCreate'], 'targetType' | 'targetId'>;
export type ReviewAction = 'hide' | 'dismiss';

export function createReportGroupListQuery() {
  return infiniteQueryOptions({
    queryKey: ['moderation', 'reports'],
    queryFn: ({ pageParam, signal }) =>
      callApi('get', '/moderation/reports', { query: { cursor: pageParam }, signal }),
    // Other users add reports, and other moderators review them.
    staleTime: 0,
    ...cursorPaging,
  });
}

export function createReport(body: Schemas['ReportCreate']) {
  return callApi('post', '/reports', { body });
}

export function reviewReports({ targetType, targetId }: ReportTarget, action: ReviewAction) {
  return callApi('post', `/moderation/reports/{target_type}/{target_id}/${action}`, {
    path: { target_type: targetType, target_id: targetId },
  });
}
