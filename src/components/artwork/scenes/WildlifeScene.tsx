import { G, Path } from 'react-native-svg';

import {
  CANVAS_WIDTH,
  createConiferPath,
  createForestPath,
  createGrassPath,
  createRectanglePath,
} from '@/lib/artwork/paths';

import { Birds } from '../parts/Birds';
import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import type { SceneProps } from '../sceneProps';

const FAR_FOREST = createForestPath(
  '0,132 50,144 110,164 170,178 230,178 290,162 350,142 400,130',
  26,
);
const MIDDLE_FOREST =
  createForestPath('0,172 55,188 110,206', 48) + createForestPath('296,206 345,190 400,170', 48);
const MEADOW =
  'M0 214Q110 208 190 201T400 212V300H0z' +
  createGrassPath(170, { x: 0, y: 212, width: CANVAS_WIDTH, height: 3 }, 17);
// The stag's origin is on the ground below its belly.
const STAG =
  'M-36-56q8-7 24-4q14 2 24-3q7-6 9-19l-8-7q7-1 11 3q5-2 9 1l12 7q1 4-3 5l-9 1q2 14-4 25q-2 7-6 10' +
  'l-2 18 0 16 2 4h-5l-1-19-2-15-3 1-3 15-1 15 1 3h-4v-19l1-15q-12 3-24-3l-3 10-3 7 3 17 2 3h-5l-5-20 1-9' +
  '-7 9-1 17 1 3h-4l-1-23q4-7 3-14q-3-7-1-14l-4 5q-2-7 7-10z';
const ANTLERS =
  'M25-86q-14-8-17-20q-2-8 1-17M20-89q1-6-1-11M12-98q-7-1-11-7M8-108q5-4 7-11M8-112q-5-3-7-9' +
  'M28-86q10-10 11-21q0-8-4-16M31-90q6 0 10-5M37-100q6-2 9-8M39-108q-6-3-8-9M38-114q4-3 6-8';
const LIGHT_RAYS = 'M0 0L-150 130h40zM0 0L-70 130h30zM0 0L10 130h22zM0 0L80 130h44z';
const FOREGROUND =
  createConiferPath(8, 250, 220) +
  createConiferPath(52, 240, 128) +
  createConiferPath(388, 250, 196) +
  createGrassPath(120, { x: 0, y: 250, width: CANVAS_WIDTH, height: 4 }, 30) +
  createRectanglePath(0, 240, CANVAS_WIDTH, 60);

/** A stag in a misty forest clearing. */
export function WildlifeScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 170 + sunOffset;
  return (
    <>
      <Sky palette={palette} horizonY={185} sunX={sunX} sunY={100} sunRadius={20} />
      <GradientPath d={FAR_FOREST} colors={[far, sky[2], sky[2]]} />
      <GradientPath d={MIDDLE_FOREST} colors={[middle, far, far]} />
      <G transform={`translate(${sunX} 100)`}>
        <GradientPath d={LIGHT_RAYS} colors={[light, light]} opacities={[0.3, 0]} />
      </G>
      <GradientPath d={MEADOW} colors={[near, foreground, foreground]} />
      <G transform="translate(198 203)">
        <Path d={STAG} fill={near} />
        <Path d={ANTLERS} fill="none" stroke={near} strokeWidth={2} strokeLinecap="round" />
      </G>
      <Birds x={276} y={92} color={middle} />
      <Path d={FOREGROUND} fill={foreground} />
    </>
  );
}
