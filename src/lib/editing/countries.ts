const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
// Unicode names these two-letter codes, but they are unions, reservations or placeholders.
const NON_COUNTRY_CODES = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

/** Every ISO 3166-1 country and Kosovo, named and sorted in `language`. */
export function listCountries(language: string): { value: string; label: string }[] {
  const names = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  const collator = new Intl.Collator(language);
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((code) => !NON_COUNTRY_CODES.includes(code))
    .map((code) => ({ value: code, label: names.of(code) ?? '' }))
    .filter(({ label }) => label !== '')
    .sort((first, second) => collator.compare(first.label, second.label));
}
