import { useCallback, useEffect } from 'react';

import { useIsOnline } from '@/hooks/common/useIsOnline';
import type { DraftMedia } from '@/lib/media/draftMedia';
import { useServices } from '@/services/services';
import { useUploadStatus, type UploadStatus } from '@/stores/uploadStore';

import { uploadDraftMedia } from './uploads';

/** Uploads a form's item when it appears, and again when the network returns. */
export function useDraftUpload(item: DraftMedia): { status: UploadStatus; retry: () => void } {
  const { media: service } = useServices();
  const isOnline = useIsOnline();
  const { fileName, kind } = item;

  const startUpload = useCallback(() => {
    // The status carries the error.
    uploadDraftMedia(service, { fileName, kind }, 'public').catch(() => undefined);
  }, [service, fileName, kind]);

  useEffect(() => {
    if (isOnline) startUpload();
  }, [isOnline, startUpload]);

  return { status: useUploadStatus(fileName), retry: startUpload };
}
