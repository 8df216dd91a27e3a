import { Bounds, CRS, latLng, type Point } from 'leaflet';
import { feature, mesh } from 'topojson-client';
import coarseTopology from 'world-atlas/countries-50m.json';

/** An outline in Web Mercator pixels at zoom level 0, where the world is 256 wide. */
export interface Shape {
  path: Path2D;
  bounds: Bounds;
}

export interface Atlas {
  land: Shape[];
  boundaries: Shape[];
  /** Each country's name and the bounds of its largest polygon. */
  labels: { name: string; bounds: Bounds }[];
}

/** Projects a line. One that crosses the antimeridian continues past the world's edge. */
function projectLine(line: number[][]): Point[] {
  let previousLng = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return CRS.EPSG3857.latLngToPoint(latLng(lat, previousLng), 0);
  });
}

function createShape(lines: number[][][]): Shape {
  const projectedLines = lines.map(projectLine);
  const path = new Path2D();
  for (const points of projectedLines) {
    points.forEach(({ x, y }, index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return { path, bounds: new Bounds(projectedLines.flat()) };
}

function getArea({ bounds }: Shape): number {
  const { x, y } = bounds.getSize();
  return x * y;
}

function createAtlas(topology: typeof coarseTopology): Atlas {
  const { countries } = topology.objects;
  const atlas: Atlas = { land: [], boundaries: [], labels: [] };
  for (const { geometry, properties } of feature(topology, countries).features) {
    if (geometry?.type !== 'Polygon' && geometry?.type !== 'MultiPolygon') continue;
    const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    const shapes = polygons.map(createShape);
    const largestShape = shapes.reduce((a, b) => (getArea(a) >= getArea(b) ? a : b));
    atlas.land.push(...shapes);
    atlas.labels.push({ name: properties.name, bounds: largestShape.bounds });
  }
  const sharedBorders = mesh(topology, countries, (a, b) => a !== b).coordinates;
  atlas.boundaries = sharedBorders.map((line) => createShape([line]));
  return atlas;
}

let coarseAtlas: Atlas | undefined;
let detailedAtlas: Promise<Atlas> | undefined;

export function getCoarseAtlas(): Atlas {
  return (coarseAtlas ??= createAtlas(coarseTopology));
}

export function loadDetailedAtlas(): Promise<Atlas> {
  detailedAtlas ??= import('world-atlas/countries-10m.json').then((module) =>
    createAtlas(module.default),
  );
  return detailedAtlas;
}
