import { useState } from 'react';

import type { MediaDetail, MediaPurpose } from '@/api/media';
import type { DraftMedia } from '@/lib/media/draftMedia';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/feedbackStore';

import { describeUploadError } from './describeUploadError';
import { createDraftMedia, deleteDraftFile } from './draftFiles';
import { uploadDraftMedia } from './uploads';
import { useDraftFileUri } from './useDraftFileUri';
import { usePickFiles } from './usePickFiles';

/** Picks one image, such as an avatar or a chat photo. */
export function useImageUpload(purpose: MediaPurpose) {
  const { media: service } = useServices();
  const pickFiles = usePickFiles();
  const [fileName, setFileName] = useState<string>();
  const previewUri = useDraftFileUri(fileName);

  async function pickImage(): Promise<DraftMedia | null> {
    const [file] = await pickFiles({ allowsVideo: false, selectionLimit: 1 });
    return file ? createDraftMedia(service, file) : null;
  }

  /** Resolves with null when the user cancels, or after a toast when the upload fails. */
  async function pickAndUploadImage(): Promise<MediaDetail | null> {
    const image = await pickImage();
    if (!image) return null;
    setFileName(image.fileName);
    try {
      return await uploadDraftMedia(service, image, purpose);
    } catch (error) {
      showToast(describeUploadError(error));
      return null;
    } finally {
      setFileName(undefined);
      void deleteDraftFile(service, image.fileName);
    }
  }

  return {
    pickImage,
    pickAndUploadImage,
    isUploading: fileName !== undefined,
    previewUri,
  };
}
