import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { MediaDetail } from '@/api/media';

import { createPersistOptions } from './deviceStorage';

export type UploadStatus =
  | { state: 'uploading'; progress: number }
  | { state: 'uploaded'; media: MediaDetail }
  | { state: 'failed'; error: unknown };

interface DraftFileRecord {
  savedAt: number;
  uploadedMedia?: MediaDetail;
}

interface DraftFileState {
  recordsByName: Record<string, DraftFileRecord | undefined>;
}

const INITIAL_STATUS: UploadStatus = { state: 'uploading', progress: 0 };

/** The draft files on this device. Persisted, so that a restart repeats no finished upload. */
export const useDraftFileStore = create<DraftFileState>()(
  persist((): DraftFileState => ({ recordsByName: {} }), createPersistOptions('draftFiles')),
);

const useUploadStatusStore = create<Record<string, UploadStatus | undefined>>()(() => ({}));

export function getDraftFileRecord(fileName: string): DraftFileRecord | undefined {
  return useDraftFileStore.getState().recordsByName[fileName];
}

export function setDraftFileRecord(fileName: string, record: DraftFileRecord | undefined): void {
  useDraftFileStore.setState(({ recordsByName }) => ({
    recordsByName: { ...recordsByName, [fileName]: record },
  }));
}

export function setUploadStatus(fileName: string, status: UploadStatus): void {
  useUploadStatusStore.setState({ [fileName]: status });
}

export function useUploadStatus(fileName: string): UploadStatus {
  return useUploadStatusStore((statuses) => statuses[fileName] ?? INITIAL_STATUS);
}

/** The error of the first failed upload among `fileNames`. */
export function useUploadError(fileNames: string[]): unknown {
  return useUploadStatusStore(
    (statuses) =>
      fileNames.map((name) => statuses[name]).find((status) => status?.state === 'failed')?.error,
  );
}
