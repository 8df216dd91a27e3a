/** Counts code points after trimming, as the server does. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

export function getInitials(displayName: string): string {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}
