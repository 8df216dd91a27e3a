import { View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

export interface Bearing {
  /** Clockwise from north. */
  degrees: number;
  color: string;
  isDashed?: boolean;
}

const SIZE = 176;
const CENTER = SIZE / 2;

/** Arrows that start at the centre of a small map. */
export function BearingLines({ bearings }: { bearings: Bearing[] }) {
  return (
    <View className="absolute inset-0 items-center justify-center">
      <Svg width={SIZE} height={SIZE} aria-hidden>
        {bearings.map(({ degrees, color, isDashed }, index) => (
          <G key={index} transform={`rotate(${degrees} ${CENTER} ${CENTER})`}>
            <Line
              x1={CENTER}
              y1={CENTER}
              x2={CENTER}
              y2={18}
              stroke={color}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeDasharray={isDashed ? '2 6' : undefined}
            />
            <Path d={`M${CENTER} 8l5.5 11h-11Z`} fill={color} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
