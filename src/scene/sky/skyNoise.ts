import { DataTexture, LinearFilter, RepeatWrapping } from 'three';

import { createRandom } from '../../domain/random/createRandom';

const SIZE_PX = 64;
/** The texel offset between two layers of the noise. */
const LAYER_OFFSET = { x: 23, y: 11 };

/** Red holds one layer of white noise and green the next, so one sample interpolates in three dimensions. */
export function createNoiseTexture(): DataTexture {
  const getRandom = createRandom(320);
  const values = Uint8Array.from({ length: SIZE_PX ** 2 }, () => getRandom() * 256);
  const pixels = new Uint8Array(values.length * 4);
  values.forEach((value, index) => {
    const x = (index + SIZE_PX - LAYER_OFFSET.x) % SIZE_PX;
    const y = (Math.floor(index / SIZE_PX) + SIZE_PX - LAYER_OFFSET.y) % SIZE_PX;
    pixels[index * 4] = value;
    pixels[(y * SIZE_PX + x) * 4 + 1] = value;
  });
  const texture = new DataTexture(pixels, SIZE_PX, SIZE_PX);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

export const NOISE_GLSL = /* glsl */ `
uniform sampler2D uNoise;

float getNoise(vec3 point) {
  vec3 cell = floor(point);
  vec3 weight = smoothstep(0.0, 1.0, point - cell);
  vec2 texel = cell.xy + vec2(${LAYER_OFFSET.x}.0, ${LAYER_OFFSET.y}.0) * cell.z + weight.xy;
  vec2 layers = textureLod(uNoise, (texel + 0.5) / ${SIZE_PX}.0, 0.0).rg;
  return mix(layers.r, layers.g, weight.z);
}

// From 0 to 1, with a mean of 0.5.
float getFractalNoise(vec3 point) {
  const mat3 NEXT_OCTAVE = 2.3 * mat3(0.0, 0.8, 0.6, -0.8, 0.36, -0.48, -0.6, -0.48, 0.64);
  vec3 second = NEXT_OCTAVE * point;
  vec3 third = NEXT_OCTAVE * second;
  return 0.5 * getNoise(point) + 0.27 * getNoise(second) + 0.15 * getNoise(third) +
    0.08 * getNoise(NEXT_OCTAVE * third);
}
`;
