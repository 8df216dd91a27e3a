import type { Control } from 'react-hook-form';
import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n/i18n';
import { createTextSchema } from '@/i18n/validation';
import { draftMediaSchema } from '@/lib/media/draftMedia';
import {
  parseAperture,
  parseCaptureTime,
  parseFocalLength,
  parseIso,
  parseShutter,
} from '@/lib/works/cameraParameters';

export const MAX_WORK_IMAGE_COUNT = 12;
export const MAX_WORK_TEXT_LENGTH = 2000;
const MAX_EQUIPMENT_NAME_LENGTH = 100;

export const PARAMETER_EXAMPLES = {
  camera: 'Fujifilm X-T5',
  lens: 'XF 23mm F1.4',
  focalMm: '35',
  aperture: 'f/2.8',
  shutter: '1/250',
  iso: '200',
  capturedAt: '2026-06-21 20:45',
};

/** Optional text that `parseText` converts. Blank text gives null. */
function createParsedSchema<Value>(parseText: (text: string) => Value | null, example: string) {
  return z
    .string()
    .trim()
    .refine((text) => text === '' || parseText(text) !== null, {
      error: () => i18n.t('works.form.invalidValue', { example }),
    })
    .transform(parseText);
}

const equipmentNameSchema = createTextSchema(MAX_EQUIPMENT_NAME_LENGTH).transform(
  (text) => text || null,
);

/** An edit cannot change the media, so its `media` stays empty. */
export const workEditSchema = z.object({
  media: z.array(draftMediaSchema),
  spot: z.custom<Schemas['LinkedSpot']>().nullable(),
  caption: createTextSchema(MAX_WORK_TEXT_LENGTH),
  camera: equipmentNameSchema,
  lens: equipmentNameSchema,
  focalMm: createParsedSchema(parseFocalLength, PARAMETER_EXAMPLES.focalMm),
  aperture: createParsedSchema(parseAperture, PARAMETER_EXAMPLES.aperture),
  shutter: createParsedSchema(parseShutter, PARAMETER_EXAMPLES.shutter),
  iso: createParsedSchema(parseIso, PARAMETER_EXAMPLES.iso),
  capturedAt: createParsedSchema(parseCaptureTime, PARAMETER_EXAMPLES.capturedAt),
  processing: createTextSchema(MAX_WORK_TEXT_LENGTH),
});

export const workCreateSchema = workEditSchema.extend({
  media: z.array(draftMediaSchema).min(1, { error: () => i18n.t('works.form.mediaRequired') }),
});

export type WorkFormValues = z.input<typeof workEditSchema>;
export type WorkFormOutput = z.output<typeof workEditSchema>;
export type WorkFormControl = Control<WorkFormValues, unknown, WorkFormOutput>;
