import { DataTexture, LinearFilter, LinearMipmapLinearFilter, Mesh, RepeatWrapping } from 'three';

import { FIELD_GRID_GLSL } from './fieldGrid';
import { FIELD_MAP_SIZE, type FieldMap } from './fieldMap';
import { convertRectToVector, COVERAGE_GLSL, GROUND_GLSL } from './groundGlsl';
import { createTerrainGeometry } from './terrainGeometry';
import { getCenter, type Rect } from '../../domain/geometry/rect';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const VERTEX_SHADER = /* glsl */ `
varying vec3 vPosition;
varying vec3 vNormal;

void main() {
  vPosition = position;
  vNormal = normal;
  gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
${GROUND_GLSL}${COVERAGE_GLSL}${FIELD_GRID_GLSL}
uniform sampler2D uFields;
uniform vec4 uAirfield; // The centre, then half of the size.
varying vec3 vPosition;
varying vec3 vNormal;

const float CORNER_RADIUS_M = 70.0;
const float ROAD_OFFSET_M = -12.0;
const float HEDGE_HALF_WIDTH = 0.022;

int getHedgeBits(vec2 cell) {
  return int(texelFetch(uFields, ivec2(mod(cell, ${FIELD_MAP_SIZE}.0)), 0).a * 255.0 + 0.5);
}

vec3 getFarmland(vec2 grid, vec2 gridDx, vec2 gridDy, vec2 noise) {
  vec2 footprint = abs(gridDx) + abs(gridDy) + 1e-5;
  vec2 corner = floor(grid + 0.5);
  vec2 offset = grid - corner;
  // Linear filtering is narrowed to one pixel at the edges of a cell.
  vec2 uv = (corner + clamp(offset / min(footprint, 1.0), -0.5, 0.5)) / ${FIELD_MAP_SIZE}.0;
  vec3 crop = textureGrad(uFields, uv, gridDx / ${FIELD_MAP_SIZE}.0, gridDy / ${FIELD_MAP_SIZE}.0).rgb;
  crop = pow(crop, vec3(2.2));
  float wood = 1.0 - smoothstep(0.06, 0.085, crop.g);
  crop *= 1.0 + 0.45 * noise.y + (0.15 + 2.2 * wood) * noise.x;
  crop *= 1.0 - 0.16 * (1.0 - wood) * getStripeCoverage(grid.x * 9.0, 0.2, footprint.x * 9.0);

  float halfWidth = HEDGE_HALF_WIDTH * (1.0 + 2.5 * noise.x);
  float westHedge = float(getHedgeBits(vec2(corner.x, floor(grid.y))) & 1);
  float southHedge = float(getHedgeBits(vec2(floor(grid.x), corner.y)) >> 1);
  float hedge = max(
    westHedge * getLineCoverage(offset.x, halfWidth, footprint.x),
    southHedge * getLineCoverage(offset.y, halfWidth, footprint.y));
  return mix(crop, vec3(0.018, 0.034, 0.014), hedge);
}

vec3 getMownGrass(vec2 point, float footprintY, vec2 broadNoise, vec2 mediumNoise) {
  float dryness = smoothstep(-0.25, 0.4, broadNoise.y + 0.7 * mediumNoise.y);
  vec3 grass = mix(vec3(0.07, 0.118, 0.032), vec3(0.145, 0.155, 0.055), dryness);
  return grass * (0.93 + 0.14 * getStripeCoverage(point.y / 11.0, 0.5, footprintY / 11.0));
}

void main() {
  vec2 point = vec2(vPosition.x, -vPosition.z);
  vec2 broadNoise = sampleNoise(point, vec2(1370.0));
  vec2 mediumNoise = sampleNoise(point, vec2(61.0));
  vec2 cornerOffset = abs(point - uAirfield.xy) - uAirfield.zw + CORNER_RADIUS_M;
  float outsideM = length(max(cornerOffset, 0.0)) - CORNER_RADIUS_M;
  float footprintM = fwidth(outsideM) + 1e-3;
  vec2 grid = convertToGrid(point);
  vec2 gridDx = dFdx(grid);
  vec2 gridDy = dFdy(grid);

  vec3 albedo = getMownGrass(point, fwidth(point.y), broadNoise, mediumNoise);
  float farmland = clamp(outsideM / footprintM + 0.5, 0.0, 1.0);
  if (farmland > 0.0) albedo = mix(albedo, getFarmland(grid, gridDx, gridDy, broadNoise), farmland);
  albedo *= 1.0 + 0.75 * mediumNoise.x;
  #ifdef HAS_FINE_DETAIL
    vec2 fineNoise = sampleNoise(point, vec2(9.7));
    albedo *= 1.0 + 0.8 * fineNoise.x + 0.35 * fineNoise.y;
  #endif
  albedo = mix(albedo, vec3(0.17, 0.165, 0.155), getLineCoverage(outsideM - ROAD_OFFSET_M, 3.0, footprintM));
  gl_FragColor = encodeFoggedOutput(albedo * getIrradiance(vPosition, normalize(vNormal), 1.0), vPosition);
}
`;

/** Each texel is a cell's colour, with its hedges as two bits of alpha. */
function createFieldTexture(getCell: FieldMap): DataTexture {
  const texels = new Uint8Array(FIELD_MAP_SIZE ** 2 * 4);
  for (let index = 0; index < FIELD_MAP_SIZE ** 2; index++) {
    const cell = getCell(index % FIELD_MAP_SIZE, Math.floor(index / FIELD_MAP_SIZE));
    texels.set(cell.field.color, index * 4);
    texels[index * 4 + 3] = Number(cell.hasWestHedge) + 2 * Number(cell.hasSouthHedge);
  }
  const texture = new DataTexture(texels, FIELD_MAP_SIZE, FIELD_MAP_SIZE);
  texture.wrapS = texture.wrapT = RepeatWrapping;
  texture.magFilter = LinearFilter;
  texture.minFilter = LinearMipmapLinearFilter;
  texture.generateMipmaps = true;
  texture.needsUpdate = true;
  return texture;
}

/** Mown grass within `airfield`, a road around its edge, then farmland and hills. */
export function createTerrain(context: PartContext, airfield: Rect, fieldMap: FieldMap): Mesh {
  const { atmosphere, quality, textures } = context;
  const material = createSceneMaterial(atmosphere, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    defines: { HAS_FINE_DETAIL: quality === 'full' },
    uniforms: {
      uGround: { value: textures.ground },
      uFields: { value: createFieldTexture(fieldMap) },
      uAirfield: { value: convertRectToVector(airfield) },
    },
    depthWrite: false,
  });
  return new Mesh(createTerrainGeometry(getCenter(airfield)), material);
}
