import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '@/lib/media/draftMedia';
import type { PickOptions } from '@/services/media/types';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/feedbackStore';

import { deleteUnreferencedDraftFiles } from './draftFiles';

/** Returns a function that opens the photo library. It shows a toast instead of rejecting. */
export function usePickFiles(): (options: PickOptions) => Promise<PickedFile[]> {
  const { t } = useTranslation();
  const { media: service } = useServices();
  const isOpenRef = useRef(false);

  return async (options) => {
    if (isOpenRef.current) return [];
    isOpenRef.current = true;
    void deleteUnreferencedDraftFiles(service);
    try {
      return await service.pickFiles(options);
    } catch {
      showToast(t('media.pickFailed'));
      return [];
    } finally {
      isOpenRef.current = false;
    }
  };
}
