/** Camera parameters as the text of their form fields. */
import type { DraftMedia } from '@/lib/media/draftMedia';

const PARAMETER_NAMES = [
  'camera',
  'lens',
  'focalMm',
  'aperture',
  'shutter',
  'iso',
  'capturedAt',
] as const;

export type ParameterName = (typeof PARAMETER_NAMES)[number];
type ParameterValues = Partial<Record<ParameterName, string | number | null>>;
type ParameterTexts = Record<ParameterName, string>;

export function formatParameterTexts(values: ParameterValues): ParameterTexts {
  const formatValue = (name: ParameterName) => String(values[name] ?? '');
  return {
    camera: formatValue('camera'),
    lens: formatValue('lens'),
    focalMm: formatValue('focalMm'),
    aperture: formatValue('aperture'),
    shutter: formatValue('shutter'),
    iso: formatValue('iso'),
    capturedAt: formatValue('capturedAt').replace('T', ' ').replace(/:00$/, ''),
  };
}

function readPrefillTexts(media: Pick<DraftMedia, 'metadata'>[]): ParameterTexts {
  const source = media.find(({ metadata }) => PARAMETER_NAMES.some((name) => metadata[name]));
  return formatParameterTexts(source?.metadata ?? {});
}

/**
 * Lists the fields to rewrite when the media changes. A field follows the first photo that has EXIF
 * data, until the user types another value or clears it.
 */
export function listPrefillChanges(
  texts: ParameterTexts,
  previousMedia: Pick<DraftMedia, 'metadata'>[],
  nextMedia: Pick<DraftMedia, 'metadata'>[],
): [ParameterName, string][] {
  const previousTexts = readPrefillTexts(previousMedia);
  const nextTexts = readPrefillTexts(nextMedia);
  return PARAMETER_NAMES.filter(
    (name) => texts[name] === previousTexts[name] && texts[name] !== nextTexts[name],
  ).map((name) => [name, nextTexts[name]]);
}
