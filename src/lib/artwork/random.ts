const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator of numbers in (0, 1). Equal seeds give equal sequences. */
export function createRandom(seed: string): () => number {
  let state = 1;
  for (let index = 0; index < seed.length; index += 1) {
    state = ((state + seed.charCodeAt(index)) * MULTIPLIER) % MODULUS;
  }
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
