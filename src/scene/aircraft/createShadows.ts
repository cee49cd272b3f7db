import { InstancedMesh, type Matrix4, PlaneGeometry } from 'three';

import { SILHOUETTE_GLSL } from './silhouetteGlsl';
import { ALPHA_BLENDING, createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext, ScenePart } from '../core/scenePart';

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vWorldPosition;
varying vec3 vLocalPosition;
varying vec3 vLocalSunDirection;
varying float vStrength;
`;

// The quad lies on the ground around the aircraft, and is stretched away from the sun.
const VERTEX_SHADER = /* glsl */ `
const float RADIUS_M = 23.0;
const float FIN_HEIGHT_M = 12.0;
const float MAX_LENGTH_M = 160.0;

void main() {
  vec3 origin = instanceMatrix[3].xyz;
  vec3 along = -normalize(vec3(uSunDirection.x, 0.0, uSunDirection.z));
  vec3 across = vec3(-along.z, 0.0, along.x);
  float lengthM = (FIN_HEIGHT_M + origin.y) * length(uSunDirection.xz) / max(uSunDirection.y, 0.01);
  float alongM = RADIUS_M * position.y + min(lengthM, MAX_LENGTH_M) * step(0.0, position.y);
  vWorldPosition = vec3(origin.x, 0.0, origin.z) + along * alongM + across * RADIUS_M * position.x;
  vLocalPosition = (vWorldPosition - origin) * mat3(instanceMatrix);
  vLocalSunDirection = uSunDirection * mat3(instanceMatrix);
  vStrength = 1.0 - smoothstep(0.0, 40.0, origin.y);
  gl_Position = projectionMatrix * viewMatrix * vec4(vWorldPosition, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
const vec3 UP = vec3(0.0, 1.0, 0.0);

void main() {
  float shadow = max(
    getPlanformShadow(vLocalPosition, vLocalSunDirection),
    getProfileShadow(vLocalPosition, vLocalSunDirection)
  );
  float occlusion = getGroundOcclusion(vLocalPosition);
  if (shadow + occlusion < 0.004) discard;

  float fullLight = getIrradiance(vWorldPosition, UP, 1.0).g;
  float remainingLight = (fullLight - shadow * uSunColor.g * max(uSunDirection.y, 0.0)) * (1.0 - 0.9 * occlusion);
  // Blending acts on display values, so the ratio takes the display's gamma.
  float opacity = 1.0 - pow(clamp(remainingLight / fullLight, 0.001, 1.0), 1.0 / 2.2);
  opacity *= vStrength * getTransmittance(distance(vWorldPosition, cameraPosition));
  gl_FragColor = vec4(0.0, 0.01, 0.03, opacity);
}
`;

/** The ground shadows of the user's aircraft and of those at `parkedMatrices`. */
export function createShadows(context: PartContext, parkedMatrices: Matrix4[]): Required<ScenePart> {
  const material = createSceneMaterial(context.atmosphere, {
    ...ALPHA_BLENDING,
    transparent: true,
    uniforms: { uLivery: { value: context.textures.livery } },
    vertexShader: VARYINGS_GLSL + VERTEX_SHADER,
    fragmentShader: VARYINGS_GLSL + SILHOUETTE_GLSL + FRAGMENT_SHADER,
  });
  const ownIndex = parkedMatrices.length;
  const mesh = new InstancedMesh(new PlaneGeometry(2, 2), material, ownIndex + 1);
  mesh.frustumCulled = false;
  parkedMatrices.forEach((matrix, index) => mesh.setMatrixAt(index, matrix));
  return {
    object: mesh,
    update: () => {
      mesh.setMatrixAt(ownIndex, context.aircraftMatrix);
      mesh.instanceMatrix.needsUpdate = true;
    },
  };
}
