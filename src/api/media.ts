import { callApi } from './client';
import type { Schemas } from './types';

export type MediaDetail = Schemas['MediaDetail'];
export type MediaPurpose = 'public' | 'message';

const UPLOAD_TIMEOUT_MS = { image: 2 * 60_000, video: 20 * 60_000 };

interface UploadOptions {
  kind: MediaDetail['kind'];
  purpose: MediaPurpose;
  signal: AbortSignal;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress: (progress: number) => void;
}

export function uploadMedia(
  form: FormData,
  { kind, purpose, signal, onProgress }: UploadOptions,
): Promise<MediaDetail> {
  form.append('purpose', purpose);
  return callApi('post', '/media', {
    body: form,
    signal,
    timeout: UPLOAD_TIMEOUT_MS[kind],
    // Without it, axios labels the body as URL-encoded on the phone, which Android rejects.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
