import {
  CustomBlending,
  OneFactor,
  OneMinusSrcAlphaFactor,
  OneMinusSrcColorFactor,
  ShaderMaterial,
  type ShaderMaterialParameters,
  SrcAlphaFactor,
  ZeroFactor,
} from 'three';

import type { Atmosphere } from './atmosphere';
import { ATMOSPHERE_GLSL, OUTPUT_GLSL } from './atmosphereGlsl';

// Blending leaves the alpha of the drawing buffer at 1, or the view behind it would show through.
const BLENDED = {
  blending: CustomBlending,
  blendSrcAlpha: ZeroFactor,
  blendDstAlpha: OneFactor,
  depthWrite: false,
} as const;

/** For decals and shadows. Without `transparent`, they are drawn among the opaque objects by renderOrder. */
export const ALPHA_BLENDING = {
  ...BLENDED,
  blendSrc: SrcAlphaFactor,
  blendDst: OneMinusSrcAlphaFactor,
} as const;

/** For lamps and halos: adds display values without clipping where they overlap. */
export const GLOW_BLENDING = {
  ...BLENDED,
  transparent: true,
  blendSrc: OneFactor,
  blendDst: OneMinusSrcColorFactor,
} as const;

interface SceneMaterialParameters extends ShaderMaterialParameters {
  vertexShader: string;
  fragmentShader: string;
}

/** A material whose shaders can call the functions of atmosphereGlsl.ts. */
export function createSceneMaterial(
  atmosphere: Atmosphere,
  parameters: SceneMaterialParameters,
): ShaderMaterial {
  return new ShaderMaterial({
    ...parameters,
    uniforms: { ...atmosphere.uniforms, ...parameters.uniforms },
    vertexShader: ATMOSPHERE_GLSL + parameters.vertexShader,
    fragmentShader: ATMOSPHERE_GLSL + OUTPUT_GLSL + parameters.fragmentShader,
  });
}
