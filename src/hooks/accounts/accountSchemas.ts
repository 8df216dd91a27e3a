import { z } from 'zod';

import { translateErrorCode } from '@/i18n/errorMessages';
import { i18n } from '@/i18n/i18n';
import { createTextSchema } from '@/i18n/validation';

export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_BIO_LENGTH = 200;
export const MIN_PASSWORD_LENGTH = 8;
const MIN_DISPLAY_NAME_LENGTH = 2;
const MAX_PASSWORD_LENGTH = 128;

// NFKC folds the full-width characters that East Asian keyboards produce.
const email = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, { error: () => translateErrorCode('invalid_email') });
const displayName = createTextSchema(MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH);

export const emailSchema = z.object({ email });
export const newEmailSchema = z.object({ newEmail: email });
export const displayNameSchema = z.object({ displayName });

export const passwordSignInSchema = z.object({
  email,
  password: z.string().min(1, { error: () => i18n.t('common.form.required') }),
});

// Not `createTextSchema`: spaces at either end are part of a password.
export const newPasswordSchema = z.object({
  password: z
    .string()
    .refine((text) => [...text].length >= MIN_PASSWORD_LENGTH, {
      error: () => i18n.t('common.form.tooShort', { limit: MIN_PASSWORD_LENGTH }),
    })
    .refine((text) => [...text].length <= MAX_PASSWORD_LENGTH, {
      error: () => i18n.t('common.form.tooLong', { limit: MAX_PASSWORD_LENGTH }),
    }),
});

export const profileSchema = z.object({
  displayName,
  bio: createTextSchema(MAX_BIO_LENGTH),
  /** `id` is absent while the avatar is the stored one. */
  avatar: z.object({ id: z.string().nullish(), url: z.string().nullable() }),
});
