import type { PickedFile } from '@/lib/media/draftMedia';
import type { MediaService } from '@/services/media/types';

export function createFakeMediaService() {
  const draftFileNames = new Set<string>();
  const selections: PickedFile[][] = [];

  async function getDraftFileUri(fileName: string): Promise<string> {
    if (!draftFileNames.has(fileName)) throw new Error(`draft file ${fileName} does not exist`);
    return `file:///documents/${fileName}`;
  }

  const service: MediaService = {
    pickFiles: async () => selections.shift() ?? [],
    saveDraftFile: async (_file, fileName) => void draftFileNames.add(fileName),
    getDraftFileUri,
    deleteDraftFile: async (fileName) => void draftFileNames.delete(fileName),
    async createUploadForm(fileName) {
      const form = new FormData();
      form.append('file', await getDraftFileUri(fileName));
      return form;
    },
  };

  return {
    ...service,
    draftFileNames,
    /** Sets what the user chooses the next time that the picker opens. */
    queuePickedFiles: (...files: PickedFile[]) => void selections.push(files),
  };
}
