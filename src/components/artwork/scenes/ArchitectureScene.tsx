import { Path } from 'react-native-svg';

import {
  CANVAS_WIDTH,
  createArchPath,
  createRectanglePath,
  repeatPath,
  scatterPath,
} from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { Birds } from '../parts/Birds';
import { Glow } from '../parts/Glow';
import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import { Water } from '../parts/Water';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 198;
const TOWN = scatterPath(
  40,
  { x: -10, y: 166, width: 410, height: 20 },
  (x, y) => `M${x} ${HORIZON_Y}V${y}l9-5l9 5V${HORIZON_Y}z`,
);
const DOME =
  'M168 150v-32h-2v-4h4c0-20 11-32 25-36v-9h-1l5-6l1-13l1 13l5 6h-1v9c14 4 25 16 25 36h4v4h-2v32z';
const DOME_RIBS =
  'M197 79q-17 10-17 35M199 79q-6 12-6 35M201 79q6 12 6 35M203 79q17 10 17 35M168 117h64';
const BELL_TOWERS = repeatPath(
  2,
  (index) =>
    `M${112 + index * 152} 198v-62h-2v-3h5v-19h-1v-2h3q0-10 6-13l1-10l1 10q6 3 6 13h3v2h-1v19h5v3h-2v62z`,
);
const NAVE = 'M62 198v-28h-2v-3h66v-15h38l36-15l36 15h38v15h66v3h-2v28z';
const BASILICA = DOME + BELL_TOWERS + NAVE;
const CORNICES = 'M166 155h68l-34-14zM112 152h24M264 152h24M136 158h28M236 158h28';
const OPENINGS =
  repeatPath(7, (index) => createArchPath(173.5 + index * 8, 121, 4.5, 13)) +
  repeatPath(5, (index) => createArchPath(169 + index * 13.5, 161, 8, 31)) +
  repeatPath(2, (index) => createArchPath(120.5 + index * 152, 117, 7, 14)) +
  repeatPath(8, (index) => createArchPath(68 + index * 12, 176, 6, 16)) +
  repeatPath(8, (index) => createArchPath(242 + index * 12, 176, 6, 16));
const CYPRESSES =
  [
    { x: 14, height: 84 },
    { x: 34, height: 62 },
    { x: 50, height: 42 },
    { x: 352, height: 46 },
    { x: 368, height: 70 },
    { x: 388, height: 58 },
  ]
    .map(
      ({ x, height }) =>
        `M${x - 5} 198q-6 ${-height / 2} 5 ${-height}q11 ${height / 2} 5 ${height}z`,
    )
    .join('') + createRectanglePath(0, 195, CANVAS_WIDTH, 3);

/** A domed basilica behind a reflecting pool. */
export function ArchitectureScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 270 + sunOffset;
  return (
    <>
      <Sky palette={palette} horizonY={HORIZON_Y} sunX={sunX} sunY={112} sunRadius={22} />
      <GradientPath d={TOWN} colors={[far, middle]} opacities={[0.7, 0.7]} />
      <GradientPath d={BASILICA} colors={[middle, near, near]} />
      <Path
        d={DOME_RIBS + CORNICES}
        fill="none"
        stroke={far}
        strokeOpacity={0.55}
        strokeWidth={0.8}
      />
      <GradientPath d={OPENINGS} colors={[sky[2], ARTWORK_LAMP_COLOR]} opacities={[0.75, 0.95]} />
      <Glow x={200} y={190} radiusX={120} radiusY={44} color={ARTWORK_LAMP_COLOR} opacity={0.3} />
      <Path d={CYPRESSES} fill={foreground} />
      <Birds x={70} y={96} color={near} />
      <Water palette={palette} horizonY={HORIZON_Y} sunX={sunX}>
        <Path d={BASILICA + CYPRESSES} fill={near} fillOpacity={0.8} />
        <Path d={OPENINGS} fill={light} fillOpacity={0.3} />
      </Water>
    </>
  );
}
