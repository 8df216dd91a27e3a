import { useCallback, useState } from 'react';

import type { Schemas } from '@/api/types';
import { useFilterStore } from '@/stores/filterStore';

type Marker = Schemas['Marker'];

/**
 * Selects a marker by id, which may be one that is not loaded yet. The selection outlasts
 * its marker leaving `markers`, and ends when the filter changes.
 */
export function useMarkerSelection(markers: Marker[]) {
  const filter = useFilterStore();
  const [selection, setSelection] = useState<{ id: string; filter: object; marker?: Marker }>();
  const loadedMarker = markers.find(({ id }) => id === selection?.id);
  if (selection && selection.filter !== filter) setSelection(undefined);
  else if (selection && loadedMarker && loadedMarker !== selection.marker) {
    setSelection({ ...selection, marker: loadedMarker });
  }

  const selectMarker = useCallback((id: string | undefined) => {
    setSelection(id === undefined ? undefined : { id, filter: useFilterStore.getState() });
  }, []);

  return { selectedMarker: selection?.marker, selectMarker };
}
