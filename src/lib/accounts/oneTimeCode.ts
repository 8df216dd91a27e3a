export const CODE_LENGTH = 6;

/** Returns the code after one cell's text became `cellText`, by typing, a paste or an autofill. */
export function mergeCodeText(code: string, cellText: string): string {
  const digits = cellText.normalize('NFKC').replace(/\D/g, '');
  if (digits.length >= CODE_LENGTH) return digits.slice(-CODE_LENGTH);
  // Fast input reaches a cell before the focus has left it, so its text repeats earlier digits.
  const newDigits = code.endsWith(digits.slice(0, -1)) ? digits.slice(-1) : digits;
  return (code + newDigits).slice(0, CODE_LENGTH);
}
