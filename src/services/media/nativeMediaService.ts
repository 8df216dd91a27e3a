import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';

import { JPEG_QUALITY, MAX_LONG_EDGE, type PickedFile } from '@/lib/media/draftMedia';
import { fitLongEdge } from '@/lib/media/geometry';

import type { MediaService } from './types';

declare global {
  interface FormData {
    /** React Native streams such a part from disk. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

const DRAFT_DIRECTORY_NAME = 'draft-media';

function getDraftFile(fileName: string): File {
  return new File(Paths.document, DRAFT_DIRECTORY_NAME, fileName);
}

async function getDraftFileUri(fileName: string): Promise<string> {
  const file = getDraftFile(fileName);
  if (!file.exists) throw new Error(`draft file ${fileName} does not exist`);
  return file.uri;
}

function convertAsset({ uri, type, fileSize, duration, exif }: ImagePickerAsset): PickedFile {
  return {
    uri,
    kind: type === 'video' ? 'video' : 'image',
    byteCount: fileSize ?? new File(uri).size,
    // The picker's duration is in milliseconds.
    durationSec: duration ? duration / 1000 : null,
    exif: exif ?? {},
  };
}

/** Re-encodes a small image too, because the picker returns HEIC unconverted. */
async function compressImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // The rendered size, unlike the picker's, always has the EXIF orientation applied.
  const original = await context.renderAsync();
  const resized = await context.resize(fitLongEdge(original, MAX_LONG_EDGE)).renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    // Frees the native bitmaps now, instead of at the next garbage collection.
    for (const nativeObject of [original, resized, context]) nativeObject.release();
  }
}

export const nativeMediaService: MediaService = {
  async pickFiles({ allowsVideo, selectionLimit }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      // Full quality makes the picker copy the file, so that it is compressed only once.
      quality: 1,
      exif: true,
    });
    return (assets ?? []).map(convertAsset);
  },

  async saveDraftFile(file, fileName) {
    const cachedUri = file.kind === 'image' ? await compressImage(file.uri) : file.uri;
    new Directory(Paths.document, DRAFT_DIRECTORY_NAME).create({ idempotent: true });
    await new File(cachedUri).move(getDraftFile(fileName));
  },

  getDraftFileUri,

  async deleteDraftFile(fileName) {
    const file = getDraftFile(fileName);
    if (file.exists) file.delete();
  },

  async createUploadForm(fileName) {
    const form = new FormData();
    const uri = await getDraftFileUri(fileName);
    // Android requires a type. The server ignores it and reads the content.
    form.append('file', { uri, name: fileName, type: 'application/octet-stream' });
    return form;
  },
};
