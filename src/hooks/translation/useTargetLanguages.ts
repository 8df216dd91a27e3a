import { useQuery } from '@tanstack/react-query';

import { createTranslationTargetsQuery } from '@/api/translation';
import type { Schemas } from '@/api/types';
import { selectValidTranslations, useTranslationStore } from '@/stores/translationStore';

/** The languages that `spot` can be read in: the server's, and those stored on the device. */
export function useTargetLanguages(spot: Schemas['SpotDetail']) {
  const query = useQuery(createTranslationTargetsQuery(spot.id, spot.revision));
  const state = useTranslationStore();
  const storedLanguages = selectValidTranslations(state, spot).map((entry) => entry.language);
  const languages = [...new Set([...(query.data?.languages ?? []), ...storedLanguages])];
  return {
    query,
    storedLanguages,
    recentLanguages: state.recentLanguages.filter((language) => languages.includes(language)),
    otherLanguages: languages.filter((language) => !state.recentLanguages.includes(language)),
  };
}
