import Svg, { Circle, Path } from 'react-native-svg';

import { moonColors } from '@/theme/skyColors';

const RADIUS = 20;
const SIZE = 2 * RADIUS;
/** A dark rim keeps the lit part visible on a light card. */
const RIM_WIDTH = 3;
const VIEW_BOX = `${-RIM_WIDTH} ${-RIM_WIDTH} ${SIZE + 2 * RIM_WIDTH} ${SIZE + 2 * RIM_WIDTH}`;

export function MoonDisc({
  litFraction,
  isLitOnRight,
}: {
  litFraction: number;
  isLitOnRight: boolean;
}) {
  // The lit part lies between the right limb and the terminator, which is half an ellipse.
  const limb = `M${RADIUS} 0A${RADIUS} ${RADIUS} 0 0 1 ${RADIUS} ${SIZE}`;
  const terminatorRadius = (Math.abs(2 * litFraction - 1) * RADIUS).toFixed(2);
  const terminator = `A${terminatorRadius} ${RADIUS} 0 0 ${litFraction > 0.5 ? 1 : 0} ${RADIUS} 0`;
  return (
    <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX} aria-hidden>
      <Circle cx={RADIUS} cy={RADIUS} r={RADIUS + RIM_WIDTH} fill={moonColors.shadow} />
      <Path
        d={`${limb}${terminator}Z`}
        fill={moonColors.lit}
        transform={`rotate(${isLitOnRight ? 0 : 180} ${RADIUS} ${RADIUS})`}
      />
    </Svg>
  );
}
