import { G, Path } from 'react-native-svg';

import { createRidgePath } from '@/lib/artwork/paths';
import { ARTWORK_LAMP_COLOR } from '@/theme/artwork';

import { Birds } from '../parts/Birds';
import { Glow } from '../parts/Glow';
import { GradientPath } from '../parts/GradientPath';
import { Sky } from '../parts/Sky';
import { Water } from '../parts/Water';
import type { SceneProps } from '../sceneProps';

const HORIZON_Y = 184;
const FAR_COAST = createRidgePath('0,160 44,166 90,178 130,184', 0.2, HORIZON_Y);
const CLIFF = createRidgePath('150,300 176,226 204,204 218,166 240,156 320,156 400,142', 0.28);
const SEA_STACKS = 'M150 212l5-20 5-3 3-12 6 3 4 18 6 14zM126 210l5-10 6 1 5 9z';
const FOREGROUND = createRidgePath('0,262 90,270 190,250 270,222 340,206 400,196', 0.25);
const TOWER = 'M247 160l5-66h14l5 66z';
const TOWER_BANDS = 'M250.9 108h16.2l.9 12h-18zM249 133h20l.9 12h-21.8z';
const BUILDINGS =
  'M248 91h22l-3 5h-16zM251 81l7-7v-4h2v4l7 7zM252.5 81h1v10h-1zM264.5 81h1v10h-1z' +
  'M270 160v-14l7-8h14v-4h3v4h4l7 8v14z';
const LAMPS = 'M253.5 81h11v10h-11zM279 148h4v5h-4zM292 148h4v5h-4z';
// The beam points down in its own coordinates, so that the vertical gradient fades along it.
const BEAM = 'M-3 0h6L30 240h-60z';

/** A lighthouse on a sea cliff. */
export function OtherScene({ palette, sunOffset }: SceneProps) {
  const { sky, light } = palette;
  const [far, middle, near, foreground] = palette.terrain;
  const sunX = 116 + sunOffset;
  return (
    <>
      <Sky palette={palette} horizonY={HORIZON_Y} sunX={sunX} sunY={156} sunRadius={13} />
      <Path d={FAR_COAST} fill={far} />
      <Water palette={palette} horizonY={HORIZON_Y} sunX={sunX} />
      <G transform={`translate(259 86) rotate(${92 + sunOffset / 8})`}>
        <GradientPath d={BEAM} colors={[light, light]} opacities={[0.75, 0]} />
      </G>
      <GradientPath d={TOWER} colors={[sky[2], far]} />
      <Path d={TOWER_BANDS} fill={middle} />
      <Path d={BUILDINGS + SEA_STACKS} fill={near} />
      <Path d={LAMPS} fill={ARTWORK_LAMP_COLOR} />
      <Glow x={259} y={86} radiusX={30} color={light} opacity={0.9} />
      <GradientPath d={CLIFF} colors={[near, foreground]} />
      <Path d={FOREGROUND} fill={foreground} />
      <Birds x={160} y={132} color={near} />
    </>
  );
}
