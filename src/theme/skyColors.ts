import type { getLightPhase } from '@/lib/solar/lighting';

/** The strip under the sun chart, which is the same in both themes. */
export const skyColors: Record<ReturnType<typeof getLightPhase>, string> = {
  night: '#14173A',
  twilight: '#262C66',
  blue: '#6C98F5',
  golden: '#FFB23E',
  daylight: '#F3E5C6',
};

export const moonColors = { lit: '#F1E9D2', shadow: '#262C52' };
