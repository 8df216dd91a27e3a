import { G, Path } from 'react-native-svg';

import {
  createCirclePath,
  createConiferPath,
  createForestPath,
  createGrassPath,
  createRidgePath,
} from '@/lib/artwork/paths';
import { SIGN_IN_ARTWORK_PALETTE } from '@/theme/artwork';

import { ArtworkCanvas } from './parts/ArtworkCanvas';
import { Birds } from './parts/Birds';
import { Glow } from './parts/Glow';
import { GradientPath } from './parts/GradientPath';
import { Sky } from './parts/Sky';

const FAR_RIDGE = createRidgePath(
  '0,140 50,116 110,146 170,156 240,140 310,108 360,132 400,122',
  0.3,
);
const MIDDLE_RIDGE = createRidgePath('0,158 70,152 150,182 230,176 320,156 400,166', 0.22);
const NEAR_FOREST = createForestPath(
  '0,184 45,188 90,200 135,212 180,218 250,212 330,200 400,192',
  12,
);
const LEDGE =
  createRidgePath('0,268 100,258 160,234 190,203 216,198 290,198 340,208 400,204', 0.14) +
  createGrassPath(44, { x: 194, y: 204, width: 110, height: 2 }, 12) +
  createConiferPath(346, 214, 96) +
  createConiferPath(378, 212, 130);
// The photographer's origin is on the ground between the feet.
const PHOTOGRAPHER =
  'M-6-63q6-2 10 3q5 10 6 22l-1 5 2 15 3 15v3H5l2-3-3-14-4-11-4 12 1 13v3h-9l3-3-1-15 2-17-1-3q0-8-3-14q-1-8 3-11z';
const HEAD_AND_BACKPACK =
  createCirclePath(-11, -67, 5.6) +
  createCirclePath(-9, -73.5, 1.8) +
  'M2-61q8-2 11 4l3 13q0 4-7 5z';
const ARM = 'M-6-57l-9 8l-10-9';
const CAMERA = 'M-43-69h9v1h2v-2h2l1-2h4l1 2h2v9h-10v-1.500h-2v1h-9z';
const TRIPOD = 'M-28-61v14M-28-52L-44 1M-28-52L-16 1M-28-52L-30 2';

/** Fills its parent with a golden-hour landscape and a photographer at a tripod. */
export function SignInArtwork() {
  const { sky, light } = SIGN_IN_ARTWORK_PALETTE;
  const [far, middle, near, foreground] = SIGN_IN_ARTWORK_PALETTE.terrain;
  return (
    <ArtworkCanvas>
      <Sky palette={SIGN_IN_ARTWORK_PALETTE} horizonY={165} sunX={150} sunY={136} sunRadius={21} />
      <GradientPath d={FAR_RIDGE} colors={[far, sky[2], sky[2]]} />
      <GradientPath d={MIDDLE_RIDGE} colors={[middle, far, sky[2]]} />
      <Glow x={150} y={156} radiusX={130} radiusY={60} color={light} opacity={0.4} />
      <GradientPath d={NEAR_FOREST} colors={[middle, near, foreground]} />
      <Birds x={96} y={92} color={near} />
      <G transform="translate(252 199)" fill={foreground}>
        <Path d={PHOTOGRAPHER} />
        <Path d={HEAD_AND_BACKPACK + CAMERA} />
        <Path
          d={ARM}
          fill="none"
          stroke={foreground}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Path d={TRIPOD} stroke={foreground} strokeWidth={1.7} />
      </G>
      <Path d={LEDGE} fill={foreground} />
    </ArtworkCanvas>
  );
}
