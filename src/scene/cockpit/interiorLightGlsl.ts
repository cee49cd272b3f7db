import type { Vector3 } from 'three';

import { WINDOW_BAYS } from './windows';

function formatVector({ x, y, z }: Vector3, sign: number): string {
  return `vec3(${[x * sign, y, z].map((value) => value.toFixed(3)).join(', ')})`;
}

const WINDOW_COUNT = 2 * WINDOW_BAYS.length;

const WINDOW_CALLS_GLSL = WINDOW_BAYS.flatMap(({ center, outwardNormal, across, upward }, bayIndex) =>
  [1, -1].map((sign, sideIndex) => {
    const vectors = [center, outwardNormal, across, upward].map((vector) => formatVector(vector, sign));
    const visibility = bayIndex === 0 ? 'windscreenVisibility' : 'openness';
    return `vSunRays[${2 * bayIndex + sideIndex}] = addWindow(${vectors.join(', ')}, ${visibility});`;
  }),
).join('\n  ');

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vFrontLight;
varying vec3 vBackLight;
varying float vSunIncidence;
// Where the ray to the sun crosses each window, from -1 to 1 between its edges, and the ray's strength.
varying vec3 vSunRays[${WINDOW_COUNT}];
`;

/** For a vertex shader: `lightVertex()` sets the light on both sides of the surface, and gl_Position. */
export const INTERIOR_LIGHT_GLSL = /* glsl */ `${VARYINGS_GLSL}
uniform mat4 uWorldToCockpit;

const vec3 DOME_LIGHT_POSITION = vec3(0.0, 330.0, 150.0);
const vec3 FLOOD_COLOR = vec3(1.0, 0.72, 0.48);

vec3 point = vec3(0.0);
vec3 surfaceNormal = vec3(0.0);
vec3 sunDirection = vec3(0.0);
vec3 daylight = vec3(0.0);

// wrap is the share of the light that reaches a surface which is edge-on to it.
void addLight(vec3 color, vec3 direction, float wrap) {
  float incidence = dot(surfaceNormal, direction) * (1.0 - wrap);
  vFrontLight += color * max(wrap + incidence, 0.0);
  vBackLight += color * max(wrap - incidence, 0.0);
}

// A window is a disc of sky, which is brighter where it faces the sun. Returns its entry of vSunRays.
vec3 addWindow(vec3 center, vec3 outwardNormal, vec3 across, vec3 upward, float visibility) {
  float area = length(cross(across, upward));
  float sunFacing = dot(outwardNormal, sunDirection);
  vec3 offset = center + outwardNormal * 60.0 - point;
  vec3 direction = normalize(offset);
  float coverage = area / (3.14 * dot(offset, offset) + area) * (0.3 + 0.7 * abs(dot(direction, outwardNormal)));
  vec3 radiance = daylight + uSunColor * max(sunFacing, 0.0) * 0.6;
  addLight(radiance * coverage * visibility * 1.9, direction, 0.08);

  vec3 crossing = point - center + sunDirection * dot(center - point, outwardNormal) / max(sunFacing, 0.05);
  vec2 paneCoordinates = 2.0 * vec2(dot(crossing, across) / dot(across, across), dot(crossing, upward) / dot(upward, upward));
  return vec3(paneCoordinates, smoothstep(0.05, 0.2, sunFacing) * smoothstep(0.4, 1.0, visibility));
}

// Ambient occlusion: towards the floor, in the footwells, and under the glareshield.
float getOpenness(float underGlareshield) {
  float floorShade = mix(0.3, 1.0, smoothstep(-1200.0, -620.0, point.y));
  float footwell = smoothstep(620.0, 800.0, -point.z) * smoothstep(680.0, 800.0, -point.y);
  return floorShade * (1.0 - 0.6 * footwell) * (1.0 - 0.72 * underGlareshield);
}

void lightVertex() {
  mat4 modelToCockpit = uWorldToCockpit * modelMatrix;
  point = (modelToCockpit * vec4(position, 1.0)).xyz;
  surfaceNormal = normalize(mat3(modelToCockpit) * normal + 1e-6);
  sunDirection = normalize(mat3(uWorldToCockpit) * uSunDirection);
  vec3 outsideLight = 0.6 * uSkyColor + 0.4 * uFogColor + 0.25 * uSunColor * uSunDirection.y;
  daylight = mix(outsideLight, vec3(dot(outsideLight, vec3(0.33))), 0.45);
  vFrontLight = vec3(0.0);
  vBackLight = vec3(0.0);

  float belowSill = smoothstep(315.0, 350.0, -point.y);
  float underGlareshield = belowSill * smoothstep(690.0, 770.0, -point.z);
  float openness = getOpenness(underGlareshield);
  float windscreenVisibility = 1.0 - belowSill * smoothstep(100.0, 600.0, -point.z);
  vSunIncidence = dot(surfaceNormal, sunDirection);
  ${WINDOW_CALLS_GLSL}
  // What the lining reflects comes mostly from behind the pilots.
  addLight(daylight * openness * 0.75, vec3(0.0, 0.5, 0.866), 0.55);

  vec3 domeOffset = DOME_LIGHT_POSITION - point;
  addLight(FLOOD_COLOR * uDarkness * openness * 0.075, normalize(domeOffset), 0.35);
  // The main panel's flood lights are under the glareshield.
  float panelFlood = underGlareshield * (1.0 - smoothstep(420.0, 680.0, -point.y)) * (1.0 - smoothstep(650.0, 850.0, abs(point.x)));
  addLight(FLOOD_COLOR * uDarkness * panelFlood * 0.24, vec3(0.0, 0.5, 0.866), 0.3);

  gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
}
`;

/** For a fragment shader. Patches of direct sunlight are drawn where SUN_PATCHES is defined. */
export const SURFACE_LIGHT_GLSL = /* glsl */ `${VARYINGS_GLSL}
vec3 getSurfaceLight() {
  vec3 light = gl_FrontFacing ? vFrontLight : vBackLight;
#ifdef SUN_PATCHES
  float sunVisibility = 0.0;
  for (int index = 0; index < ${WINDOW_COUNT}; index++) {
    vec2 inside = 1.0 - smoothstep(0.8, 0.87, abs(vSunRays[index].xy));
    sunVisibility += inside.x * inside.y * vSunRays[index].z;
  }
  light += uSunColor * (0.7 * sunVisibility * max(gl_FrontFacing ? vSunIncidence : -vSunIncidence, 0.0));
#endif
  return light;
}
`;
