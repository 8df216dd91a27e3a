import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  applyMediaLimits,
  MAX_VIDEO_MEGABYTES,
  MAX_VIDEO_SECONDS,
  type DraftMedia,
  type MediaLimits,
  type RefusalReason,
} from '@/lib/media/draftMedia';
import { moveItem } from '@/lib/moveItem';
import { useServices } from '@/services/services';
import { useUploadError } from '@/stores/uploadStore';

import { describeUploadError } from './describeUploadError';
import { createDraftMedia, deleteDraftFile } from './draftFiles';
import { resetUpload } from './uploads';
import { usePickFiles } from './usePickFiles';

export interface MediaFieldOptions extends MediaLimits {
  value: DraftMedia[];
  onChange: (value: DraftMedia[]) => void;
}

export function useMediaField({ value, onChange, ...limits }: MediaFieldOptions) {
  const { t } = useTranslation();
  const { media: service } = useServices();
  const pickFiles = usePickFiles();
  const [refusalReasons, setRefusalReasons] = useState<RefusalReason[]>([]);
  const [isPicking, setIsPicking] = useState(false);
  const uploadError = useUploadError(value.map(({ fileName }) => fileName));
  const { maxImageCount, allowsVideo } = limits;

  // The picker can still be copying files after it closes, while the user edits the list.
  const valueRef = useRef(value);
  useEffect(() => {
    valueRef.current = value;
  }, [value]);

  async function addItems(): Promise<void> {
    setIsPicking(true);
    const selectionLimit = maxImageCount + (allowsVideo ? 1 : 0);
    const pickedFiles = await pickFiles({ allowsVideo, selectionLimit });
    setIsPicking(false);
    const outcome = applyMediaLimits(valueRef.current, pickedFiles, limits);
    setRefusalReasons(outcome.refusalReasons);
    const addedItems = outcome.acceptedFiles.map((file) => createDraftMedia(service, file));
    if (addedItems.length === 0) return;
    onChange([...valueRef.current, ...addedItems]);
  }

  function removeItem({ fileName }: DraftMedia): void {
    setRefusalReasons([]);
    onChange(value.filter((item) => item.fileName !== fileName));
    resetUpload(fileName);
    void deleteDraftFile(service, fileName);
  }

  const limitValues = { maxImageCount, seconds: MAX_VIDEO_SECONDS, megabytes: MAX_VIDEO_MEGABYTES };
  const errorMessages = refusalReasons.map((reason) => t(`media.refusals.${reason}`, limitValues));
  if (uploadError) errorMessages.push(describeUploadError(uploadError));

  return {
    addItems,
    removeItem,
    moveItem: (fromIndex: number, toIndex: number) => onChange(moveItem(value, fromIndex, toIndex)),
    isPicking,
    limitsText: t(allowsVideo ? 'media.limitsWithVideo' : 'media.limits', limitValues),
    errorText: errorMessages.join('\n'),
  };
}
