import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { createSpotDetailQuery } from '@/api/spots';
import { translateSpot } from '@/api/translation';
import type { Schemas } from '@/api/types';
import type { SpotTexts } from '@/lib/translation/spotTexts';
import {
  selectValidTranslations,
  storeTranslation,
  useTranslationStore,
} from '@/stores/translationStore';

/** Returns `spot` in `language` from the device, and requests it while it is not stored there. */
export function useTranslatedTexts(
  spot: Schemas['SpotDetail'],
  language: string | null,
  onError: (error: Error) => void,
): SpotTexts | undefined {
  const queryClient = useQueryClient();
  const texts = useTranslationStore(
    (state) =>
      selectValidTranslations(state, spot).find((entry) => entry.language === language)?.texts,
  );
  const { mutate, reset } = useMutation({
    async mutationFn(target: string) {
      const translation = await translateSpot(spot.id, target);
      if (translation.revision === spot.revision) {
        storeTranslation(spot, target, translation);
      } else {
        // The spot on screen is out of date. Its new revision runs the effect below again.
        await queryClient.fetchQuery({ ...createSpotDetailQuery(spot.id), staleTime: 0 });
      }
    },
  });

  const reportError = useEffectEvent(onError);
  const missingLanguage = texts ? null : language;
  useEffect(() => {
    if (!missingLanguage) return;
    mutate(missingLanguage, { onError: (error) => reportError(error) });
    // A request that is no longer awaited still stores its result, but reports no error.
    return reset;
  }, [missingLanguage, spot.revision, mutate, reset]);

  return texts;
}
