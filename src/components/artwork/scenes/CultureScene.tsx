import { Path } from 'react-native-svg';

import {
  createCirclePath,
  createForestPath,
  createRectanglePath,
  createRidgePath,
  repeatPath,
  scatterPath,
} from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import { Water } from '../parts/Water';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 192;
const FAR_RIDGE = createRidgePath(
  '0,132 56,116 130,158 210,172 280,150 350,118 400,130',
  0.18,
  HORIZON_Y,
);
const TEMPLE_HILL = createForestPath('240,192 280,182 315,168 355,160 400,150', 11, HORIZON_Y);
const PAGODA =
  'M318 172V106h5.3V82h1.4v24h5.3v66z' +
  repeatPath(5, (index) => {
    const halfWidth = 13 + index * 2;
    return `M${324 - halfWidth} ${107 + index * 12}q${halfWidth - 4} 0 ${halfWidth}-8q4 8 ${halfWidth} 8l-4 3h${8 - 2 * halfWidth}z`;
  });
const TORII =
  'M106 80q74 13 148 0l-5 11-5 1-2 6q-62 6-124 0l-2-6-5-1z' +
  'M120 116h120v8H120zM175 100h10v18h-10zM143 98h10l-2 108h-14zM207 98h10l6 108h-14z' +
  'M120 206v-38h-3l6-5l6 5h-3v38zM234 206v-38h-3l6-5l6 5h-3v38zM116 176h44v4h-44zM200 176h44v4h-44z';
const LANTERNS = scatterPath(14, { x: 20, y: 197, width: 360, height: 20 }, (x, y) => {
  const size = 2 + Math.round((y - 195) / 6);
  return createRectanglePath(x, y - size, size, size * 1.25);
});
const BRANCH = 'M0 44q34 4 56 18t44 10M30 50q22-8 48-4M48 58q4 14 20 26M0 70q18 4 28 20';
const BLOSSOMS = scatterPath(120, { x: 0, y: -1, width: 100, height: 2 }, (x, spread, size) =>
  createCirclePath(x, 58 + x * 0.1 + spread * (30 - x * 0.2), 0.8 + size * 1.8),
);

/** A torii in the sea, with a pagoda and floating lanterns. */
export function CultureScene({ palette, sunOffset }: SceneProps) {
  const { sky } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 180 + sunOffset / 3;
  return (
    <>
      <Sky palette={palette} horizonY={HORIZON_Y} sunX={sunX} sunY={150} sunRadius={21} />
      <GradientPath d={FAR_RIDGE} colors={[far, sky[1], sky[2]]} />
      <GradientPath d={TEMPLE_HILL + PAGODA} colors={[near, middle, middle]} />
      <Water palette={palette} horizonY={HORIZON_Y} sunX={sunX}>
        <Path d={TEMPLE_HILL + PAGODA} fill={middle} fillOpacity={0.6} />
        <Path d={TORII} transform="translate(0 -28)" fill={near} fillOpacity={0.7} />
      </Water>
      <GradientPath d={TORII} colors={[foreground, near, near]} />
      <Path
        d={LANTERNS}
        fill={ARTWORK_LAMP_COLOR}
        stroke={ARTWORK_LAMP_COLOR}
        strokeOpacity={0.2}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path d={BRANCH} fill="none" stroke={foreground} strokeWidth={1.6} strokeLinecap="round" />
      <Path d={BLOSSOMS} fill={near} />
    </>
  );
}
