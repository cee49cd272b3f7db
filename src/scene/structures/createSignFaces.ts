import { BufferGeometry, Float32BufferAttribute, Mesh, NoColorSpace } from 'three';

import { getGlyphCell, GLYPH_COLUMN_COUNT } from './glyphAtlas';
import { calculateLegendWidthM, layOutLegend } from './signLegend';
import { QUAD_CORNERS } from './solids';
import { createWorldTransform, type Structure } from './structureModel';
import type { SignSegment } from '../../domain/airport/airport';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const YELLOW = [0.95, 0.58, 0.01];
const BLACK = [0.006, 0.006, 0.006];
const COLORS: Record<SignSegment['kind'], { ink: number[]; background: number[] }> = {
  mandatory: { ink: [1, 1, 1], background: [0.5, 0.008, 0.008] },
  location: { ink: YELLOW, background: BLACK },
  direction: { ink: BLACK, background: YELLOW },
};

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vPosition;
varying vec2 vUv;
varying vec3 vInk;
varying vec3 vBackground;
`;

const VERTEX_SHADER = /* glsl */ `
${VARYINGS_GLSL}
attribute vec3 ink;
attribute vec3 background;

void main() {
  vPosition = position;
  vUv = uv;
  vInk = ink;
  vBackground = background;
  gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
}
`;

// A face is lit from within, so it is equally bright at any time of day.
const FRAGMENT_SHADER = /* glsl */ `
${VARYINGS_GLSL}
uniform sampler2D uGlyphs;
const float SHARPENING_MIP_BIAS = -0.6;

void main() {
  float coverage = texture2D(uGlyphs, vUv, SHARPENING_MIP_BIAS).r;
  gl_FragColor = mix(encodeFoggedOutput(vBackground, vPosition), encodeFoggedOutput(vInk, vPosition), coverage);
}
`;

/** Each glyph is one opaque quad that spans the height of its face. */
function createFaceGeometry(structures: Structure[]): BufferGeometry {
  const positions: number[] = [];
  const uvs: number[] = [];
  const inks: number[] = [];
  const backgrounds: number[] = [];
  for (const structure of structures) {
    const convertToWorld = createWorldTransform(structure);
    for (const { segments, center, heightM } of structure.model.signFaces ?? []) {
      let leftM = center[0] - calculateLegendWidthM(segments, heightM) / 2;
      for (const { glyph, kind, width } of layOutLegend(segments)) {
        const { column, row } = getGlyphCell(glyph);
        for (const [u, v] of QUAD_CORNERS) {
          positions.push(
            ...convertToWorld([leftM + u * width * heightM, center[1] + (v - 0.5) * heightM, center[2]]),
          );
          uvs.push(
            (column + 0.5 + (u - 0.5) * width) / GLYPH_COLUMN_COUNT,
            1 - (row + 1 - v) / GLYPH_COLUMN_COUNT,
          );
          inks.push(...COLORS[kind].ink);
          backgrounds.push(...COLORS[kind].background);
        }
        leftM += width * heightM;
      }
    }
  }
  return new BufferGeometry()
    .setAttribute('position', new Float32BufferAttribute(positions, 3))
    .setAttribute('uv', new Float32BufferAttribute(uvs, 2))
    .setAttribute('ink', new Float32BufferAttribute(inks, 3))
    .setAttribute('background', new Float32BufferAttribute(backgrounds, 3));
}

export function createSignFaces({ atmosphere, textures }: PartContext, structures: Structure[]): Mesh {
  textures.signs.colorSpace = NoColorSpace;
  textures.signs.anisotropy = 1;
  const material = createSceneMaterial(atmosphere, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: { uGlyphs: { value: textures.signs } },
  });
  return new Mesh(createFaceGeometry(structures), material);
}
