import type { Position } from './bounds';

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*'\s*(?:(${NUMBER})\s*")?)?)?`;
const PAIR_PATTERNS = [
  // The hemisphere letter follows the angle or is absent: 51°30'N, -0.12.
  String.raw`^()([+-]?)${ANGLE}\s*([NSEW]?)(?:\s*[,;]\s*|\s+|(?<=[NSEW]))()([+-]?)${ANGLE}\s*([NSEW]?)$`,
  // The hemisphere letter precedes the angle: N 51.5 W 0.12.
  String.raw`^([NSEW])\s*()${ANGLE}()[\s,;]*([NSEW])\s*()${ANGLE}()$`,
].map((pattern) => new RegExp(pattern));
const GROUPS_PER_ANGLE = 6;

interface Angle {
  degrees: number;
  hemisphere: string;
}

function normalizeSymbols(text: string): string {
  const normalizedText = text
    .replace(/º/g, '°')
    .replace(/[’‘′´]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(/、/g, ',')
    .replace(/[()]/g, '')
    .toUpperCase()
    .trim();
  // "51,5 -0,12" has decimal commas; "51,5" and "51.5,-0.12" do not.
  const hasDecimalCommas =
    !normalizedText.includes('.') && /\d,\d.*[\s;].*\d,\d/.test(normalizedText);
  return hasDecimalCommas ? normalizedText.replace(/(\d),(\d)/g, '$1.$2') : normalizedText;
}

function parseAngle(groups: (string | undefined)[]): Angle | null {
  const [prefix, sign, degrees, minutes = '0', seconds = '0', suffix] = groups;
  const hemisphere = prefix || suffix || '';
  if (Number(minutes) >= 60 || Number(seconds) >= 60 || (sign === '-' && hemisphere)) {
    return null;
  }
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return { degrees: isNegative ? -magnitude : magnitude, hemisphere };
}

const isLongitude = ({ hemisphere }: Angle) => hemisphere === 'E' || hemisphere === 'W';
const isLatitude = ({ hemisphere }: Angle) => hemisphere === 'N' || hemisphere === 'S';

/**
 * Parses decimal degrees or degrees, minutes and seconds. Latitude comes first unless hemisphere
 * letters say otherwise. Returns null for any other text and for values out of range.
 */
export function parseCoordinates(text: string): Position | null {
  const normalizedText = normalizeSymbols(text);
  const groups = PAIR_PATTERNS.map((pattern) => pattern.exec(normalizedText))
    .find(Boolean)
    ?.slice(1);
  const first = groups && parseAngle(groups.slice(0, GROUPS_PER_ANGLE));
  const second = groups && parseAngle(groups.slice(GROUPS_PER_ANGLE));
  if (!first || !second) {
    return null;
  }
  const [lat, lng] = isLongitude(first) ? [second, first] : [first, second];
  const isValid =
    !isLongitude(lat) &&
    !isLatitude(lng) &&
    Math.abs(lat.degrees) <= 90 &&
    Math.abs(lng.degrees) <= 180;
  return isValid ? { lat: lat.degrees, lng: lng.degrees } : null;
}

/** True if `text` has digits and only coordinate symbols, so it is no settlement name. */
export function hasCoordinateSyntax(text: string): boolean {
  return /^(?=.*\d)[\d\s.,;+\-°'"NSEW]+$/.test(normalizeSymbols(text));
}

/** Five decimals are about one metre. `parseCoordinates` reads the result. */
export function formatCoordinates({ lat, lng }: Position): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
