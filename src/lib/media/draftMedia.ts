import { z } from 'zod';

import { photoMetadataSchema, type ExifTags } from './exif';

export const MAX_LONG_EDGE = 2048;
export const JPEG_QUALITY = 0.9;
export const MAX_VIDEO_SECONDS = 60;
export const MAX_VIDEO_MEGABYTES = 200;

/** A picked photo or video, as a form stores it. */
export const draftMediaSchema = z.object({
  /** Not a URI, because iOS moves the app's directory at every update. */
  fileName: z.string(),
  kind: z.enum(['image', 'video']),
  durationSec: z.number().nullable(),
  metadata: photoMetadataSchema,
});

export type DraftMedia = z.infer<typeof draftMediaSchema>;

/** A file in the picker's cache, which the system can clear at any time. */
export interface PickedFile {
  uri: string;
  kind: DraftMedia['kind'];
  byteCount: number;
  durationSec: number | null;
  exif: ExifTags;
}

export interface MediaLimits {
  maxImageCount: number;
  allowsVideo: boolean;
}

export type RefusalReason = 'tooManyImages' | 'tooManyVideos' | 'videoTooLong' | 'videoTooLarge';

function findRefusalReason(
  file: PickedFile,
  sameKindCount: number,
  limits: MediaLimits,
): RefusalReason | null {
  if (file.kind === 'image') return sameKindCount >= limits.maxImageCount ? 'tooManyImages' : null;
  if (!limits.allowsVideo || sameKindCount > 0) return 'tooManyVideos';
  // Rounded, because a recording that a phone stops at the limit is a few frames longer.
  if (Math.round(file.durationSec ?? 0) > MAX_VIDEO_SECONDS) return 'videoTooLong';
  return file.byteCount > MAX_VIDEO_MEGABYTES * 1024 * 1024 ? 'videoTooLarge' : null;
}

/** Accepts `pickedFiles` in order while they fit beside `current`. */
export function applyMediaLimits(
  current: Pick<DraftMedia, 'kind'>[],
  pickedFiles: PickedFile[],
  limits: MediaLimits,
): { acceptedFiles: PickedFile[]; refusalReasons: RefusalReason[] } {
  const acceptedFiles: PickedFile[] = [];
  const refusalReasons = new Set<RefusalReason>();
  for (const file of pickedFiles) {
    const sameKindItems = [...current, ...acceptedFiles].filter(({ kind }) => kind === file.kind);
    const reason = findRefusalReason(file, sameKindItems.length, limits);
    if (reason) refusalReasons.add(reason);
    else acceptedFiles.push(file);
  }
  return { acceptedFiles, refusalReasons: [...refusalReasons] };
}
