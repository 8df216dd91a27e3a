import { z } from 'zod';

import { countCharacters } from '@/lib/text';

import { i18n } from './i18n';

/** Trimmed text whose length is counted as the server counts it. */
export function createTextSchema(maxLength: number, minLength = 0) {
  return z
    .string()
    .trim()
    .refine((text) => minLength === 0 || text !== '', {
      error: () => i18n.t('common.form.required'),
    })
    .refine((text) => countCharacters(text) >= minLength, {
      error: () => i18n.t('common.form.tooShort', { limit: minLength }),
    })
    .refine((text) => countCharacters(text) <= maxLength, {
      error: () => i18n.t('common.form.tooLong', { limit: maxLength }),
    });
}
