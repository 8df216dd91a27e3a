/** Maps `key` to a stable index in [0, count). */
export function hashToIndex(key: string, count: number): number {
  let hash = 0;
  for (const character of key) {
    hash = (hash * 31 + character.charCodeAt(0)) >>> 0;
  }
  return hash % count;
}
