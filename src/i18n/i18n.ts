import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './locales/en';
import * as es from './locales/es';
import * as ja from './locales/ja';
import * as zh from './locales/zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en; errors: Record<string, string> };
  }
}

/** Gathers each section's `errors` into one namespace, whose keys are the server's codes. */
function createResources(sections: Record<string, object>) {
  const errorEntries = Object.values(sections).flatMap((section) =>
    'errors' in section ? Object.entries(section.errors ?? {}) : [],
  );
  return { translation: { ...sections }, errors: Object.fromEntries(errorEntries) };
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: createResources(en),
    es: createResources(es),
    ja: createResources(ja),
    zh: createResources(zh),
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});
