import { Circle } from 'react-native-svg';

import { CANVAS_WIDTH, createRectanglePath, createStreakPath } from '@/lib/artwork/paths';
import type { ArtworkPalette } from '@/theme/artwork';

import { Glow } from './Glow';
import { GradientPath } from './GradientPath';

const CLOUDS = [
  createStreakPath(60, 72, 170, 7),
  createStreakPath(112, 78, 120, 4),
  createStreakPath(20, 83, 110, 3),
  createStreakPath(330, 54, 190, 7),
  createStreakPath(276, 60, 110, 3),
  createStreakPath(362, 98, 140, 5),
  createStreakPath(318, 103, 100, 2.5),
  createStreakPath(170, 32, 150, 4),
  createStreakPath(70, 116, 130, 3),
].join('');

type SkyProps = {
  palette: ArtworkPalette;
  horizonY: number;
  sunX: number;
  sunY: number;
  sunRadius: number;
};

export function Sky({ palette, horizonY, sunX, sunY, sunRadius }: SkyProps) {
  const { sky, light } = palette;
  const horizon = sky[2];
  return (
    <>
      <GradientPath d={createRectanglePath(0, 0, CANVAS_WIDTH, horizonY + 1)} colors={sky} />
      <GradientPath d={CLOUDS} colors={[horizon, light]} opacities={[0.14, 0.45]} />
      <Glow
        x={sunX}
        y={sunY}
        radiusX={sunRadius + 120}
        radiusY={sunRadius + 75}
        color={light}
        opacity={0.75}
      />
      <Circle cx={sunX} cy={sunY} r={sunRadius} fill={light} />
    </>
  );
}
