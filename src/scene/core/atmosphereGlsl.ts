import { HORIZON_DISTANCE_M } from './scenePart';
import { FLOODLIGHT_MASTS } from '../../domain/airport/layout';

/** One row, from west to east. */
const MASTS_GLSL = FLOODLIGHT_MASTS.map(
  ({ position, heightM }) => `vec3(${position.x}, ${heightM}, ${-position.y})`,
);

// Colours are linear and already exposed: a white surface in daylight is near 1, and at night near 0.03.
// Positions, normals and directions are in world coordinates; normals and directions have unit length.

const UNIFORMS_GLSL = /* glsl */ `
uniform vec3 uSunDirection; // Towards the sun, or the moon at night.
uniform vec3 uSunColor; // What it adds to a white surface that faces it.
uniform vec3 uSkyColor; // What the sky adds to a white horizontal surface.
uniform vec3 uFogColor;
uniform vec3 uSunwardFogColor;
uniform float uExtinctionPerM;
uniform float uLampRangeFactor;
uniform float uDarkness; // 0 by day, about 0.6 at dusk, 1 at night.
uniform vec3 uTaxiLightPosition;
uniform vec3 uTaxiLightDirection;
`;

const FOG_GLSL = /* glsl */ `
// The fraction of an object's contrast that remains: 0.05 at visibilityM.
float getTransmittance(float distanceM) {
  float horizonFade = smoothstep(${HORIZON_DISTANCE_M * 0.6}.0, ${HORIZON_DISTANCE_M}.0, distanceM);
  return exp(-uExtinctionPerM * distanceM) * (1.0 - horizonFade);
}

// Multiplies a lamp's brightness.
float getLightTransmittance(float distanceM) {
  return exp(-uExtinctionPerM * distanceM / uLampRangeFactor);
}

// The strength of a lamp's halo, from 0 in clear air to 1 in fog. Multiply it by getLightTransmittance.
float getLightGlow(float distanceM) {
  return 1.0 - exp(-uExtinctionPerM * (distanceM + 120.0));
}

vec3 getFogColor(vec3 direction) {
  float sunward = 0.5 + 0.5 * dot(direction, uSunDirection);
  sunward *= sunward;
  return mix(uFogColor, uSunwardFogColor, sunward * sunward);
}

vec3 applyFog(vec3 color, vec3 worldPosition) {
  vec3 offset = worldPosition - cameraPosition;
  float distanceM = length(offset);
  return mix(getFogColor(offset / distanceM), color, getTransmittance(distanceM));
}
`;

