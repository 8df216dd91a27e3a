import { queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { spotKeys } from './spots';

// Longer than the server waits for its provider, so that its reason for a failure arrives.
const TRANSLATE_TIMEOUT_MS = 45_000;

export function translateSpot(spotId: string, language: string) {
  return callApi('post', '/spots/{spot_id}/translate', {
    path: { spot_id: spotId },
    body: { lang: language },
    timeout: TRANSLATE_TIMEOUT_MS,
  });
}

export function createTranslationTargetsQuery(spotId: string, revision: number) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'translationTargets', spotId, revision],
    queryFn: ({ signal }) =>
      callApi('get', '/spots/{spot_id}/translation-targets', { path: { spot_id: spotId }, signal }),
  });
}
