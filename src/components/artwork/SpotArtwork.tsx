import { type ComponentType, memo } from 'react';
import { G } from 'react-native-svg';

import type { Schemas } from '@/api/types';
import { CANVAS_WIDTH } from '@/lib/artwork/paths';
import { selectArtworkVariant } from '@/lib/artwork/variant';
import { SPOT_ARTWORK_PALETTES } from '@/theme/artwork';

import { ArtworkCanvas } from './parts/ArtworkCanvas';
import type { SceneProps } from './sceneProps';
import { AerialScene } from './scenes/AerialScene';
import { ArchitectureScene } from './scenes/ArchitectureScene';
import { CultureScene } from './scenes/CultureScene';
import { NatureScene } from './scenes/NatureScene';
import { NightscapeScene } from './scenes/NightscapeScene';
import { OtherScene } from './scenes/OtherScene';
import { PortraitScene } from './scenes/PortraitScene';
import { RailwayScene } from './scenes/RailwayScene';
import { TransportScene } from './scenes/TransportScene';
import { UrbanScene } from './scenes/UrbanScene';
import { WildlifeScene } from './scenes/WildlifeScene';

const SCENES: Record<Schemas['SpotType'], ComponentType<SceneProps>> = {
  railway: RailwayScene,
  urban: UrbanScene,
  nature: NatureScene,
  architecture: ArchitectureScene,
  culture: CultureScene,
  nightscape: NightscapeScene,
  portrait: PortraitScene,
  wildlife: WildlifeScene,
  transport: TransportScene,
  aerial: AerialScene,
  other: OtherScene,
};

type SpotArtworkProps = {
  type: Schemas['SpotType'];
  /** Selects the palette, sun position and mirroring. Usually the spot's id. */
  variantKey: string;
};

/** Fills its parent with the scene that stands in for a spot's missing photo. */
export const SpotArtwork = memo(function SpotArtwork({ type, variantKey }: SpotArtworkProps) {
  const Scene = SCENES[type];
  const palettes = SPOT_ARTWORK_PALETTES[type];
  const { paletteIndex, isMirrored, sunOffset } = selectArtworkVariant(variantKey, palettes.length);
  return (
    <ArtworkCanvas>
      <G transform={`matrix(${isMirrored ? -1 : 1} 0 0 1 ${isMirrored ? CANVAS_WIDTH : 0} 0)`}>
        <Scene palette={palettes[paletteIndex] ?? palettes[0]} sunOffset={sunOffset} />
      </G>
    </ArtworkCanvas>
  );
});
