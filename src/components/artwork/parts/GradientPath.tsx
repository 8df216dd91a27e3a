import { useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

type GradientPathProps = {
  d: string;
  /** Evenly spaced from the top of the path to its bottom. */
  colors: readonly string[];
  /** The opacity of the colour with the same index. */
  opacities?: readonly number[];
};

export function GradientPath({ d, colors, opacities }: GradientPathProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (colors.length - 1)}
              stopColor={color}
              stopOpacity={opacities?.[index] ?? 1}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${gradientId})`} />
    </>
  );
}
