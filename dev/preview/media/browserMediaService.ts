/** Stands in for the photo library with a file input, and for the file system with IndexedDB. */
import { parse } from 'exifr';
import { createStore, del, get, set } from 'idb-keyval';

import { JPEG_QUALITY, MAX_LONG_EDGE, type PickedFile } from '@/lib/media/draftMedia';
import type { ExifTags } from '@/lib/media/exif';
import { fitLongEdge } from '@/lib/media/geometry';
import type { MediaService, PickOptions } from '@/services/media/types';

const draftFileStore = createStore('standpoint-draft-media', 'files');

function openFileChooser({ allowsVideo, selectionLimit }: PickOptions): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = allowsVideo ? 'image/*,video/mp4,video/quicktime' : 'image/*';
  input.multiple = selectionLimit > 1;
  input.hidden = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  }).finally(() => input.remove());
}

/** Returns the tags as Android's picker does. */
async function readExifTags(file: File): Promise<ExifTags> {
  const tags: ExifTags = (await parse(file, { reviveValues: false }).catch(() => null)) ?? {};
  return {
    ...tags,
    ISOSpeedRatings: tags.ISO,
    GPSLatitude: tags.latitude,
    GPSLongitude: tags.longitude,
  };
}

/** Resolves with null for a codec that the browser lacks. */
function readVideoDuration(uri: string): Promise<number | null> {
  const video = document.createElement('video');
  return new Promise((resolve) => {
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(null);
    video.src = uri;
  });
}

async function convertFile(file: File): Promise<PickedFile> {
  const source = { uri: URL.createObjectURL(file), byteCount: file.size };
  return file.type.startsWith('video/')
    ? { ...source, kind: 'video', durationSec: await readVideoDuration(source.uri), exif: {} }
    : { ...source, kind: 'image', durationSec: null, exif: await readExifTags(file) };
}

async function compressImage(blob: Blob): Promise<Blob> {
  // Chromium cannot decode HEIC, which the server then converts.
  const bitmap = await createImageBitmap(blob).catch(() => null);
  if (!bitmap) return blob;
  const { width, height } = fitLongEdge(bitmap, MAX_LONG_EDGE);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

async function readDraftFile(fileName: string): Promise<Blob> {
  const blob = await get<Blob>(fileName, draftFileStore);
  if (!blob) throw new Error(`draft file ${fileName} does not exist`);
  return blob;
}

export const browserMediaService: MediaService = {
  pickFiles: async (options) => Promise.all((await openFileChooser(options)).map(convertFile)),

  async saveDraftFile({ uri, kind }, fileName) {
    const blob = await (await fetch(uri)).blob();
    await set(fileName, kind === 'image' ? await compressImage(blob) : blob, draftFileStore);
    URL.revokeObjectURL(uri);
  },

  getDraftFileUri: async (fileName) => URL.createObjectURL(await readDraftFile(fileName)),

  deleteDraftFile: (fileName) => del(fileName, draftFileStore),

  async createUploadForm(fileName) {
    const form = new FormData();
    form.append('file', await readDraftFile(fileName), fileName);
    return form;
  },
};
