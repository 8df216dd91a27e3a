import { Path } from 'react-native-svg';

import {
  CANVAS_WIDTH,
  createCirclePath,
  createRectanglePath,
  repeatPath,
  scatterPath,
} from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import { Water } from '../parts/Water';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 196;
const FAR_BUILDINGS = scatterPath(52, { x: -10, y: 128, width: 410, height: 50 }, (x, y, size) =>
  createRectanglePath(x, y, 7 + Math.round(size * 9), HORIZON_Y - y),
);
const MIDDLE_BUILDINGS =
  scatterPath(34, { x: -10, y: 146, width: 410, height: 40 }, (x, y, size) =>
    createRectanglePath(x, y, 11 + Math.round(size * 12), HORIZON_Y - y),
  ) +
  'M118 196V108l20-12V196zM222 196V104h4v-7h12v7h4V196zM168 196V120h18V196z' +
  'M306 196l2-84q-9-5-5-12h6l1.5-36l1.5 36h6q4 7-5 12l2 84z';
const TOWERS = [
  { x: 22, y: 160, width: 26 },
  { x: 62, y: 146, width: 22 },
  { x: 92, y: 128, width: 22 },
  { x: 140, y: 114, width: 26 },
  { x: 188, y: 94, width: 26 },
  { x: 218, y: 142, width: 22 },
  { x: 248, y: 120, width: 22 },
  { x: 278, y: 156, width: 26 },
  { x: 330, y: 148, width: 22 },
  { x: 362, y: 166, width: 30 },
];
const TOWER_ROOFS =
  'M191 95V82h4v-8h3l2-10l1-20l1 20l2 10h3v8h4v13zM248 121l22-14v14zM144 115v-5h18v5zM92 129l11-14l11 14z';
const SKYLINE =
  TOWERS.map(({ x, y, width }) => createRectanglePath(x, y, width, HORIZON_Y - y)).join('') +
  TOWER_ROOFS +
  createRectanglePath(0, 189, CANVAS_WIDTH, 7);
const WINDOWS = TOWERS.map(({ x, y, width }) => {
  const grid = { x: 0, y: 0, width: (width - 6) / 4, height: Math.floor((186 - y) / 5) };
  return scatterPath(Math.round(grid.width * grid.height * 0.55), grid, (column, row) =>
    createRectanglePath(x + 2.5 + Math.floor(column) * 4, y + 4 + Math.floor(row) * 5, 2.2, 2.2),
  );
}).join('');
const STREET_LAMPS = repeatPath(40, (index) => createCirclePath(4 + index * 10, 192, 0.8));
const LIGHT_REFLECTIONS = scatterPath(36, { x: 20, y: 197, width: 370, height: 2 }, (x, y, size) =>
  createRectanglePath(x, y, 1.6, 14 + Math.round(size * 36)),
);

/** A waterfront skyline at blue hour. */
export function UrbanScene({ palette, sunOffset }: SceneProps) {
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 290 + sunOffset;
  return (
    <>
      <Sky palette={palette} horizonY={HORIZON_Y} sunX={sunX} sunY={124} sunRadius={14} />
      <GradientPath d={FAR_BUILDINGS} colors={[far, far]} opacities={[0.75, 0.3]} />
      <GradientPath d={MIDDLE_BUILDINGS} colors={[middle, middle, far]} />
      <GradientPath d={SKYLINE} colors={[near, near, foreground]} />
      <Path d={WINDOWS + STREET_LAMPS} fill={ARTWORK_LAMP_COLOR} fillOpacity={0.9} />
      <Water palette={palette} horizonY={HORIZON_Y} sunX={sunX}>
        <Path d={MIDDLE_BUILDINGS + SKYLINE} fill={near} fillOpacity={0.75} />
      </Water>
      <GradientPath
        d={LIGHT_REFLECTIONS}
        colors={[ARTWORK_LAMP_COLOR, ARTWORK_LAMP_COLOR]}
        opacities={[0.45, 0]}
      />
    </>
  );
}
