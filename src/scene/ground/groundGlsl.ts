import { Vector4 } from 'three';

import { getCenter, type Rect } from '../../domain/geometry/rect';

/** Returns the form in which shaders take a rectangle: its centre, then half of its size. */
export function convertRectToVector(rect: Rect): Vector4 {
  const { x, y } = getCenter(rect);
  return new Vector4(x, y, rect.width / 2, rect.height / 2);
}

/** For fragment shaders that have the `ground` texture as uGround. */
export const GROUND_GLSL = /* glsl */ `
uniform sampler2D uGround;

// Fine grain in x and blotches in y, each from -0.5 to 0.5. The pattern repeats after periodM.
vec2 sampleNoise(vec2 positionM, vec2 periodM) {
  vec2 uv = positionM / periodM;
  #ifdef HAS_FINE_DETAIL
    // The ground is foreshortened along the screen's y axis, so two sharper samples share that footprint.
    vec2 uvDx = dFdx(uv);
    vec2 uvDy = dFdy(uv);
    vec2 first = textureGrad(uGround, uv - 0.25 * uvDy, uvDx, 0.4 * uvDy).rg;
    vec2 second = textureGrad(uGround, uv + 0.25 * uvDy, uvDx, 0.4 * uvDy).rg;
    return 0.5 * (first + second) - 0.5;
  #else
    return texture2D(uGround, uv).rg - 0.5;
  #endif
}
`;

export const COVERAGE_GLSL = /* glsl */ `
// The fraction of a pixel, footprint wide and offset from a line's centre, that the line covers.
float getLineCoverage(float offset, float halfWidth, float footprint) {
  float overlap = min(offset + 0.5 * footprint, halfWidth) - max(offset - 0.5 * footprint, -halfWidth);
  return max(overlap, 0.0) / max(footprint, 1e-5);
}

// The same for stripes that start at every integer and are duty wide.
float getStripeCoverage(float position, float duty, float footprint) {
  float width = max(footprint, 1e-3);
  vec2 ends = fract(position) + vec2(-0.5, 0.5) * width;
  vec2 integral = floor(ends) * duty + min(fract(ends), duty);
  return (integral.y - integral.x) / width;
}
`;
