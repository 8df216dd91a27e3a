import { create } from 'zustand';

import type { Position } from '@/lib/geo/bounds';

interface PinRequest {
  initialPosition: Position | null;
  onConfirm?: (position: Position) => void;
}

/** Links a form's pin field to the picker screen, since route parameters cannot hold a callback. */
export const usePinPickerStore = create<PinRequest>()((): PinRequest => ({
  initialPosition: null,
}));