const LIGHTING_GLSL = /* glsl */ `
// The sky and the ground, blurred, for reflections.
vec3 getEnvironmentColor(vec3 direction) {
  vec3 sky = mix(getFogColor(direction), uSkyColor, smoothstep(0.0, 0.5, direction.y));
  vec3 ground = (uSkyColor + uSunColor * uSunDirection.y) * vec3(0.17, 0.17, 0.14);
  return mix(ground, sky, smoothstep(-0.12, 0.02, direction.y));
}

vec3 getAmbientLight(vec3 normal) {
  vec3 ground = (uSkyColor + uSunColor * uSunDirection.y) * vec3(0.2, 0.2, 0.17);
  vec3 sky = mix(uSkyColor, getFogColor(normal), 0.35 * (1.0 - abs(normal.y)));
  return mix(ground, sky, 0.5 + 0.5 * normal.y);
}

vec3 getTaxiLight(vec3 worldPosition, vec3 normal) {
  vec3 offset = worldPosition - uTaxiLightPosition;
  float distanceSquared = dot(offset, offset) + 0.01;
  vec3 direction = offset * inversesqrt(distanceSquared);
  float beam = smoothstep(0.84, 1.0, dot(direction, uTaxiLightDirection));
  // Rough pavement scatters grazing light back to its source, which the constant term stands for.
  float incidence = clamp(0.55 - 0.6 * dot(normal, direction), 0.0, 1.0);
  return vec3(1.0, 0.93, 0.8) * (uDarkness * beam * beam * incidence * 2200.0 / (distanceSquared + 700.0));
}

float getMastLight(vec3 toMast, vec3 normal) {
  float distanceSquared = dot(toMast, toMast) + 1.0;
  // The constant term is the light that the concrete reflects.
  float incidence = 0.17 + max(dot(normal, toMast) * inversesqrt(distanceSquared), 0.0);
  return incidence * 2000.0 / (distanceSquared + 1500.0);
}

vec3 getFloodlight(vec3 worldPosition, vec3 normal) {
  vec3 fromRow = worldPosition - clamp(worldPosition, ${MASTS_GLSL.at(0)}, ${MASTS_GLSL.at(-1)});
  float reach = 1.0 - smoothstep(70.0, 210.0, length(fromRow.xz));
  if (reach <= 0.0) return vec3(0.0);
  float light = ${MASTS_GLSL.map((mast) => `getMastLight(${mast} - worldPosition, normal)`).join(' + ')};
  // The lamps face the apron, to the south.
  float beam = mix(0.12, 1.0, smoothstep(-16.0, -2.0, fromRow.z));
  return vec3(1.0, 0.84, 0.64) * (light * beam * reach * uDarkness * uDarkness);
}

// All diffuse light; multiply it by the albedo. sunVisibility is 0 in shadow and 1 outside it.
vec3 getIrradiance(vec3 worldPosition, vec3 normal, float sunVisibility) {
  vec3 light = getAmbientLight(normal) + uSunColor * (max(dot(normal, uSunDirection), 0.0) * sunVisibility);
  if (uDarkness > 0.0) light += getTaxiLight(worldPosition, normal) + getFloodlight(worldPosition, normal);
  return light;
}

// Diffuse light, the sun's highlight and the sky's reflection. gloss is 0 for matt, 0.7 for paint, 1 for glass.
vec3 shadeSurface(vec3 albedo, vec3 worldPosition, vec3 normal, float gloss, float sunVisibility) {
  vec3 toEye = normalize(cameraPosition - worldPosition);
  float fresnel = gloss * (0.05 + 0.7 * gloss * pow(1.0 - clamp(dot(normal, toEye), 0.0, 1.0), 5.0));
  float shininess = exp2(2.0 + 7.0 * gloss);
  float highlight = pow(max(dot(normal, normalize(toEye + uSunDirection)), 0.0), shininess);
  highlight *= gloss * (shininess + 8.0) * 0.006 * sunVisibility * max(dot(normal, uSunDirection), 0.0);
  vec3 diffuse = albedo * getIrradiance(worldPosition, normal, sunVisibility);
  return mix(diffuse, getEnvironmentColor(reflect(-toEye, normal)), fresnel) + uSunColor * highlight;
}

// Linear light to display values: a filmic shoulder, then the sRGB curve.
vec3 mapTone(vec3 color) {
  vec3 exposed = max(color, 0.0);
  vec3 compressed = 1.0 - exp(-exposed * (1.15 + 0.55 * exposed));
  return max(1.055 * pow(compressed, vec3(1.0 / 2.4)) - 0.055, min(compressed * 12.92, 0.04));
}
`;

/** Precedes every vertex and fragment shader. */
export const ATMOSPHERE_GLSL = UNIFORMS_GLSL + FOG_GLSL + LIGHTING_GLSL;

/** Precedes every fragment shader. */
export const OUTPUT_GLSL = /* glsl */ `
// Noise of one 8-bit step, which hides banding.
float getDither() {
  return (fract(52.9829189 * fract(dot(gl_FragCoord.xy, vec2(0.06711056, 0.00583715)))) - 0.5) * 1.5 / 255.0;
}

// The value of gl_FragColor for linear light that crosses no fog, as in the cockpit.
vec4 encodeOutput(vec3 color) {
  return vec4(mapTone(color) + getDither(), 1.0);
}

// The value of gl_FragColor for a lit surface outside.
vec4 encodeFoggedOutput(vec3 color, vec3 worldPosition) {
  return encodeOutput(applyFog(color, worldPosition));
}
`;
