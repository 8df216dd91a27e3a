import { hasErrorCode } from '@/api/ApiError';
import type { MediaPurpose } from '@/api/media';
import type { DraftMedia } from '@/lib/media/draftMedia';
import { useServices } from '@/services/services';

import { deleteDraftFile } from './draftFiles';
import { resetUpload, uploadDraftMedia } from './uploads';

type PublishWithMedia = <Result>(
  items: DraftMedia[],
  publish: (mediaIds: string[]) => Promise<Result>,
) => Promise<Result>;

/** Returns a function that calls `publish` once every item has uploaded. */
export function usePublishWithMedia(purpose: MediaPurpose = 'public'): PublishWithMedia {
  const { media: service } = useServices();

  return async (items, publish) => {
    async function uploadAndPublish() {
      const uploads = await Promise.all(
        items.map((item) => uploadDraftMedia(service, item, purpose)),
      );
      return publish(uploads.map(({ id }) => id));
    }

    const result = await uploadAndPublish().catch((error: unknown) => {
      // The server deletes an upload that stays unattached for 7 days.
      if (!hasErrorCode(error, 'unknown_media')) throw error;
      for (const { fileName } of items) resetUpload(fileName);
      return uploadAndPublish();
    });
    for (const { fileName } of items) void deleteDraftFile(service, fileName);
    return result;
  };
}
