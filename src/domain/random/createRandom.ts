const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** Returns a Lehmer generator of numbers from 0 to 1. `seed` is a positive integer. */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
