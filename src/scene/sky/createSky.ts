import { BackSide, BoxGeometry, Mesh, type WebGLRenderer } from 'three';

import { bakeSkyMap } from './bakeSkyMap';
import { SKY_MAP_GLSL } from './skyMapGlsl';
import { createSceneMaterial } from '../core/createSceneMaterial';
import { type PartContext, RENDER_ORDERS, type ScenePart } from '../core/scenePart';

const BOX_SIZE_M = 2000;

const VERTEX_SHADER = /* glsl */ `
varying vec3 vDirection;

void main() {
  vDirection = position;
  gl_Position = projectionMatrix * vec4(mat3(viewMatrix) * position, 1.0);
}
`;

// The sun, the moon and the stars are drawn for each pixel, since the map would blur them.
const FRAGMENT_SHADER = /* glsl */ `
${SKY_MAP_GLSL}
uniform sampler2D uSkyMap;
varying vec3 vDirection;

const float STAR_CELL_COUNT = 70.0;
// Twice life size, as the eye judges them near the horizon.
const float DISC_RADIUS_RAD = 0.011;

vec3 getHash(vec2 cell) {
  vec3 hash = fract(cell.xyx * vec3(0.1031, 0.103, 0.0973));
  hash += dot(hash, hash.yxz + 33.33);
  return fract((hash.xxy + hash.yzz) * hash.zyx);
}

vec3 getStars(vec2 mapPoint, float pixelRad) {
  vec2 point = (mapPoint + 1.0) * STAR_CELL_COUNT;
  vec3 hash = getHash(floor(point));
  float radius = min(max(pixelRad, 0.0007) * STAR_CELL_COUNT, 0.25);
  float coverage = 1.0 - smoothstep(0.0, radius, distance(fract(point), 0.25 + 0.5 * hash.xy));
  vec3 tint = mix(vec3(0.75, 0.85, 1.0), vec3(1.0, 0.9, 0.75), hash.x);
  return tint * coverage * (0.22 * hash.z * hash.z * hash.z + pow(hash.z, 30.0));
}

// The dark plains of the moon, as a few overlapping blots. offset is in disc radii.
float getMoonAlbedo(vec3 offset) {
  vec2 point = vec2(dot(offset, normalize(cross(uSunDirection, vec3(0.0, 1.0, 0.0)))), offset.y);
  float plains = 3.0 - smoothstep(0.1, 0.6, distance(point, vec2(-0.4, 0.25))) -
    smoothstep(0.1, 0.4, distance(point, vec2(0.25, 0.35))) -
    smoothstep(0.0, 0.3, distance(point, vec2(0.55, -0.05)));
  return 0.95 - 0.22 * min(plains, 1.0);
}

void main() {
  vec3 direction = normalize(vDirection);
  vec2 mapPoint = getMapPoint(direction);
  float pixelRad = length(dFdy(direction));
  vec4 sky = texture2D(uSkyMap, mapPoint * 0.5 + 0.5);

  vec3 offset = (direction - uSunDirection) / DISC_RADIUS_RAD;
  float radius = length(offset);
  float disc = clamp((1.0 - radius) * DISC_RADIUS_RAD / pixelRad + 0.5, 0.0, 1.0);
  float halo = 1.0 / (1.0 + 0.12 * radius * radius);
  vec3 light = vec3(0.0);
  if (uDarkness < 1.0) {
    light = (disc * vec3(4.0, 3.5, 2.5) + halo * uSunColor * 1.3) * sqrt(sky.a);
  } else {
    vec3 glow = halo * vec3(0.2, 0.24, 0.32) + getStars(mapPoint, pixelRad) * sky.a;
    light = (disc > 0.0 ? mix(glow, getMoonAlbedo(offset) * vec3(1.1, 1.08, 1.0), disc) : glow) * sqrt(sky.a);
  }
  vec3 color = sky.rgb + (1.0 - sky.rgb) * min(light, 1.0);
  if (direction.y <= 0.0) color = mapTone(getFogColor(direction));
  gl_FragColor = vec4(color + getDither(), 1.0);
}
`;

export function createSky(context: PartContext, renderer: WebGLRenderer): ScenePart {
  const material = createSceneMaterial(context.atmosphere, {
    side: BackSide,
    depthWrite: false,
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uSkyMap: { value: bakeSkyMap(context, renderer) } },
  });
  const mesh = new Mesh(new BoxGeometry(BOX_SIZE_M, BOX_SIZE_M, BOX_SIZE_M), material);
  mesh.frustumCulled = false;
  mesh.renderOrder = RENDER_ORDERS.sky;
  return { object: mesh };
}
