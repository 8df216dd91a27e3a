import type { PickedFile } from '@/lib/media/draftMedia';

export interface PickOptions {
  allowsVideo: boolean;
  selectionLimit: number;
}

/** The photo library, and the app's own copies of picked files. */
export interface MediaService {
  /** Resolves with no files when the user cancels. */
  pickFiles(options: PickOptions): Promise<PickedFile[]>;
  /** Keeps `file` outside the picker's cache. An image becomes a JPEG within `MAX_LONG_EDGE`. */
  saveDraftFile(file: PickedFile, fileName: string): Promise<void>;
  /** Rejects when the file does not exist. */
  getDraftFileUri(fileName: string): Promise<string>;
  deleteDraftFile(fileName: string): Promise<void>;
  /** Returns a form whose `file` part is the draft file. */
  createUploadForm(fileName: string): Promise<FormData>;
}
