import { createRandom } from './createRandom';

/** Returns a positive 30-bit FNV-1a hash. */
function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 2) + 1;
}

/** Returns up to `sampleCount` of `values` in a random order, which is the same for the same `seed`. */
export function shuffle<Value>(values: readonly Value[], seed: string, sampleCount = values.length): Value[] {
  const getRandom = createRandom(hashText(seed));
  const remainingValues = [...values];
  const sample: Value[] = [];
  while (sample.length < sampleCount && remainingValues.length > 0) {
    sample.push(...remainingValues.splice(Math.floor(getRandom() * remainingValues.length), 1));
  }
  return sample;
}
