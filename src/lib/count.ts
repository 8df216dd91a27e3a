const UNITS = [
  { size: 1_000_000, suffix: 'M' },
  { size: 1000, suffix: 'K' },
];

/** Shortens a count to at most three digits, rounding down. Hermes lacks Intl's compact notation. */
export function abbreviateCount(count: number): { value: number; suffix: string } {
  const unit = UNITS.find(({ size }) => count >= size);
  if (!unit) return { value: count, suffix: '' };
  const tenths = Math.floor((count * 10) / unit.size);
  return { value: tenths < 100 ? tenths / 10 : Math.floor(tenths / 10), suffix: unit.suffix };
}
