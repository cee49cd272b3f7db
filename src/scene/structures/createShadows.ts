import { BufferGeometry, DoubleSide, Float32BufferAttribute, Mesh, type Vector3 } from 'three';

import { QUAD_CORNERS, type Span } from './solids';
import { createWorldTransform, type Structure } from './structureModel';
import { getOffset } from '../../domain/airport/pose';
import { ALPHA_BLENDING, createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';
import { GROUND_LAYERS } from '../ground/groundLayers';

/** Bounds the length of the shadows at dusk. */
const MIN_SUN_ELEVATION_SINE = 0.2;
const MAX_OCCLUSION_RANGE_M = 7;

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vPosition;
varying vec4 vOffsets; // From the centre of the box in its own axes, then the sun's shift for each metre of height.
varying vec4 vBox; // Half of its width and depth, then its bottom and top.
`;

const VERTEX_SHADER = /* glsl */ `
${VARYINGS_GLSL}
attribute vec4 offsets;
attribute vec4 box;

void main() {
  vPosition = position;
  vOffsets = offsets;
  vBox = box;
  gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
${VARYINGS_GLSL}

void main() {
  // The range of heights over which the ray towards the sun is inside the box.
  vec2 shift = vOffsets.zw + 1e-4;
  vec2 middle = -vOffsets.xy / shift;
  vec2 reach = vBox.xy / abs(shift);
  float entry = max(max(middle.x - reach.x, middle.y - reach.y), vBox.z - 0.4);
  float exit = min(min(middle.x + reach.x, middle.y + reach.y), vBox.w);
  float softness = 0.3 + 0.02 * entry + min(fwidth(exit - entry), 4.0);
  float sunlight = uSunColor.g * max(uSunDirection.y, 0.0);
  float sunFraction = sunlight / (sunlight + uSkyColor.g) * (1.0 - uDarkness);
  float shadow = smoothstep(0.0, softness, exit - entry) * sunFraction;

  float rangeM = min(vBox.w * 0.6, ${MAX_OCCLUSION_RANGE_M}.0);
  float nearness = 1.0 - min(length(max(abs(vOffsets.xy) - vBox.xy, 0.0)) / rangeM, 1.0);
  float bulk = min(min(vBox.x, vBox.y) * 1.2 / rangeM, 1.0) / (1.0 + vBox.z * 0.4);
  float light = (1.0 - shadow) * (1.0 - 0.65 * bulk * nearness * nearness);

  // Blending acts on display values, which vary as about the square root of light.
  float opacity = (1.0 - sqrt(light)) * getTransmittance(distance(vPosition, cameraPosition));
  gl_FragColor = vec4(0.0, 0.01, 0.03, opacity);
}
`;

/** Returns the span on the ground that the shadow and the ambient occlusion of a box can reach. */
function getShadedSpan([min, max]: Span, shift: number, topM: number): Span {
  const rangeM = Math.min(topM * 0.6, MAX_OCCLUSION_RANGE_M);
  return [min - Math.max(shift * topM, rangeM), max + Math.max(-shift * topM, rangeM)];
}

function createShadowGeometry(structures: Structure[], sunDirection: Vector3): BufferGeometry {
  const sunHeight = Math.max(sunDirection.y, MIN_SUN_ELEVATION_SINE);
  const sunShift = { x: sunDirection.x / sunHeight, y: -sunDirection.z / sunHeight };
  const positions: number[] = [];
  const offsets: number[] = [];
  const boxes: number[] = [];
  for (const structure of structures) {
    const convertToWorld = createWorldTransform(structure);
    const { forwardM, rightM } = getOffset(
      { position: { x: 0, y: 0 }, headingDeg: structure.headingDeg },
      sunShift,
    );
    for (const [xSpan, [bottomM, topM], zSpan] of structure.model.shadowBoxes) {
      const [minX, maxX] = getShadedSpan(xSpan, -rightM, topM);
      const [minZ, maxZ] = getShadedSpan(zSpan, forwardM, topM);
      const halfWidthM = (xSpan[1] - xSpan[0]) / 2;
      const halfDepthM = (zSpan[1] - zSpan[0]) / 2;
      for (const [u, v] of QUAD_CORNERS) {
        const x = u ? maxX : minX;
        const z = v ? maxZ : minZ;
        positions.push(...convertToWorld([x, 0, z]));
        offsets.push(x - xSpan[0] - halfWidthM, z - zSpan[0] - halfDepthM, -rightM, forwardM);
        boxes.push(halfWidthM, halfDepthM, bottomM, topM);
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('offsets', new Float32BufferAttribute(offsets, 4))
    .setAttribute('box', new Float32BufferAttribute(boxes, 4));
}

/** Darkens the ground with the sun's shadow and the ambient occlusion of each model's `shadowBoxes`. */
export function createShadows({ atmosphere }: PartContext, structures: Structure[]): Mesh {
  const material = createSceneMaterial(atmosphere, {
    ...ALPHA_BLENDING,
    side: DoubleSide,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
  });
  const mesh = new Mesh(createShadowGeometry(structures, atmosphere.lighting.sunDirection), material);
  mesh.renderOrder = GROUND_LAYERS.shadows;
  return mesh;
}
