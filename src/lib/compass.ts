export const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export const DEGREES_PER_COMPASS_POINT = 360 / COMPASS_POINTS.length;

/** The nearest compass point to a bearing in degrees clockwise from north. */
export function findCompassPoint(degrees: number): (typeof COMPASS_POINTS)[number] {
  const index = Math.round(degrees / DEGREES_PER_COMPASS_POINT) % COMPASS_POINTS.length;
  return COMPASS_POINTS[index] ?? 'n';
}
