import type { Control } from 'react-hook-form';
import { z } from 'zod';

import { i18n } from '@/i18n/i18n';
import { createTextSchema } from '@/i18n/validation';
import { draftMediaSchema } from '@/lib/media/draftMedia';
import { DYNAMIC_CATEGORIES } from '@/theme/dynamicCategories';

export const MAX_DYNAMIC_BODY_LENGTH = 2000;
export const MAX_DYNAMIC_IMAGE_COUNT = 9;

const EVENT_FIELD_NAMES = ['pin', 'date', 'time'] as const;

/** The event fields keep their values under another category, but only an event publishes them. */
export const dynamicFormSchema = z
  .object({
    category: z.enum(DYNAMIC_CATEGORIES),
    body: createTextSchema(MAX_DYNAMIC_BODY_LENGTH, 1),
    media: z.array(draftMediaSchema),
    pin: z.object({ lat: z.number(), lng: z.number() }).nullable(),
    date: z.iso.date().nullable(),
    time: z.iso.time().nullable(),
  })
  .superRefine((values, context) => {
    if (values.category !== 'event') return;
    for (const name of EVENT_FIELD_NAMES.filter((fieldName) => values[fieldName] === null)) {
      const message = i18n.t(`community.form.${name}Required`);
      context.addIssue({ code: 'custom', path: [name], message });
    }
  });

export type DynamicFormValues = z.infer<typeof dynamicFormSchema>;
export type DynamicFormControl = Control<DynamicFormValues, unknown, DynamicFormValues>;
