import { create } from 'zustand';

import type { Position } from '@/lib/geo/bounds';

/** The device's last known position. It stays in memory and is never written to storage. */
export const usePositionStore = create<{ position: Position | null }>()(() => ({ position: null }));
