import { DoubleSide, Mesh } from 'three';

import { PATTERNS } from './finishes';
import { createStructureGeometry } from './structureGeometry';
import type { Structure } from './structureModel';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';
import { COVERAGE_GLSL, GROUND_GLSL } from '../ground/groundGlsl';

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vPosition;
flat varying vec3 vNormal;
flat varying vec4 vFinish;
`;

const VERTEX_SHADER = /* glsl */ `
${VARYINGS_GLSL}
attribute vec4 finish;

void main() {
  vPosition = position;
  vNormal = faceforward(normalize(normal), position - cameraPosition, normal);
  vFinish = finish;
  gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
${VARYINGS_GLSL}${GROUND_GLSL}${COVERAGE_GLSL}
const vec3 ROOM_LIGHT = vec3(1.0, 0.7, 0.38);
const float HALL_FLOOR_M = 4.4;
const float HALL_CEILING_M = 17.5;
const float HALL_DEPTH_M = 16.0;

float getGridCoverage(vec2 wall, vec2 footprintM, vec2 spacingM, float lineWidthM) {
  vec2 grid = wall / spacingM;
  vec2 footprint = footprintM / spacingM;
  vec2 duty = lineWidthM / spacingM;
  return max(getStripeCoverage(grid.x, duty.x, footprint.x), getStripeCoverage(grid.y, duty.y, footprint.y));
}

// Follows the line of sight into the hall, to shop fronts and a gallery on its back wall, with parallax.
vec3 getHallColor(vec2 wall, vec2 footprintM, vec3 tangent) {
  vec3 sight = normalize(vPosition - cameraPosition);
  vec2 slope = vec2(dot(sight, tangent), sight.y) / max(-dot(sight, vNormal), 0.15);
  vec2 back = wall + slope * HALL_DEPTH_M;
  vec2 middle = wall + slope * HALL_DEPTH_M * 0.3;
  float level = (back.y - HALL_FLOOR_M) / 4.6;
  float shops = getStripeCoverage(back.x / 9.0, 0.78, footprintM.x / 9.0);
  shops *= getStripeCoverage(level, 0.6, footprintM.y / 4.6) * step(0.0, level) * step(level, 2.0);
  vec3 shopLight = mix(ROOM_LIGHT, vec3(0.85, 0.9, 0.9), 0.5 + 0.5 * sin(floor(back.x / 9.0) * 2.4 + floor(level)));
  vec3 color = ROOM_LIGHT * (0.16 + 0.4 * smoothstep(9.0, HALL_CEILING_M, back.y)) + shopLight * shops * 0.5;
  float columns = getStripeCoverage(middle.x / 14.0, 0.06, footprintM.x / 14.0);
  float seats = getStripeCoverage(middle.x / 4.7, 0.7, footprintM.x / 4.7) * step(middle.y, HALL_FLOOR_M + 1.3);
  return color * (1.0 - 0.7 * max(columns, seats));
}

vec3 shadeGlass(vec3 interior, float cloudiness) {
  vec3 mirrored = reflect(normalize(vPosition - cameraPosition), vNormal);
  vec3 reflection = getEnvironmentColor(normalize(mirrored + vec3(0.0, 0.1 + 0.3 * cloudiness, 0.0)));
  return shadeSurface(vFinish.rgb, vPosition, vNormal, 0.9, 1.0) + reflection * vFinish.rgb * 2.1 + interior;
}

void main() {
  int pattern = int(vFinish.a + 0.5);
  bool isWall = abs(vNormal.y) < 0.7;
  vec3 tangent = isWall ? normalize(vec3(vNormal.z, 0.0, -vNormal.x)) : vec3(0.0, 0.0, 1.0);
  vec2 wall = vec2(dot(vPosition, tangent), isWall ? vPosition.y : vPosition.x);
  vec2 footprintM = fwidth(wall);
  float stain = sampleNoise(wall, vec2(47.0, 90.0)).y;
  float occlusion = isWall ? 0.68 + 0.32 * smoothstep(0.0, 3.5, vPosition.y) : 1.0;
  vec3 light = getIrradiance(vPosition, vNormal, 1.0) * occlusion;
  vec3 color = vFinish.rgb * light * (0.9 + 0.2 * stain);

  if (pattern == ${PATTERNS.cladding}) {
    color *= 1.0 - 0.25 * getStripeCoverage(wall.x / 0.6, 0.3, footprintM.x / 0.6);
    color *= 1.0 - 0.3 * getGridCoverage(wall, footprintM, vec2(6.0), 0.12);
  } else if (pattern == ${PATTERNS.panels}) {
    color *= 1.0 - 0.35 * getGridCoverage(wall, footprintM, vec2(3.0, 2.1), 0.06);
  } else if (pattern == ${PATTERNS.curtainWall}) {
    vec3 glass = shadeGlass(getHallColor(wall, footprintM, tangent) * mix(0.11, 0.8, uDarkness), stain);
    color = mix(glass, light * 0.33, getGridCoverage(wall, footprintM, vec2(2.4, 2.6), 0.13));
  } else if (pattern == ${PATTERNS.walkwayGlass}) {
    vec3 glass = shadeGlass(ROOM_LIGHT * 0.45 * uDarkness, stain);
    color = mix(glass, light * 0.5, getStripeCoverage(wall.x / 1.8, 0.12, footprintM.x / 1.8));
  } else if (pattern == ${PATTERNS.tintedGlass}) {
    color = shadeGlass(vec3(0.03, 0.065, 0.06) * uDarkness, stain);
  } else if (pattern == ${PATTERNS.lamp}) {
    color += vFinish.rgb * 5.0 * uDarkness;
  }
  gl_FragColor = encodeFoggedOutput(color, vPosition);
}
`;

export function createSolids({ atmosphere, textures }: PartContext, structures: Structure[]): Mesh {
  const material = createSceneMaterial(atmosphere, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uGround: { value: textures.ground } },
    side: DoubleSide,
  });
  return new Mesh(createStructureGeometry(structures), material);
}
