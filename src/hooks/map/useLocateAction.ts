import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Position } from '@/lib/geo/bounds';
import { showToast } from '@/stores/feedbackStore';

import { useDevicePosition } from './useDevicePosition';

/** The action behind a "my position" button. It says so when the position is unavailable. */
export function useLocateAction(onLocated: (position: Position) => void) {
  const { t } = useTranslation();
  const { position, requestPosition } = useDevicePosition();
  const { mutate, isPending } = useMutation({ mutationFn: requestPosition });

  function locateDevice(): void {
    mutate(undefined, {
      onSuccess: (found) => (found ? onLocated(found) : showToast(t('map.positionUnavailable'))),
    });
  }

  return { devicePosition: position, isLocating: isPending, locateDevice };
}
