/** Uploads live outside React, so that they continue after their form closes. */
import { isTransientError } from '@/api/ApiError';
import { uploadMedia, type MediaDetail, type MediaPurpose } from '@/api/media';
import type { DraftMedia } from '@/lib/media/draftMedia';
import { createTaskQueue } from '@/lib/media/taskQueue';
import type { MediaService } from '@/services/media/types';
import { getDraftFileRecord, setDraftFileRecord, setUploadStatus } from '@/stores/uploadStore';

import { waitUntilSaved } from './draftFiles';

type UploadSource = Pick<DraftMedia, 'fileName' | 'kind'>;

const RETRY_DELAYS_MS = [1000, 2000, 4000];

// Leaves connections free for the app's other requests.
const enqueueUpload = createTaskQueue(2);
const activeUploads = new Map<
  string,
  { result: Promise<MediaDetail>; controller: AbortController }
>();

async function retryWithBackoff<Result>(attempt: () => Promise<Result>): Promise<Result> {
  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return await attempt();
    } catch (error) {
      if (!isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return attempt();
}

function setUploadedMedia(fileName: string, uploadedMedia: MediaDetail | undefined): void {
  const record = getDraftFileRecord(fileName);
  if (record) setDraftFileRecord(fileName, { ...record, uploadedMedia });
}

async function runUpload(
  service: MediaService,
  { fileName, kind }: UploadSource,
  purpose: MediaPurpose,
  signal: AbortSignal,
): Promise<MediaDetail> {
  const onProgress = (progress: number) =>
    setUploadStatus(fileName, { state: 'uploading', progress });
  const sendFile = async () =>
    uploadMedia(await service.createUploadForm(fileName), { kind, purpose, signal, onProgress });
  try {
    onProgress(0);
    await waitUntilSaved(fileName);
    const media =
      getDraftFileRecord(fileName)?.uploadedMedia ??
      (await retryWithBackoff(() => enqueueUpload(sendFile)));
    setUploadedMedia(fileName, media);
    setUploadStatus(fileName, { state: 'uploaded', media });
    return media;
  } catch (error) {
    setUploadStatus(fileName, { state: 'failed', error });
    throw error;
  } finally {
    activeUploads.delete(fileName);
  }
}

/** Resolves with the server's copy of `item`. Joins a running upload, and skips a finished one. */
export function uploadDraftMedia(
  service: MediaService,
  item: UploadSource,
  purpose: MediaPurpose,
): Promise<MediaDetail> {
  const activeUpload = activeUploads.get(item.fileName);
  if (activeUpload) return activeUpload.result;
  const controller = new AbortController();
  const result = runUpload(service, item, purpose, controller.signal);
  activeUploads.set(item.fileName, { result, controller });
  return result;
}

/** Stops a running upload and forgets a finished one. */
export function resetUpload(fileName: string): void {
  activeUploads.get(fileName)?.controller.abort();
  setUploadedMedia(fileName, undefined);
}
