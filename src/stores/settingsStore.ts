import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { UiLanguage } from '@/i18n/languages';

import { createPersistOptions } from './deviceStorage';

interface SettingsState {
  theme: 'system' | 'light' | 'dark';
  /** Null follows the device. */
  language: UiLanguage | null;
  translatesAutomatically: boolean;
}

export const useSettingsStore = create<SettingsState>()(
  persist(
    (): SettingsState => ({ theme: 'system', language: null, translatesAutomatically: false }),
    createPersistOptions('settings'),
  ),
);
