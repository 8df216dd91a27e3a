import { z } from 'zod';

import type { Schemas } from '@/api/types';
import { i18n } from '@/i18n/i18n';
import { createTextSchema } from '@/i18n/validation';
import type { Position } from '@/lib/geo/bounds';

export const SPOT_TEXT_LIMITS = {
  name: 80,
  region: 100,
  description: 3000,
  transport: 2000,
  gearAdvice: 2000,
  bestTime: 200,
  tips: 2000,
  notes: 2000,
};
const MIN_NAME_LENGTH = 2;

/** Null while the form is open, and required to publish. */
function requireChoice<Value extends string | object>(choice: 'type' | 'position' | 'countryCode') {
  return z.custom<Value | null>().refine((value): value is Value => value !== null, {
    error: () => i18n.t(`editing.required.${choice}`),
  });
}

export const spotFormSchema = z.object({
  name: createTextSchema(SPOT_TEXT_LIMITS.name, MIN_NAME_LENGTH),
  type: requireChoice<Schemas['SpotType']>('type'),
  position: requireChoice<Position>('position'),
  countryCode: requireChoice<string>('countryCode'),
  region: createTextSchema(SPOT_TEXT_LIMITS.region),
  sourceLang: z.string(),
  shootingDirection: z.number().nullable(),
  description: createTextSchema(SPOT_TEXT_LIMITS.description),
  transport: createTextSchema(SPOT_TEXT_LIMITS.transport),
  gearAdvice: createTextSchema(SPOT_TEXT_LIMITS.gearAdvice),
  bestTime: createTextSchema(SPOT_TEXT_LIMITS.bestTime),
  tips: createTextSchema(SPOT_TEXT_LIMITS.tips),
  notes: createTextSchema(SPOT_TEXT_LIMITS.notes),
  /** The spot as it was when the edit began. It is part of the draft, which can outlive that revision. */
  baseSpot: z.custom<Schemas['SpotDetail'] | null>(),
});

export type SpotFormValues = z.input<typeof spotFormSchema>;
export type SpotFormOutput = z.output<typeof spotFormSchema>;

export function createFormValues(
  spot: Schemas['SpotDetail'] | null,
  language: string,
): SpotFormValues {
  return {
    name: spot?.name ?? '',
    type: spot?.type ?? null,
    position: spot && { lat: spot.lat, lng: spot.lng },
    countryCode: spot?.countryCode ?? null,
    region: spot?.region ?? '',
    sourceLang: spot?.sourceLang ?? language,
    shootingDirection: spot?.shootingDirection ?? null,
    description: spot?.description ?? '',
    transport: spot?.transport ?? '',
    gearAdvice: spot?.gearAdvice ?? '',
    bestTime: spot?.bestTime ?? '',
    tips: spot?.tips ?? '',
    notes: spot?.notes ?? '',
    baseSpot: spot,
  };
}
