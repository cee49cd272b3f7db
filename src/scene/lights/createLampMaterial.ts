import { OneMinusSrcAlphaFactor, type ShaderMaterial } from 'three';

import type { SceneConditions, SceneQuality } from '../../domain/scene/sceneConfig';
import { createSceneMaterial, GLOW_BLENDING } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

/** Airfield lighting is on by day below this visibility. */
const DAYTIME_LIGHTING_VISIBILITY_M = 5000;
/** Against daylight the lamps run brighter than at night, which is level 1. */
const DAYTIME_LIGHTING_LEVEL = 4;
const HALO_SCALES: Record<SceneQuality, number> = { full: 1, reduced: 0.65 };

const VARYINGS_GLSL = /* glsl */ `
varying vec2 vCorner;
varying vec3 vColor;
varying float vHaloToCoreRatio;
varying float vCoreBrightness;
varying float vHaloBrightness;
`;

const VERTEX_SHADER = /* glsl */ `
attribute vec3 lampPosition;
attribute vec3 lampColor;
attribute vec4 lampOutput; // intensity, daylightFraction, radiusM, glareRadiusM
attribute vec4 lampBeam; // direction, cosine of halfAngleDeg
attribute vec3 lampFlash; // periodS, offsetS, durationS
attribute float lampLevel;

uniform float uTimeS;
uniform float uViewportHeightPx;
uniform float uHaloScale;
uniform float uLightingLevel;

// Keeps a lamp in front of the surface that it is mounted on.
const float DEPTH_OFFSET_M = 0.6;
const float FOG_HALO_RADIUS_M = 1.5;
// The distance at which a lamp of intensity 1 has faded to half.
const float RANGE_M = 900.0;
const float GLARE_RADIUS_RAD = 0.0007;

float getBrightness(vec3 toEye) {
  float alignment = dot(toEye, mat3(modelMatrix) * lampBeam.xyz);
  float beam = smoothstep(lampBeam.w, mix(lampBeam.w, 1.0, 0.7), alignment);
  float flash = mod(uTimeS - lampFlash.y, lampFlash.x) < lampFlash.z ? 1.0 : 0.0;
  return lampOutput.x * mix(lampOutput.y, 1.0, uLightingLevel) * lampLevel * beam * flash;
}

void main() {
  vec4 worldPosition = modelMatrix * vec4(lampPosition, 1.0);
  vec3 toEye = cameraPosition - worldPosition.xyz;
  float distanceM = length(toEye);
  float pixelsPerM = 0.5 * uViewportHeightPx * projectionMatrix[1][1] / distanceM;

  // A core below a pixel or so would flicker, so a distant lamp keeps its size and dims instead.
  float lensRadiusPx = clamp(GLARE_RADIUS_RAD * distanceM, lampOutput.z, lampOutput.w) * pixelsPerM;
  float coreRadiusPx = length(vec2(lensRadiusPx, max(0.95, 0.0015 * uViewportHeightPx)));
  float brightness = getBrightness(toEye / distanceM) * getLightTransmittance(distanceM);
  brightness *= pow(lensRadiusPx / coreRadiusPx, 0.6);
  // Weak lamps fade first, so that the taxiways do not outshine the runway from the approach.
  brightness /= 1.0 + pow(distanceM / (RANGE_M * lampOutput.x * lampOutput.x), 2.0);

  float glow = getLightGlow(distanceM);
  float haloRadiusPx = coreRadiusPx * (3.5 + 5.0 * uDarkness * sqrt(lensRadiusPx / coreRadiusPx) + 2.5 * glow);
  haloRadiusPx += glow * FOG_HALO_RADIUS_M * sqrt(lampOutput.x) * pixelsPerM;
  haloRadiusPx = max(min(haloRadiusPx * uHaloScale, 0.25 * uViewportHeightPx), 2.5 * coreRadiusPx);

  vCorner = position.xy;
  vColor = lampColor;
  vHaloToCoreRatio = haloRadiusPx / coreRadiusPx;
  vCoreBrightness = 4.0 * brightness;
  vHaloBrightness = min(brightness, 2.5) * (0.4 + 0.15 * glow) * mix(0.4, 1.0, uDarkness);

  vec4 viewPosition = viewMatrix * worldPosition;
  viewPosition.xyz *= 1.0 - DEPTH_OFFSET_M / distanceM;
  float haloRadiusM = haloRadiusPx * -viewPosition.z / (0.5 * uViewportHeightPx * projectionMatrix[1][1]);
  // A dark lamp collapses to a point, which covers no pixel.
  viewPosition.xy += position.xy * haloRadiusM * step(0.002, brightness);
  gl_Position = projectionMatrix * viewPosition;
}
`;

const FRAGMENT_SHADER = /* glsl */ `
void main() {
  float haloDistance = length(vCorner);
  float coreDistance = haloDistance * vHaloToCoreRatio;
  float falloff = max(1.0 - haloDistance, 0.0);
  float core = vCoreBrightness * exp(-1.6 * coreDistance * coreDistance);
  float halo = vHaloBrightness * falloff * falloff * (0.35 + 0.65 * falloff * falloff);
  vec3 color = 1.0 - exp(-vColor * (core + halo));
  gl_FragColor = vec4(color, max(color.r, max(color.g, color.b)));
}
`;

function getLightingLevel({ timeOfDay, visibilityM }: SceneConditions): number {
  if (timeOfDay !== 'day') return 1;
  return visibilityM < DAYTIME_LIGHTING_VISIBILITY_M ? DAYTIME_LIGHTING_LEVEL : 0;
}

/** `time` is the uniform, in seconds, that times the flashes. */
export function createLampMaterial(context: PartContext, time: { value: number }): ShaderMaterial {
  return createSceneMaterial(context.atmosphere, {
    ...GLOW_BLENDING,
    // A core covers what is behind it, so a red lamp stays red against daylight.
    blendDst: OneMinusSrcAlphaFactor,
    uniforms: {
      uTimeS: time,
      uViewportHeightPx: { value: context.viewportHeightPx },
      uHaloScale: { value: HALO_SCALES[context.quality] },
      uLightingLevel: { value: getLightingLevel(context.conditions) },
    },
    vertexShader: VARYINGS_GLSL + VERTEX_SHADER,
    fragmentShader: VARYINGS_GLSL + FRAGMENT_SHADER,
  });
}
