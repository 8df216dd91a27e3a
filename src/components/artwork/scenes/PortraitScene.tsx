import { G, Path } from 'react-native-svg';

import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  createCirclePath,
  createGrassPath,
  createRectanglePath,
  createRidgePath,
  repeatPath,
  scatterPath,
} from '@/lib/artwork/paths';

import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 184;
const FAR_HILLS = createRidgePath(
  '0,156 70,144 160,170 250,168 340,146 400,154',
  0.1,
  HORIZON_Y + 1,
);
const TREE_LINE = scatterPath(70, { x: 0, y: 181, width: CANVAS_WIDTH, height: 4 }, (x, y, size) =>
  createCirclePath(x, y, 1.5 + (size * Math.abs(x - 200)) / 24),
);
const FLOWER_ROWS = repeatPath(15, (index) => {
  const offset = index - 7;
  return `M${200 + offset * 15} ${HORIZON_Y}h4L${222 + offset * 110} 300h-40z`;
});
// The figure's origin is the base of its neck.
const HAT = 'M-25-13q8-8 16-10q0-10 9-11t11 8q9-1 17 3q-10 6-26 8t-27 2z';
const HEAD_AND_HAIR =
  'M-7-20H9l1 6 2 3.5-2 1v3q-1 3-6 2.5l1 7H-5q-8 12-20 9q-7-1-11 3q2-8 10-9q-6-1-9 1q5-6 13-6q11-3 15-21z';
const DRESS =
  'M-4-1H5q8 2 8 9q3 8-1 14l-3 11q11 14 13 36t6 42q-14 6-30 2t-32-2q-14 0-26-8q22-8 33-30t19-40q1-8-3-17q-4-14 7-17z';
const RAISED_ARM = 'M7 2l17 1-4-22 3-3 2 3 5 24q0 4-4 4l-17 2z';
const LOWERED_ARM = 'M-4-1l1 12-10 15-9 17-4 5-3-2 3-5 7-18 6-17q2-6 9-7z';
const FIGURE_PARTS = [HAT, HEAD_AND_HAIR, DRESS, RAISED_ARM, LOWERED_ARM];
const BOKEH = scatterPath(20, { x: 20, y: 90, width: 360, height: 110 }, (x, y, size) =>
  createCirclePath(x, y, 1.5 + size ** 2 * 9),
);
const GRASS = createGrassPath(260, { x: 0, y: 222, width: CANVAS_WIDTH, height: 22 }, 38);

/** A backlit figure with a sun hat in a flower field. */
export function PortraitScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const field = createRectanglePath(0, HORIZON_Y, CANVAS_WIDTH, CANVAS_HEIGHT - HORIZON_Y);
  return (
    <>
      <Sky
        palette={palette}
        horizonY={HORIZON_Y}
        sunX={214 + sunOffset}
        sunY={134}
        sunRadius={38}
      />
      <GradientPath d={FAR_HILLS} colors={[far, sky[1]]} />
      <Path d={TREE_LINE} fill={middle} />
      <GradientPath d={field} colors={[far, middle, near]} />
      <GradientPath d={FLOWER_ROWS} colors={[middle, near, foreground]} />
      <Path d={BOKEH} fill={light} fillOpacity={0.2} />
      <G transform="translate(204 108)" fill={near}>
        {FIGURE_PARTS.map((part) => (
          <Path key={part} d={part} />
        ))}
      </G>
      <Path d={GRASS} fill={near} />
      <GradientPath d={field} colors={[near, foreground, foreground]} opacities={[0, 0.7, 1]} />
    </>
  );
}
