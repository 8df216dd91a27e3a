import type { ArtworkPalette } from '@/theme/artwork';

export type SceneProps = {
  palette: ArtworkPalette;
  /** Horizontal displacement of the scene's light source, in canvas units. */
  sunOffset: number;
};
