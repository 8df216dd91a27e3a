import { createRandom } from './random';

const MAX_SUN_OFFSET = 45;

type ArtworkVariant = { paletteIndex: number; isMirrored: boolean; sunOffset: number };

/** Derives a stable variant from `variantKey`, so that a spot looks the same on every screen. */
export function selectArtworkVariant(variantKey: string, paletteCount: number): ArtworkVariant {
  const random = createRandom(variantKey);
  return {
    paletteIndex: Math.floor(random() * paletteCount),
    isMirrored: random() < 0.5,
    sunOffset: Math.round((random() * 2 - 1) * MAX_SUN_OFFSET),
  };
}
