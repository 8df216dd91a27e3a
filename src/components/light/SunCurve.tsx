import { memo, useId } from 'react';
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getLightPhase } from '@/lib/solar/lighting';
import type { SunSample } from '@/lib/solar/sunChart';
import { skyColors } from '@/theme/skyColors';
import { useTheme } from '@/theme/theme';

export const CHART_HEIGHT = 116;
const STRIP_HEIGHT = 10;

interface SunCurveProps {
  samples: SunSample[];
  width: number;
  getY: (elevation: number) => number;
}

/** The part of the chart that stays the same while the user scrubs. */
export const SunCurve = memo(function SunCurve({ samples, width, getY }: SunCurveProps) {
  const { colors } = useTheme();
  const id = useId();
  const horizonY = getY(0);
  const listPoints = (minElevation: number) =>
    samples
      .map(
        ({ fraction, elevation }) =>
          `${fraction * width} ${getY(Math.max(elevation, minElevation))}`,
      )
      .join('L');
  return (
    <Svg width={width} height={CHART_HEIGHT} aria-hidden>
      <Defs>
        <LinearGradient id={`${id}glow`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.3} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.02} />
        </LinearGradient>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={1} y2={0}>
          {samples.map(({ fraction, elevation }) => (
            <Stop
              key={fraction}
              offset={fraction}
              stopColor={skyColors[getLightPhase(elevation)]}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={`M0 ${horizonY}L${listPoints(0)}L${width} ${horizonY}Z`} fill={`url(#${id}glow)`} />
      <Line
        x1={0}
        y1={horizonY}
        x2={width}
        y2={horizonY}
        stroke={colors.inputBorder}
        strokeDasharray="3 4"
        opacity={0.7}
      />
      <Path d={`M${listPoints(-90)}`} fill="none" stroke={colors.accent} strokeWidth={2} />
      <Rect
        y={CHART_HEIGHT - STRIP_HEIGHT}
        width={width}
        height={STRIP_HEIGHT}
        rx={STRIP_HEIGHT / 2}
        fill={`url(#${id}sky)`}
      />
    </Svg>
  );
});
