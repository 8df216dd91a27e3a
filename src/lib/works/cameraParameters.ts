/** Parses camera parameters as people type them. Each parser returns null for invalid text. */
import { z } from 'zod';

const DECIMAL = String.raw`(\d+(?:\.\d*)?|\.\d+)`;
const APERTURE_PATTERN = new RegExp(String.raw`^(?:[fƒ]/?|1:)?${DECIMAL}$`);
const FOCAL_LENGTH_PATTERN = new RegExp(`^${DECIMAL}(?:mm|毫米)?$`);
const SHUTTER_FRACTION_PATTERN = new RegExp(`^1/${DECIMAL}(?:th)?$`);
const SHUTTER_SECONDS_PATTERN = new RegExp(`^${DECIMAL}$`);
const SHUTTER_MINUTES_PATTERN = new RegExp(`^${DECIMAL}(?:min(?:s|utes?|utos?)?|分钟?)$`);
const SECONDS_UNIT_PATTERN = /(?:s|secs?|seconds?|seg|segundos?|秒|["”]|['′]{2})$/;
const CAPTURE_TIME_PATTERN =
  /^(\d{4})\D+(\d\d?)\D+(\d\d?)(?:\D+(\d\d?)\D(\d\d)(?:\D(\d\d))?)?[日分秒]?$/;

const APERTURE_RANGE = [0.5, 1000] as const;
const FOCAL_LENGTH_RANGE = [0.1, 10_000] as const;
const SHUTTER_DENOMINATOR_RANGE = [1, 1_000_000] as const;
const SHUTTER_SECONDS_RANGE = [0.0001, 86_400] as const;
const ISO_RANGE = [1, 4_000_000] as const;
const CAPTURE_YEAR_RANGE = [1800, 2199] as const;

/** Folds case and full-width characters, drops spaces, and reads a comma as a decimal point. */
function normalizeInput(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s/g, '')
    .replace(/,/g, '.')
    .replace('⁄', '/');
}

function matchNumber(text: string, pattern: RegExp, [min, max]: readonly [number, number]) {
  const value = Number(pattern.exec(text)?.[1]);
  return value >= min && value <= max ? Number(value.toFixed(4)) : null;
}

/** "f2,8", "F/2.8" and "2.8" all give "f/2.8". */
export function parseAperture(text: string): string | null {
  const fNumber = matchNumber(normalizeInput(text), APERTURE_PATTERN, APERTURE_RANGE);
  return fNumber === null ? null : `f/${fNumber}`;
}

/** Gives "1/250 s" for a fraction, and "0.5 s" for seconds or minutes. */
export function parseShutter(text: string): string | null {
  const input = normalizeInput(text);
  const minutes = matchNumber(input, SHUTTER_MINUTES_PATTERN, SHUTTER_SECONDS_RANGE);
  if (minutes !== null) return parseShutter(String(minutes * 60));
  const value = input.replace(SECONDS_UNIT_PATTERN, '');
  const denominator = matchNumber(value, SHUTTER_FRACTION_PATTERN, SHUTTER_DENOMINATOR_RANGE);
  if (denominator !== null) return `1/${denominator} s`;
  const seconds = matchNumber(value, SHUTTER_SECONDS_PATTERN, SHUTTER_SECONDS_RANGE);
  return seconds === null ? null : `${seconds} s`;
}

export function parseFocalLength(text: string): number | null {
  return matchNumber(normalizeInput(text), FOCAL_LENGTH_PATTERN, FOCAL_LENGTH_RANGE);
}

/** Accepts an "ISO" prefix and thousands separators: "ISO 12,800". */
export function parseIso(text: string): number | null {
  const input = normalizeInput(text).replace(/\.(?=\d{3}\b)/g, '');
  return matchNumber(input, /^(?:iso)?(\d+)$/, ISO_RANGE);
}

/** Reads a year-first date and an optional 24-hour time, and gives "2026-06-21T20:45:00". */
export function parseCaptureTime(text: string): string | null {
  const match = CAPTURE_TIME_PATTERN.exec(text.normalize('NFKC').trim());
  if (!match || matchNumber(match[0], /^(\d{4})/, CAPTURE_YEAR_RANGE) === null) return null;
  const [year, month, day, ...time] = match.slice(1).map((part = '0') => part.padStart(2, '0'));
  const wallClockTime = `${year}-${month}-${day}T${time.join(':')}`;
  return z.iso.datetime({ local: true }).safeParse(wallClockTime).data ?? null;
}
