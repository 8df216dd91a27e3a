import { G, Path } from 'react-native-svg';

import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createCirclePath,
  createRectanglePath,
  createRidgePath,
  createStreakPath,
  scatterPath,
} from '@/lib/artwork/paths';

import { Glow } from '../parts/Glow';
import { GradientPath } from '../parts/GradientPath';
import type { SceneProps } from '../sceneProps';

const COAST_POINTS = '0,62 50,72 110,98 170,104 230,88 290,92 345,126 400,150';
const SEA = createRectanglePath(0, 60, CANVAS_WIDTH, CANVAS_HEIGHT - 60);
const BEACH = createRidgePath(COAST_POINTS, 0.08, 0);
const SURF = createRidgePath(COAST_POINTS, 0.55, 0);
const OUTER_SURF = createRidgePath(COAST_POINTS, 0.3, 0);
const REEFS = scatterPath(60, { x: 0, y: -1, width: 130, height: 2 }, (x, spread, size) =>
  createCirclePath(20 + x, 152 + x * 0.2 + spread * 18 * Math.sin(x / 42), 1.5 + size * 5),
);
const SWELL = scatterPath(60, { x: 0, y: 130, width: CANVAS_WIDTH, height: 170 }, (x, y, size) =>
  createStreakPath(x, y, 10 + size * 22, 1.4),
);
const FOREST_FLOOR = createRidgePath('0,34 110,62 170,64 240,50 310,62 400,112', 0.2, 0);
const BOAT = 'M0-4.5h12q8 1 12 4.5q-4 3.5-12 4.5H0z';
const BOAT_CABIN = 'M6-2.5h7l2 2.5-2 2.5H6z';
const WAKE = 'M14-4Q-30-10-86-24Q-36-6 0-2L-70 0 0 2Q-36 6-86 24Q-30 10 14 4z';

/** Returns tree crowns that fill the area inland of the beach. */
function createCanopyPath(count: number, maxRadius: number): string {
  return scatterPath(count, { x: 0, y: 0, width: CANVAS_WIDTH, height: 60 }, (x, y, size) => {
    const edgeY =
      36 +
      Math.min(x, 120) * 0.24 -
      Math.max(0, 50 - Math.abs(x - 245)) * 0.25 +
      Math.max(0, x - 305) * 0.52;
    return createCirclePath(x, edgeY * Math.sqrt(y / 60), maxRadius * (0.5 + size / 2));
  });
}

const LOWER_CANOPY = createCanopyPath(170, 10);
const UPPER_CANOPY = createCanopyPath(150, 5);

/** A forested coast and a boat, seen from straight above. */
export function AerialScene({ palette, sunOffset }: SceneProps) {
  const { light } = palette;
  const [deepWater, openWater, shallowWater] = palette.sky;
  const [sand, foliage, shadedFoliage, forestFloor] = palette.terrain;
  return (
    <>
      <GradientPath d={SEA} colors={[shallowWater, openWater, deepWater, deepWater]} />
      <Glow x={250} y={120} radiusX={220} radiusY={90} color={shallowWater} opacity={0.7} />
      <Path d={SWELL} fill={shallowWater} fillOpacity={0.14} />
      <Path d={REEFS} fill={deepWater} fillOpacity={0.22} />
      <Path
        d={OUTER_SURF}
        transform="translate(0 26)"
        fill={shallowWater}
        fillOpacity={0.3}
        stroke={light}
        strokeOpacity={0.4}
        strokeWidth={0.8}
      />
      <Path
        d={SURF}
        transform="translate(0 13)"
        fill={light}
        fillOpacity={0.35}
        stroke={light}
        strokeOpacity={0.8}
        strokeWidth={1.4}
        strokeLinejoin="round"
      />
      <Path d={OUTER_SURF} transform="translate(0 5)" fill={light} fillOpacity={0.9} />
      <Path d={BEACH} fill={sand} />
      <Path d={FOREST_FLOOR} fill={forestFloor} />
      <Path d={LOWER_CANOPY} transform="translate(3 4)" fill={forestFloor} fillOpacity={0.3} />
      <Path d={LOWER_CANOPY} fill={shadedFoliage} />
      <Path d={UPPER_CANOPY} transform="translate(1.5 2)" fill={forestFloor} fillOpacity={0.6} />
      <GradientPath d={UPPER_CANOPY} colors={[shadedFoliage, foliage, foliage]} />
      <G transform={`translate(${250 + sunOffset} 166) rotate(-16)`}>
        <Path d={WAKE} fill={light} fillOpacity={0.45} />
        <Path d={BOAT} transform="translate(2 6)" fill={deepWater} fillOpacity={0.35} />
        <Path d={BOAT} fill={light} />
        <Path d={BOAT_CABIN} fill={openWater} />
      </G>
    </>
  );
}
