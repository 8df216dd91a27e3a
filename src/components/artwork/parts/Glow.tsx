import { useId } from 'react';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

type GlowProps = {
  x: number;
  y: number;
  radiusX: number;
  radiusY?: number;
  color: string;
  opacity: number;
};

/** A soft ellipse of light or mist. A radial gradient is much cheaper than a blur filter. */
export function Glow({ x, y, radiusX, radiusY = radiusX, color, opacity }: GlowProps) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.35} stopColor={color} stopOpacity={opacity * 0.5} />
          <Stop offset={0.7} stopColor={color} stopOpacity={opacity * 0.13} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radiusX} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
