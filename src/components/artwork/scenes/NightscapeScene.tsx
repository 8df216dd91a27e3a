import { G, Path } from 'react-native-svg';

import {
  CANVAS_WIDTH,
  createCirclePath,
  createConiferPath,
  createForestPath,
  createRectanglePath,
  createRidgePath,
  scatterPath,
} from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { Glow } from '../parts/Glow';
import { GradientPath } from '../parts/GradientPath';
import type { SceneProps } from '../sceneProps';

const FIELD_STARS = scatterPath(
  130,
  { x: 0, y: 0, width: CANVAS_WIDTH, height: 180 },
  (x, y, size) => createCirclePath(x, y, 0.3 + size ** 5 * 0.9),
);
const GALAXY_STARS = scatterPath(
  280,
  { x: -190, y: -1, width: 380, height: 2 },
  (x, spread, size) => createCirclePath(x, spread * (8 + size * 42), 0.6 - size * 0.3),
);
const DUST_CLOUDS = [
  { x: -66, y: 5, radiusX: 44, radiusY: 11 },
  { x: -22, y: -5, radiusX: 34, radiusY: 13 },
  { x: 22, y: 6, radiusX: 40, radiusY: 10 },
  { x: 80, y: -3, radiusX: 60, radiusY: 12 },
];
const METEOR = 'M70 62l46 25-.6 1.2z';
const FAR_RIDGE = createRidgePath(
  '0,170 50,146 96,172 160,184 226,166 286,134 330,160 400,150',
  0.35,
);
const MIDDLE_FOREST = createForestPath(
  '0,186 50,192 110,202 170,206 230,204 290,198 350,188 400,182',
  13,
);
const FOREGROUND =
  createRidgePath('0,214 100,216 230,197 300,202 400,220', 0.08) +
  createConiferPath(28, 220, 104) +
  createConiferPath(60, 222, 66) +
  createConiferPath(340, 214, 62) +
  createConiferPath(374, 224, 96);
const TENT = 'M222 200q7-21 21-22q15 1 23 22z';
const TENT_DOOR = 'M234 200q2-14 8-19q5 6 7 19z';

/** The Milky Way above a lit tent. */
export function NightscapeScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  return (
    <>
      <GradientPath d={createRectanglePath(0, 0, CANVAS_WIDTH, 200)} colors={sky} />
      <G transform={`translate(205 96) rotate(${-46 + sunOffset / 3})`}>
        <Glow x={0} y={0} radiusX={280} radiusY={90} color={sky[2]} opacity={0.85} />
        <Glow x={0} y={0} radiusX={230} radiusY={44} color={light} opacity={0.5} />
        <Glow x={-50} y={0} radiusX={84} radiusY={44} color={ARTWORK_LAMP_COLOR} opacity={0.5} />
        {DUST_CLOUDS.map((cloud) => (
          <Glow key={cloud.x} {...cloud} color={sky[1]} opacity={0.7} />
        ))}
        <Path d={GALAXY_STARS} fill={light} fillOpacity={0.8} />
      </G>
      <Path d={FIELD_STARS + METEOR} fill={light} />
      <GradientPath d={FAR_RIDGE} colors={[middle, far, far]} />
      <Path d={MIDDLE_FOREST} fill={near} />
      <Path d={FOREGROUND} fill={foreground} />
      <Glow x={244} y={194} radiusX={56} radiusY={30} color={ARTWORK_LAMP_COLOR} opacity={0.45} />
      <Path d={TENT} fill={ARTWORK_LAMP_COLOR} />
      <Path d={TENT_DOOR} fill={light} />
    </>
  );
}
