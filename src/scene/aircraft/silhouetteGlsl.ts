import { MAIN_GEAR_STATION_M } from './airframe/landingGear';
import { getLiveryUv, LIVERY_REGIONS } from './liveryAtlas';

const REGION = LIVERY_REGIONS.silhouettes;
const { extent } = REGION;
const START_UV = getLiveryUv(REGION, extent.x, extent.y);
const END_UV = getLiveryUv(REGION, extent.x + extent.width, extent.y + extent.height);

function formatVec2(x: number, y: number): string {
  return `vec2(${x.toFixed(5)}, ${y.toFixed(5)})`;
}

// The airframe casts shadows as two flat outlines: one level with the wing and one on the centre line.
// Points and directions are in aircraft coordinates.
export const SILHOUETTE_GLSL = /* glsl */ `
uniform sampler2D uLivery;

const float PLANFORM_HEIGHT_M = 3.6;

vec3 sampleSilhouettes(float aftM, float acrossM) {
  vec2 offset = vec2(aftM, acrossM) - ${formatVec2(extent.x - MAIN_GEAR_STATION_M, extent.y)};
  vec2 fraction = clamp(offset / ${formatVec2(extent.width, extent.height)}, 0.01, 0.99);
  vec2 uv = mix(${formatVec2(START_UV.x, START_UV.y)}, ${formatVec2(END_UV.x, END_UV.y)}, fraction);
  return textureLod(uLivery, uv, 0.0).rgb;
}

float getPlanformShadow(vec3 point, vec3 toSun) {
  vec3 hit = point + toSun * ((PLANFORM_HEIGHT_M - point.y) / max(toSun.y, 0.01));
  return sampleSilhouettes(hit.z, hit.x).r;
}

float getProfileShadow(vec3 point, vec3 toSun) {
  if (point.x * toSun.x >= 0.0) return 0.0;
  vec3 hit = point - toSun * (point.x / toSun.x);
  return sampleSilhouettes(hit.z, hit.y).g;
}

float getGroundOcclusion(vec3 point) {
  return sampleSilhouettes(point.z, point.x).b;
}
`;
