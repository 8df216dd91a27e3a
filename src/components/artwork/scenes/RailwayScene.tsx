import { Path } from 'react-native-svg';

import {
  CANVAS_WIDTH,
  createCirclePath,
  createForestPath,
  createRectanglePath,
  createRidgePath,
  repeatPath,
  scatterPath,
} from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { Glow } from '../parts/Glow';
import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import type { SceneProps } from '../sceneProps';

const FAR_RIDGE = createRidgePath(
  '0,112 48,84 104,126 160,140 230,150 300,122 352,92 400,116',
  0.3,
);
const MIDDLE_RIDGE = createRidgePath('0,160 70,176 150,204 230,198 320,172 400,158', 0.2);
const VALLEY_FOREST = createForestPath(
  '0,200 50,214 110,232 170,240 230,238 290,226 350,208 400,198',
  13,
);
const FOREGROUND = createForestPath(
  '0,150 36,196 90,250 170,282 250,280 320,246 368,196 400,156',
  30,
);
// The arches wind in the opposite direction to the wall, which makes them openings.
const VIADUCT =
  'M0 146V290H400V146z' +
  repeatPath(9, (index) => `M${index * 46 - 4} 290l2-117a18 18 0 0 1 36 0l2 117z`);
const LOCOMOTIVE =
  'M222 144v-13h13v13zM236 144v-17h-1v-2h14v2h-1v3h7v-2a2 2 0 0 1 5 0v2h9l-1-7h6l-1 7h2q3 0 3 5v5l4 4z';
const TRAIN =
  LOCOMOTIVE +
  createRectanglePath(70, 140, 170, 2) +
  repeatPath(4, (index) => `M${66 + index * 39} 143v-12q0-3 4-3h29q4 0 4 3v12z`) +
  repeatPath(21, (index) => createCirclePath(72 + index * 10, 143.5, 2.4));
const TRAIN_WINDOWS =
  createRectanglePath(239, 128.5, 5, 4.5) +
  repeatPath(20, (index) =>
    createRectanglePath(70 + index * 6.2 + Math.floor(index / 5) * 8, 132, 4, 4.5),
  );
const STEAM = scatterPath(120, { x: 0, y: -1, width: 150, height: 2 }, (distance, spread, size) =>
  createCirclePath(
    272 - distance,
    119 - Math.sqrt(distance) * 3.2 + spread * distance * 0.07,
    2.5 + Math.sqrt(distance) * (0.35 + size * 0.6),
  ),
);

/** A steam train on a stone viaduct. */
export function RailwayScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  return (
    <>
      <Sky palette={palette} horizonY={160} sunX={304 + sunOffset / 3} sunY={102} sunRadius={15} />
      <GradientPath d={FAR_RIDGE} colors={[far, sky[2], sky[2]]} />
      <GradientPath d={MIDDLE_RIDGE} colors={[far, sky[2]]} />
      <GradientPath d={VALLEY_FOREST} colors={[middle, far]} />
      <GradientPath d={STEAM} colors={[light, light]} opacities={[0.05, 0.95]} />
      <GradientPath d={VIADUCT} colors={[near, near, middle]} />
      <Path d={TRAIN} fill={foreground} />
      <Path d={TRAIN_WINDOWS} fill={ARTWORK_LAMP_COLOR} />
      <Glow x={280} y={135} radiusX={12} color={light} opacity={1} />
      <GradientPath
        d={createRectanglePath(0, 190, CANVAS_WIDTH, 110)}
        colors={[near, near, foreground]}
        opacities={[0, 0.75, 1]}
      />
      <Path d={FOREGROUND} fill={foreground} />
    </>
  );
}
