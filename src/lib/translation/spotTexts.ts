const TEXT_FIELDS = [
  'name',
  'description',
  'transport',
  'gearAdvice',
  'bestTime',
  'tips',
  'notes',
] as const;

/** The fields of a spot that are translated. */
export type SpotTexts = Record<(typeof TEXT_FIELDS)[number], string>;

/** Returns only the translated fields of `source`, each passed through `transform`. */
export function pickSpotTexts(source: SpotTexts, transform = (text: string) => text): SpotTexts {
  const entries = TEXT_FIELDS.map((field) => [field, transform(source[field])]);
  return Object.fromEntries(entries) as SpotTexts;
}

/** Equal for two versions of a spot exactly when one translation is valid for both. */
export function serializeSourceText(spot: SpotTexts & { sourceLang: string }): string {
  return JSON.stringify([spot.sourceLang, ...TEXT_FIELDS.map((field) => spot[field])]);
}
