import { useEffect, useState } from 'react';

import { useServices } from '@/services/services';

import { waitUntilSaved } from './draftFiles';

/** Undefined while the file is being saved, or when it is missing. */
export function useDraftFileUri(fileName: string | undefined): string | undefined {
  const { media: service } = useServices();
  const [resolved, setResolved] = useState<{ fileName: string; uri: string }>();

  useEffect(() => {
    if (!fileName) return;
    waitUntilSaved(fileName)
      .then(() => service.getDraftFileUri(fileName))
      .then((uri) => setResolved({ fileName, uri }))
      // The upload reports a missing file.
      .catch(() => undefined);
  }, [service, fileName]);

  return resolved?.fileName === fileName ? resolved?.uri : undefined;
}
