/** Builders of SVG path data. Each merges many shapes into one path, which is one native view. */
import { createRandom } from './random';

export const CANVAS_WIDTH = 400;
export const CANVAS_HEIGHT = 300;

type Point = { x: number; y: number };
type Bounds = Point & { width: number; height: number };

const RIDGE_SUBDIVISION_COUNT = 3;

function formatPoint(x: number, y: number): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Parses the format of SVG's `points` attribute: "x,y x,y". */
function parsePoints(points: string): Point[] {
  return points.split(' ').map((pair) => {
    const [x, y] = pair.split(',');
    return { x: Number(x), y: Number(y) };
  });
}

/** Inserts a midpoint into each segment, displaced by up to `roughness` times its length. */
function subdivideLine(points: Point[], roughness: number, random: () => number): Point[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    if (!next) return [point];
    const offset = (random() - 0.5) * roughness * Math.hypot(next.x - point.x, next.y - point.y);
    return [point, { x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 + offset }];
  });
}

function createRoughLine(points: string, roughness: number): Point[] {
  const random = createRandom(points);
  let line = parsePoints(points);
  for (let level = 0; level < RIDGE_SUBDIVISION_COUNT; level += 1) {
    line = subdivideLine(line, roughness, random);
  }
  return line;
}

export function repeatPath(count: number, createPath: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => createPath(index)).join('');
}

export function createRectanglePath(x: number, y: number, width: number, height: number): string {
  return `M${formatPoint(x, y)}h${width}v${height}h${-width}z`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${formatPoint(radius, radius)} 0 0 1`;
  const diameter = (2 * radius).toFixed(1);
  return `M${formatPoint(x - radius, y)}${arc} ${diameter} 0${arc} -${diameter} 0z`;
}

/** Returns a round-headed opening whose bounding box starts at `x`, `y`. */
export function createArchPath(x: number, y: number, width: number, height: number): string {
  const radius = width / 2;
  return `M${x} ${y + height}V${y + radius}a${radius} ${radius} 0 0 1 ${width} 0V${y + height}z`;
}

/** Returns the area from a rough line through `points` (left to right) down to `baseY`. */
export function createRidgePath(points: string, roughness: number, baseY = CANVAS_HEIGHT): string {
  const line = createRoughLine(points, roughness).map(({ x, y }) => formatPoint(x, y));
  return `M0 ${baseY}L${line.join(' ')}V${baseY}z`;
}

export function createConiferPath(x: number, baseY: number, height: number): string {
  const tierCount = Math.max(2, Math.round(Math.sqrt(height) * 1.1));
  const rightEdge = Array.from({ length: tierCount }, (_, index) => {
    const ratio = (index + 1) / tierCount;
    const halfWidth = height * (0.02 + 0.19 * ratio);
    const y = baseY - height * (1 - ratio);
    return [
      { x: halfWidth, y },
      { x: halfWidth * 0.45, y: y - (0.15 * height) / tierCount },
    ];
  }).flat();
  const leftEdge = rightEdge.map((point) => ({ x: -point.x, y: point.y - height * 0.02 }));
  const outline = [...rightEdge, ...leftEdge.reverse()].map((point) =>
    formatPoint(x + point.x, point.y),
  );
  return `M${formatPoint(x, baseY - height)}L${outline.join(' ')}z`;
}

/** Returns a ridge through `points` with eight conifers on each segment. */
export function createForestPath(
  points: string,
  treeHeight: number,
  baseY = CANVAS_HEIGHT,
): string {
  const random = createRandom(points);
  const trees = createRoughLine(points, 0).map(({ x, y }) =>
    createConiferPath(
      x + random() * 4 - 2,
      y + treeHeight / 5,
      treeHeight * (0.6 + random() * 0.6),
    ),
  );
  return createRidgePath(points, 0, baseY) + trees.join('');
}

/** Repeats a shape at stable random positions in `bounds`. `size` is a random number in (0, 1). */
export function scatterPath(
  count: number,
  bounds: Bounds,
  createPath: (x: number, y: number, size: number) => string,
): string {
  const random = createRandom(JSON.stringify([count, bounds]));
  return repeatPath(count, () =>
    createPath(
      Math.round((bounds.x + random() * bounds.width) * 10) / 10,
      Math.round((bounds.y + random() * bounds.height) * 10) / 10,
      random(),
    ),
  );
}

/** Returns a horizontal lens shape, for a thin cloud or a ripple. */
export function createStreakPath(x: number, y: number, width: number, height: number): string {
  const upperEdge = `q${formatPoint(width * 0.4, -height * 1.5)} ${formatPoint(width, 0)}`;
  const lowerEdge = `q${formatPoint(-width * 0.4, height * 0.5)} ${formatPoint(-width, 0)}`;
  return `M${formatPoint(x - width / 2, y)}${upperEdge}${lowerEdge}z`;
}

export function createGrassPath(count: number, bounds: Bounds, bladeHeight: number): string {
  return scatterPath(count, bounds, (x, y, size) => {
    const height = bladeHeight * (0.4 + size * 0.6);
    const lean = Math.sin(x * 7) * height * 0.4;
    const leftEdge = `q${formatPoint(0, -height * 0.6)} ${formatPoint(lean, -height)}`;
    return `M${x} ${y}${leftEdge}Q${formatPoint(x + 1, y - height * 0.6)} ${formatPoint(x + 1.4, y)}z`;
  });
}
