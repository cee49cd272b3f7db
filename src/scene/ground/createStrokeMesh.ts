import { DoubleSide, Mesh } from 'three';

import { convertRectToVector, COVERAGE_GLSL, GROUND_GLSL } from './groundGlsl';
import { createStrokeGeometry, type Stroke } from './strokeGeometry';
import type { Rect } from '../../domain/geometry/rect';
import { ALPHA_BLENDING, createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vPosition;
varying vec4 vExtent; // Metres across and along from the stroke's centre, then half of its width and length.
varying vec4 vPaint;
`;

// Each stroke grows by one pixel on every side, so that the fragment shader sees every pixel that it touches.
const VERTEX_SHADER = /* glsl */ `
${VARYINGS_GLSL}
uniform float uViewportHeightPx;
attribute vec4 directions; // The miter, then the outward direction at an end.
attribute vec4 extent;
attribute vec4 paint;

float getPixelSizeM(vec2 point, vec2 direction) {
  vec2 offset = point - cameraPosition.xz;
  float distanceM = length(vec3(offset, cameraPosition.y));
  float pixelAngle = 2.0 / (projectionMatrix[1][1] * uViewportHeightPx);
  float foreshortening = 1.0 + abs(dot(offset, direction)) / cameraPosition.y;
  return distanceM * min(pixelAngle * foreshortening, 0.3);
}

void main() {
  vec2 side = directions.xy * extent.x;
  vec2 edge = position.xz + side * extent.z;
  float acrossM = extent.z + getPixelSizeM(edge, side);
  float capM = getPixelSizeM(edge, directions.zw) * length(directions.zw);
  vec2 point = position.xz + side * acrossM + directions.zw * capM;
  vPosition = vec3(point.x, 0.0, point.y);
  vExtent = vec4(extent.x * acrossM, extent.y + sign(extent.y) * capM, extent.zw);
  vPaint = paint;
  gl_Position = projectionMatrix * viewMatrix * vec4(vPosition, 1.0);
}
`;

const SURFACE_GLSL = /* glsl */ `
${VARYINGS_GLSL}${GROUND_GLSL}${COVERAGE_GLSL}
uniform vec4 uRunway; // The centre, then half of the size.

// Tyre rubber, from 0 to 1: streaks along the runway, densest in the two touchdown zones.
float getRubber(vec2 point) {
  vec2 offset = abs(point - uRunway.xy);
  float pastThresholdM = uRunway.z - offset.x;
  float zone = smoothstep(130.0, 370.0, pastThresholdM) * (1.0 - smoothstep(480.0, 1150.0, pastThresholdM));
  float tracks = 1.0 - smoothstep(1.0, 9.0, abs(offset.y - 3.5));
  vec2 streaks = sampleNoise(point, vec2(4100.0, 37.0));
  float rubber = tracks * (0.17 + 0.8 * zone) * (0.85 + 1.7 * streaks.x + streaks.y);
  return clamp(rubber, 0.0, 1.0) * step(0.0, pastThresholdM);
}
`;

const MAIN_GLSL = /* glsl */ `
const float FILTER_WIDTH_PX = 1.2;

void main() {
  vec2 extentDx = dFdx(vExtent.xy);
  vec2 extentDy = dFdy(vExtent.xy);
  vec2 footprint = FILTER_WIDTH_PX * sqrt(extentDx * extentDx + extentDy * extentDy);
  float coverage = getLineCoverage(vExtent.x, vExtent.z, footprint.x);
  coverage *= getLineCoverage(vExtent.y, vExtent.w, footprint.y);
  vec2 point = vec2(vPosition.x, -vPosition.z);
  vec4 surface = getSurface(point);
  vec3 up = vec3(0.0, 1.0, 0.0);
  #ifdef IS_WET
    float puddle = smoothstep(-0.15, 0.25, sampleNoise(point, vec2(43.0)).y);
    vec3 color = shadeSurface(surface.rgb * (0.75 - 0.2 * puddle), vPosition, up, 0.35 + 0.3 * puddle, 1.0);
  #else
    vec3 color = surface.rgb * getIrradiance(vPosition, up, 1.0);
  #endif
  gl_FragColor = vec4(encodeFoggedOutput(color, vPosition).rgb, surface.a * coverage);
}
`;

/**
 * Draws `strokes` on the ground in their order, antialiased by coverage.
 * `surfaceGlsl` defines `vec4 getSurface(vec2 point)`, the albedo and opacity at an airport position.
 */
export function createStrokeMesh(
  context: PartContext,
  runway: Rect,
  strokes: Stroke[],
  surfaceGlsl: string,
): Mesh {
  const { atmosphere, conditions, quality, textures, viewportHeightPx } = context;
  const material = createSceneMaterial(atmosphere, {
    ...ALPHA_BLENDING,
    side: DoubleSide,
    vertexShader: VERTEX_SHADER,
    fragmentShader: SURFACE_GLSL + surfaceGlsl + MAIN_GLSL,
    defines: { IS_WET: conditions.weather === 'lowVis', HAS_FINE_DETAIL: quality === 'full' },
    uniforms: {
      uGround: { value: textures.ground },
      uRunway: { value: convertRectToVector(runway) },
      uViewportHeightPx: { value: viewportHeightPx },
    },
  });
  return new Mesh(createStrokeGeometry(strokes), material);
}
