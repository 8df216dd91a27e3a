import { Path } from 'react-native-svg';

import {
  createCirclePath,
  createRectanglePath,
  createRidgePath,
  createStreakPath,
  repeatPath,
} from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import { Water } from '../parts/Water';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 190;
const HEADLANDS = createRidgePath(
  '0,140 50,150 130,182 220,188 300,172 360,148 400,142',
  0.18,
  HORIZON_Y,
);
const TOWERS = repeatPath(2, (index) => {
  const x = 92 + index * 200;
  return (
    `M${x - 1} 194l2-122h4v122zM${x + 11} 194V72h4l2 122z` +
    repeatPath(4, (level) => createRectanglePath(x + 3, 75 + level * 19, 10, 4)) +
    createRectanglePath(x - 4, 189, 24, 6)
  );
});
const BRIDGE = TOWERS + 'M0 156q200-10 400 0v5q-200-10-400 0z';
const MAIN_CABLES = 'M-100 74q100 140 200 0q100 140 200 0q100 140 200 0';
const HANGERS = repeatPath(50, (index) => {
  const x = 4 + index * 8;
  const spanRatio = ((x + 100) % 200) / 200;
  return `M${x} ${(74 + 280 * spanRatio * (1 - spanRatio)).toFixed(1)}V155`;
});
const DECK_LAMPS = repeatPath(25, (index) =>
  createCirclePath(8 + index * 16, 151.5 + (index - 12) ** 2 / 30, 0.9),
);
const SHIP = 'M160 197h6v-6h6v-6h12l-1-9h8l3 9h14v-4h12l4 4h4l5 6h3l3 5l17-2l-11 14h-81z';
const SHIP_WINDOWS =
  repeatPath(12, (index) => createRectanglePath(170 + index * 5.2, 193.5, 3, 2)) +
  repeatPath(9, (index) => createRectanglePath(177 + index * 5.2, 187.5, 3, 2));
const WAKE = createStreakPath(150, 208, 130, 1.6) + createStreakPath(226, 209, 70, 1.4);
const AIRCRAFT = 'M226 66l-3-4h2l4 2.5 12-3q4-.5 4 .8t-4 1.7l-3 .8-5 6h-2l2-5.2z';
const CONTRAIL = 'M224 67L140 90l.5 2z';

/** A ferry below a suspension bridge. */
export function TransportScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 204 + sunOffset;
  return (
    <>
      <Sky palette={palette} horizonY={HORIZON_Y} sunX={sunX} sunY={124} sunRadius={20} />
      <Path d={CONTRAIL} fill={light} fillOpacity={0.6} />
      <Path d={AIRCRAFT} fill={near} />
      <GradientPath d={HEADLANDS} colors={[middle, far, sky[1]]} opacities={[0.7, 0.9, 0.9]} />
      <Water palette={palette} horizonY={HORIZON_Y} sunX={sunX}>
        <Path d={TOWERS} fill={near} fillOpacity={0.4} />
        <Path d={SHIP} transform="translate(0 -36)" fill={near} fillOpacity={0.5} />
      </Water>
      <Path d={HANGERS} stroke={near} strokeOpacity={0.65} strokeWidth={0.5} />
      <Path d={MAIN_CABLES} fill="none" stroke={near} strokeWidth={1.6} />
      <Path d={BRIDGE} fill={near} />
      <Path d={SHIP} fill={foreground} />
      <Path d={SHIP_WINDOWS + DECK_LAMPS} fill={ARTWORK_LAMP_COLOR} />
      <Path d={WAKE} fill={light} fillOpacity={0.5} />
    </>
  );
}
