import { Path } from 'react-native-svg';

const FLOCK =
  'M0 0q4-3 7 1q3-5 8-3q-5 0-8 5q-3-4-7-3zM19-9q3-2 5 1q2-4 6-3q-4 1-6 4.5q-2-3-5-2.5z' +
  'M24 6q3-1 4 1q2-3 5-2q-3 .5-5 3.3q-1-2-4-2.3zM38-3q2-1.5 3.5 .5q1.5-2.5 4-2q-2.5 .5-4 3q-1.5-1.8-3.5-1.5z';

export function Birds({ x, y, color }: { x: number; y: number; color: string }) {
  return <Path d={FLOCK} transform={`translate(${x} ${y})`} fill={color} />;
}
