/** The life of a picked file on the device: saved, then deleted once no draft needs it. */
import { randomUUID } from 'expo-crypto';

import type { DraftMedia, PickedFile } from '@/lib/media/draftMedia';
import { readPhotoMetadata } from '@/lib/media/exif';
import { createTaskQueue } from '@/lib/media/taskQueue';
import type { MediaService } from '@/services/media/types';
import { useDraftStore } from '@/stores/draftStore';
import { useOutboxStore } from '@/stores/outboxStore';
import { setDraftFileRecord, useDraftFileStore } from '@/stores/uploadStore';

const UNREFERENCED_FILE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const EXTENSION_BY_KIND = { image: 'jpg', video: 'mp4' };

// One at a time, because a decoded 48-megapixel photo takes about 200 MB.
const enqueueSave = createTaskQueue(1);
const savesByFileName = new Map<string, Promise<void>>();

/** Returns at once, so that a form holds the item while its file is still being compressed. */
export function createDraftMedia(service: MediaService, file: PickedFile): DraftMedia {
  const { kind, durationSec, exif } = file;
  const fileName = `${randomUUID()}.${EXTENSION_BY_KIND[kind]}`;
  setDraftFileRecord(fileName, { savedAt: Date.now() });
  const save = enqueueSave(() => service.saveDraftFile(file, fileName))
    // A failed save leaves no file, which its upload then reports.
    .catch(() => undefined)
    .then(() => void savesByFileName.delete(fileName));
  savesByFileName.set(fileName, save);
  return { fileName, kind, durationSec, metadata: readPhotoMetadata(exif) };
}

export async function waitUntilSaved(fileName: string): Promise<void> {
  await savesByFileName.get(fileName);
}

export async function deleteDraftFile(service: MediaService, fileName: string): Promise<void> {
  await waitUntilSaved(fileName);
  await service.deleteDraftFile(fileName);
  setDraftFileRecord(fileName, undefined);
}

/** Deletes the files that discarded drafts have left. */
export async function deleteUnreferencedDraftFiles(
  service: MediaService,
  minimumAgeMs = UNREFERENCED_FILE_LIFETIME_MS,
): Promise<void> {
  // File names are UUIDs, so a text search finds them in any form or unsent message.
  const draftsText = JSON.stringify([useDraftStore.getState(), useOutboxStore.getState()]);
  for (const [fileName, record] of Object.entries(useDraftFileStore.getState().recordsByName)) {
    const isExpired = record && Date.now() - record.savedAt >= minimumAgeMs;
    if (isExpired && !draftsText.includes(fileName)) await deleteDraftFile(service, fileName);
  }
}
