/** Reads camera parameters from the picker's EXIF tags, whose shapes differ by platform. */
import { z } from 'zod';

export const photoMetadataSchema = z
  .object({
    camera: z.string(),
    lens: z.string(),
    focalMm: z.number(),
    aperture: z.string(),
    shutter: z.string(),
    iso: z.number(),
    /** The camera's clock, without an offset: 2026-06-21T20:45:00. */
    capturedAt: z.string(),
    position: z.object({ lat: z.number(), lng: z.number() }),
  })
  .partial();

export type PhotoMetadata = z.infer<typeof photoMetadataSchema>;
export type ExifTags = Record<string, unknown>;

/** Cameras label faster speeds as a fraction (1/4), and slower ones in seconds (0.3 s). */
const MIN_DECIMAL_SHUTTER_SEC = 0.3;

function readText(value: unknown): string | undefined {
  return typeof value === 'string' ? value.replace(/\0/g, '').trim() || undefined : undefined;
}

/** iOS gives ISOSpeedRatings as an array. Android gives 0 for a value that it cannot read. */
function readPositiveNumber(value: unknown): number | undefined {
  const first: unknown = Array.isArray(value) ? value[0] : value;
  return typeof first === 'number' && Number.isFinite(first) && first > 0 ? first : undefined;
}

function roundNumber(value: number, digitCount: number): number {
  return Number(value.toFixed(digitCount));
}

/** Joins "Apple" and "iPhone 6", but not "NIKON CORPORATION" and "NIKON D810". */
function formatCamera(make: string | undefined, model: string | undefined): string | undefined {
  if (!make || !model) return model ?? make;
  const brand = make.replace(/,? (corporation|imaging|camera|company|co\.).*$/i, '');
  return model.toLowerCase().includes(brand.toLowerCase()) ? model : `${brand} ${model}`;
}

function formatShutter(seconds: number): string {
  return seconds < MIN_DECIMAL_SHUTTER_SEC
    ? `1/${Math.round(1 / seconds)}`
    : `${roundNumber(seconds, 1)} s`;
}

/** Works on the text, because a Date would shift the time by the device's time zone. */
function readCaptureTime(value: unknown): string | undefined {
  const text = readText(value)?.replace(/^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d).*/, '$1-$2-$3T$4');
  return z.iso.datetime({ local: true }).safeParse(text).data;
}

/** iOS gives an unsigned value and its hemisphere; Android gives both, with the value signed. */
function readCoordinate(value: unknown, reference: unknown, limit: number): number | undefined {
  if (typeof value !== 'number' || !(Math.abs(value) <= limit)) return undefined;
  return reference === 'S' || reference === 'W' ? -Math.abs(value) : value;
}

function readPosition(tags: ExifTags): PhotoMetadata['position'] {
  const lat = readCoordinate(tags.GPSLatitude, tags.GPSLatitudeRef, 90);
  const lng = readCoordinate(tags.GPSLongitude, tags.GPSLongitudeRef, 180);
  // Android replaces a position that the app may not read with 0, 0.
  if (lat === undefined || lng === undefined || (lat === 0 && lng === 0)) return undefined;
  return { lat, lng };
}

export function readPhotoMetadata(tags: ExifTags): PhotoMetadata {
  const focalMm = readPositiveNumber(tags.FocalLength);
  const fNumber = readPositiveNumber(tags.FNumber);
  const exposureSec = readPositiveNumber(tags.ExposureTime);
  return {
    camera: formatCamera(readText(tags.Make), readText(tags.Model)),
    lens: readText(tags.LensModel),
    focalMm: focalMm ? roundNumber(focalMm, focalMm < 10 ? 2 : 1) : undefined,
    aperture: fNumber ? `f/${roundNumber(fNumber, fNumber < 1 ? 2 : 1)}` : undefined,
    shutter: exposureSec ? formatShutter(exposureSec) : undefined,
    iso: readPositiveNumber(tags.ISOSpeedRatings),
    capturedAt: readCaptureTime(tags.DateTimeOriginal),
    position: readPosition(tags),
  };
}
