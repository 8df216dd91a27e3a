export interface Position {
  lat: number;
  lng: number;
}

/** A box in degrees. `west > east` means that it crosses the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

const METERS_PER_DEGREE = 111_195;

/** Every longitude and the inhabited latitudes. */
export const WORLD_BOUNDS: Bounds = { west: -180, south: -56, east: 180, north: 72 };

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Maps any longitude into [-180, 180]. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function getLongitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

export function getBoundsCenter(bounds: Bounds): Position {
  return {
    lat: (bounds.south + bounds.north) / 2,
    lng: wrapLongitude(bounds.west + getLongitudeSpan(bounds) / 2),
  };
}

/** Returns valid bounds for any spans: longitudes wrap, and latitudes stop at the poles. */
export function createBounds(center: Position, latSpan: number, lngSpan: number): Bounds {
  const isFullWidth = lngSpan >= 360;
  return {
    west: isFullWidth ? -180 : wrapLongitude(center.lng - lngSpan / 2),
    south: Math.max(center.lat - latSpan / 2, -90),
    east: isFullWidth ? 180 : wrapLongitude(center.lng + lngSpan / 2),
    north: Math.min(center.lat + latSpan / 2, 90),
  };
}

/** Returns the longitude span that covers the same distance as `latSpan` does at `lat`. */
export function convertToLongitudeSpan(latSpan: number, lat: number): number {
  return latSpan / Math.cos(convertToRadians(lat));
}

export function createBoundsAround(center: Position, radiusMeters: number): Bounds {
  const latSpan = (2 * radiusMeters) / METERS_PER_DEGREE;
  return createBounds(center, latSpan, convertToLongitudeSpan(latSpan, center.lat));
}

/** Multiplies both spans by `factor` around the centre. */
export function scaleBounds(bounds: Bounds, factor: number): Bounds {
  return createBounds(
    getBoundsCenter(bounds),
    (bounds.north - bounds.south) * factor,
    getLongitudeSpan(bounds) * factor,
  );
}

/** Widens `bounds` by a margin for marker icons, and to at least `minRadiusMeters`. */
export function padBounds(bounds: Bounds, minRadiusMeters: number): Bounds {
  const center = getBoundsCenter(bounds);
  const minBounds = createBoundsAround(center, minRadiusMeters);
  const scaledBounds = scaleBounds(bounds, 1.5);
  return createBounds(
    center,
    Math.max(scaledBounds.north - scaledBounds.south, minBounds.north - minBounds.south),
    Math.max(getLongitudeSpan(scaledBounds), getLongitudeSpan(minBounds)),
  );
}

/** Returns the narrowest bounds around `positions`, which must not be empty. */
export function getEnclosingBounds(positions: readonly Position[]): Bounds {
  const latitudes = positions.map(({ lat }) => lat);
  const longitudes = positions.map(({ lng }) => lng).sort((a, b) => a - b);
  let west = Math.min(...longitudes);
  let east = Math.max(...longitudes);
  let widestGap = 360 - (east - west);
  longitudes.forEach((lng, index) => {
    const previousLng = longitudes[index - 1] ?? lng;
    if (lng - previousLng > widestGap) {
      [west, east, widestGap] = [lng, previousLng, lng - previousLng];
    }
  });
  return { west, south: Math.min(...latitudes), east, north: Math.max(...latitudes) };
}

export function containsPosition(bounds: Bounds, { lat, lng }: Position): boolean {
  const { west, south, east, north } = bounds;
  const containsLng = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return containsLng && lat >= south && lat <= north;
}

/** Returns the great-circle distance. */
export function getDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return (
    (2 * Math.asin(Math.min(Math.sqrt(haversine), 1)) * METERS_PER_DEGREE) / convertToRadians(1)
  );
}
