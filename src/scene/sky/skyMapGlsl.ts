import { FOG_DEPTH_M } from './lighting';

/**
 * The sky map is the upper hemisphere in stereographic projection, which has no seam and is finest at the
 * horizon. A map point runs from -1 to 1.
 */
export const SKY_MAP_GLSL = /* glsl */ `
const float HORIZON_RADIUS = 0.995;

vec2 getMapPoint(vec3 direction) {
  return HORIZON_RADIUS * direction.xz / (1.0 + max(direction.y, 0.0));
}

vec3 getMapDirection(vec2 mapPoint) {
  vec2 point = mapPoint / HORIZON_RADIUS;
  float radiusSquared = dot(point, point);
  return normalize(vec3(2.0 * point.x, max(1.0 - radiusSquared, 0.0), 2.0 * point.y));
}

// 0 at the horizon, where the sky therefore has exactly the colour of fogged ground.
float getSkyTransmittance(vec3 direction) {
  float pathM = ${FOG_DEPTH_M}.0 / max(direction.y, 0.001);
  return exp(-uExtinctionPerM * pathM) * smoothstep(0.0, 0.04, direction.y);
}
`;
