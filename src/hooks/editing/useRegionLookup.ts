import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createReverseGeocodeQuery } from '@/api/geo';
import type { Position } from '@/lib/geo/bounds';

import type { SpotForm } from './useSpotForm';

/** Moves the form's pin, and fills in its country and region from the new position. */
export function useRegionLookup(form: SpotForm) {
  const queryClient = useQueryClient();
  const lookup = useMutation({
    mutationFn: (position: Position) => queryClient.fetchQuery(createReverseGeocodeQuery(position)),
  });

  function movePin(position: Position): void {
    form.setValue('position', position, { shouldValidate: true });
    // The old region would be wrong for the new pin if the lookup fails.
    form.setValue('countryCode', null);
    form.setValue('region', '');
    // Only the latest call's callback runs, so a slow earlier lookup changes nothing.
    lookup.mutate(position, {
      onSuccess: ({ countryCode, region }) => {
        form.setValue('countryCode', countryCode, { shouldValidate: countryCode !== null });
        form.setValue('region', region ?? '');
      },
    });
  }

  return {
    movePin,
    isLookingUp: lookup.isPending,
    needsManualRegion: lookup.isError || lookup.data?.countryCode === null,
  };
}
