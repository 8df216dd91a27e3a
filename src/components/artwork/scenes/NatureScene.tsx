import { Path } from 'react-native-svg';

import { createConiferPath, createForestPath, createRidgePath } from '@/lib/artwork/paths';

import { Glow } from '../parts/Glow';
import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import { Water } from '../parts/Water';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 190;
const FAR_RIDGE = createRidgePath(
  '0,128 40,110 100,140 250,150 310,132 362,112 400,128',
  0.35,
  HORIZON_Y,
);
const MOUNTAIN =
  'M20 190l38-38 14-6 24-30 9-3 9-12 13 13 9 3 14-20 7-3 12-22 9-12 8 10 7 3 12 24 9 5 14 22 10-4 8-8 14 19 12 6 20 23 18 8 30 22z';
const LIT_FACES =
  'M178 58l8 10 7 3 12 24 9 5 14 22 6 20-13-14-3 12-11-20-6 4-7-19-4 22-8 9 3-27-8-13 4-18z' +
  'M114 101l13 13 9 3 7 20-12-9-2 13-9-18-5 5 2-15zM246 110l14 19 12 6 20 23-19-10-3 8-12-17-7 6 1-18z';
const SHADED_SNOW = 'M178 58l3 20-4 18-6-8-5 17-4-8-13 12 1-12 7-3 12-22z';
const SHORE_FOREST =
  createForestPath('0,158 40,168 85,180 130,188 175,190', 15, HORIZON_Y) +
  createForestPath('255,190 300,186 350,176 400,164', 15, HORIZON_Y);
const FOREGROUND =
  createRidgePath('0,236 60,246 130,272 230,284 320,260 400,232', 0.2) +
  createConiferPath(14, 252, 158) +
  createConiferPath(46, 256, 110) +
  createConiferPath(72, 264, 62) +
  createConiferPath(352, 262, 92) +
  createConiferPath(384, 252, 136);

/** A snowy peak reflected in a forest lake. */
export function NatureScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 292 + sunOffset / 2;
  return (
    <>
      <Sky palette={palette} horizonY={HORIZON_Y} sunX={sunX} sunY={104} sunRadius={13} />
      <GradientPath d={FAR_RIDGE} colors={[far, sky[2]]} />
      <GradientPath d={MOUNTAIN} colors={[near, middle, far]} />
      <GradientPath d={LIT_FACES} colors={[light, sky[2], far]} opacities={[1, 0.85, 0.3]} />
      <Path d={SHADED_SNOW} fill={far} />
      <Glow x={210} y={184} radiusX={220} radiusY={26} color={light} opacity={0.7} />
      <Path d={SHORE_FOREST} fill={near} />
      <Water palette={palette} horizonY={HORIZON_Y} sunX={sunX}>
        <Path d={MOUNTAIN} fill={middle} fillOpacity={0.7} />
        <Path d={LIT_FACES} fill={light} fillOpacity={0.5} />
        <Path d={SHORE_FOREST} fill={near} fillOpacity={0.8} />
      </Water>
      <Path d={FOREGROUND} fill={foreground} />
    </>
  );
}
