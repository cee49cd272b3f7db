import {
  InstancedBufferAttribute,
  InstancedBufferGeometry,
  MathUtils,
  Mesh,
  OneMinusSrcAlphaFactor,
  PlaneGeometry,
  type Texture,
  ZeroFactor,
} from 'three';

import type { ClearSky } from './clearSky';
import { SKY_MAP_GLSL } from './skyMapGlsl';
import { NOISE_GLSL } from './skyNoise';
import { WEATHER_SETTINGS } from './skySettings';
import { createRandom } from '../../domain/random/createRandom';
import { ALPHA_BLENDING, createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const BASE_HEIGHT_KM = 1.5;
const DISTANCE_RANGE_KM = { min: 5, max: 36 };
const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** Returns the centre of the base and the radius of each cloud in kilometres, from far to near. */
function scatterClouds(cloudCount: number): Float32Array {
  const getRandom = createRandom(27);
  const clouds = Array.from({ length: cloudCount }, (_, index) => {
    const distanceKm = MathUtils.lerp(
      DISTANCE_RANGE_KM.max,
      DISTANCE_RANGE_KM.min,
      (index / cloudCount) ** 0.7,
    );
    const azimuthRad = index * GOLDEN_ANGLE_RAD + getRandom() * 0.5;
    const radiusKm = (0.45 + getRandom() ** 2) * (0.7 + distanceKm / 25);
    return [Math.cos(azimuthRad) * distanceKm, BASE_HEIGHT_KM, Math.sin(azimuthRad) * distanceKm, radiusKm];
  });
  return new Float32Array(clouds.flat());
}

const VERTEX_SHADER = /* glsl */ `
${SKY_MAP_GLSL}
attribute vec4 cloud;
varying vec4 vCloud;
varying vec2 vMapPoint;

void main() {
  vec3 direction = normalize(cloud.xyz);
  float mapRadius = 1.15 * cloud.w / length(cloud.xyz) / (1.0 + direction.y);
  vCloud = cloud;
  vMapPoint = getMapPoint(direction) + position.xy * mapRadius;
  gl_Position = vec4(vMapPoint, 0.0, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
${SKY_MAP_GLSL}
${NOISE_GLSL}
uniform vec3 uCloudSunlight;
varying vec4 vCloud;
varying vec2 vMapPoint;

const int STEP_COUNT = 20;
// The half axes of the ellipsoid that holds a cloud, in cloud radii.
const vec3 EXTENT = vec3(1.0, 0.62, 1.0);

// Positive inside: a dome with a flat base, eroded by noise. point is in cloud radii from the base's centre.
float getDepth(vec3 point) {
  float dome = 1.0 - length(point / EXTENT);
  float erosion = getFractalNoise(point * 3.4 + vCloud.xzw * 5.0);
  return min(dome - 1.5 * max(erosion - 0.26, 0.0), (point.y + 0.06 - 0.1 * erosion) * 3.0);
}

void main() {
  vec3 direction = getMapDirection(vMapPoint);
  vec3 eye = -vCloud.xyz / vCloud.w;
  vec3 scaledDirection = direction / EXTENT;
  float scale = dot(scaledDirection, scaledDirection);
  float middle = -dot(eye / EXTENT, scaledDirection) / scale;
  vec3 nearest = (eye + direction * middle) / EXTENT;
  float halfChordSquared = (1.0 - dot(nearest, nearest)) / scale;
  if (halfChordSquared <= 0.0) discard;
  float end = middle + sqrt(halfChordSquared);
  float start = max(middle - sqrt(halfChordSquared), (-0.05 - eye.y) / max(direction.y, 0.001));
  if (start >= end) discard;

  float stepLength = (end - start) / float(STEP_COUNT);
  float forwardScattering = 1.0 + 1.5 * pow(max(dot(direction, uSunDirection), 0.0), 8.0);
  vec3 color = vec3(0.0);
  float opacity = 0.0;
  for (int index = 0; index < STEP_COUNT && opacity < 0.98; index++) {
    vec3 point = eye + direction * (start + (float(index) + 0.5) * stepLength);
    float depth = getDepth(point);
    if (depth <= 0.0) continue;
    float shadow = max(getDepth(point + uSunDirection * 0.12) + 0.06, 0.0);
    float height = smoothstep(-0.05, 0.3, point.y);
    vec3 light = uCloudSunlight * forwardScattering * exp(-shadow * 6.0) * mix(0.35, 1.0, height) +
      mix(uFogColor * 0.55, uSkyColor * 0.6 + uFogColor * 0.3, height);
    float coverage = (1.0 - opacity) * (1.0 - exp(-min(depth, 0.2) * stepLength * 75.0));
    color += light * coverage;
    opacity += coverage;
  }
  if (opacity <= 0.0) discard;
  float clarity = getSkyTransmittance(direction) * exp(-length(vCloud.xyz) / 90.0);
  gl_FragColor = vec4(mapTone(color / opacity), opacity * clarity);
}
`;

/** Ray-marches fair-weather clouds into the sky map, one quad for each. */
export function createCumulus({ atmosphere, conditions }: PartContext, sky: ClearSky, noise: Texture): Mesh {
  const { cumulusCount } = WEATHER_SETTINGS[conditions.weather];
  const quad = new PlaneGeometry(2, 2);
  const geometry = new InstancedBufferGeometry()
    .setIndex(quad.index)
    .setAttribute('position', quad.getAttribute('position'))
    .setAttribute('cloud', new InstancedBufferAttribute(scatterClouds(cumulusCount), 4));
  geometry.instanceCount = cumulusCount;
  const material = createSceneMaterial(atmosphere, {
    ...ALPHA_BLENDING,
    // A cloud also lowers the map's alpha, which hides the stars behind it.
    blendSrcAlpha: ZeroFactor,
    blendDstAlpha: OneMinusSrcAlphaFactor,
    transparent: true,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uNoise: { value: noise }, uCloudSunlight: { value: sky.getSunlight(BASE_HEIGHT_KM) } },
  });
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}
