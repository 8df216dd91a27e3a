/** Rounds `value`, and writes a negative one with a minus sign instead of a hyphen. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace('-', '−');
}
