import { InstancedBufferAttribute, InstancedBufferGeometry, Mesh, PlaneGeometry } from 'three';

import type { Tree } from './plantTrees';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const VERTEX_SHADER = /* glsl */ `
attribute vec4 tree; // Airport x and y, the height, and a random number from 0 to 1.
varying vec2 vUv;
varying vec3 vColor;
varying vec4 vFog;

void main() {
  vec3 base = vec3(tree.x, 0.0, -tree.y);
  vec3 toEye = normalize(cameraPosition - base);
  vec3 right = normalize(vec3(toEye.z, 0.0, -toEye.x));
  vec3 up = cross(toEye, right);
  float width = 1.0 + 0.55 * fract(tree.w * 7.0);
  // The bottom of the sprite is cut off, which shortens the trunk.
  vec3 worldPosition = base + tree.z * (right * position.x * width + up * uv.y);
  vec2 spriteUv = vec2(uv.x, mix(0.07, 1.0, uv.y));
  float species = floor(tree.w * tree.w * 4.0);
  vUv = (spriteUv + vec2(mod(species, 2.0), 1.0 - floor(species / 2.0))) / 2.0;

  vec3 leaves = mix(vec3(0.055, 0.105, 0.04), vec3(0.135, 0.17, 0.05), fract(tree.w * 31.0));
  vec3 normal = normalize(right * position.x * 2.0 + up * (0.2 + uv.y) + toEye * 0.7);
  vColor = leaves * getIrradiance(worldPosition, normal, 1.0);
  vFog = vec4(getFogColor(-toEye), getTransmittance(distance(cameraPosition, base)));
  gl_Position = projectionMatrix * viewMatrix * vec4(worldPosition, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
uniform sampler2D uGround;
varying vec2 vUv;
varying vec3 vColor;
varying vec4 vFog;

void main() {
  float shade = texture2D(uGround, vUv).b;
  if (shade < 0.24) discard;
  gl_FragColor = encodeOutput(mix(vFog.rgb, vColor * (0.15 + 1.7 * shade * shade), vFog.a));
}
`;

/** Draws each tree as a sprite that turns towards the camera. */
export function createTrees({ atmosphere, textures }: PartContext, trees: Tree[]): Mesh {
  const sprite = new PlaneGeometry();
  const geometry = new InstancedBufferGeometry();
  geometry.setIndex(sprite.index);
  geometry.setAttribute('position', sprite.getAttribute('position'));
  geometry.setAttribute('uv', sprite.getAttribute('uv'));
  geometry.setAttribute('tree', new InstancedBufferAttribute(new Float32Array(trees.flat()), 4));
  geometry.instanceCount = trees.length;
  const material = createSceneMaterial(atmosphere, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uGround: { value: textures.ground } },
  });
  return new Mesh(geometry, material);
}
