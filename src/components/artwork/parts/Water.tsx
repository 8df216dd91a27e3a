import type { PropsWithChildren } from 'react';
import { G, Path } from 'react-native-svg';

import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createRectanglePath,
  createStreakPath,
  scatterPath,
} from '@/lib/artwork/paths';
import type { ArtworkPalette } from '@/theme/artwork';

import { GradientPath } from './GradientPath';

const RIPPLES = scatterPath(46, { x: 0, y: 3, width: CANVAS_WIDTH, height: 80 }, (x, y, size) =>
  createStreakPath(x, y, 14 + size * 30 + y / 2, 0.6 + y / 90),
);
const SUN_GLINTS = scatterPath(22, { x: -1, y: 1, width: 2, height: 26 }, (x, y, size) =>
  createStreakPath(x * (6 + y / 2), y, 8 + size * 24, 1),
);

type WaterProps = PropsWithChildren<{ palette: ArtworkPalette; horizonY: number; sunX: number }>;

/** Fills the canvas below `horizonY`, and draws `children` upside down as the reflection. */
export function Water({ palette, horizonY, sunX, children }: WaterProps) {
  const [, skyMiddle, horizon] = palette.sky;
  const [, middle, near, foreground] = palette.terrain;
  const surface = createRectanglePath(0, horizonY, CANVAS_WIDTH, CANVAS_HEIGHT - horizonY);
  return (
    <>
      <GradientPath d={surface} colors={[horizon, skyMiddle, middle, near]} />
      <G transform={`matrix(1 0 0 -1 0 ${2 * horizonY})`}>{children}</G>
      <Path d={RIPPLES} transform={`translate(0 ${horizonY})`} fill={horizon} fillOpacity={0.25} />
      <Path
        d={SUN_GLINTS}
        transform={`translate(${sunX} ${horizonY})`}
        fill={palette.light}
        fillOpacity={0.7}
      />
      <GradientPath
        d={surface}
        colors={[middle, near, near, foreground]}
        opacities={[0.1, 0.7, 0.85, 1]}
      />
    </>
  );
}
