import { DoubleSide, type Matrix4, OneFactor, type ShaderMaterial } from 'three';

import { INTERIOR_LIGHT_GLSL, SURFACE_LIGHT_GLSL } from './interiorLightGlsl';
import { ALPHA_BLENDING, createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

/** Samples a larger mipmap than the default, which keeps small legends readable. */
const SHARPNESS_BIAS = '-0.6';

export function createTrimMaterial(
  { atmosphere, quality }: PartContext,
  worldToCockpit: Matrix4,
): ShaderMaterial {
  return createSceneMaterial(atmosphere, {
    side: DoubleSide,
    defines: { SUN_PATCHES: quality === 'full' },
    uniforms: { uWorldToCockpit: { value: worldToCockpit } },
    vertexShader: /* glsl */ `${INTERIOR_LIGHT_GLSL}
      attribute vec3 albedo;
      varying vec3 vReflectance;
      void main() {
        lightVertex();
        // A satin finish reflects more at a grazing angle, which outlines the dark parts.
        vec3 toEye = normalize((modelViewMatrix * vec4(position, 1.0)).xyz);
        float grazing = 1.0 - abs(dot(toEye, normalize(normalMatrix * normal + 1e-6)));
        vReflectance = albedo + 0.03 * grazing * grazing;
      }`,
    fragmentShader: /* glsl */ `${SURFACE_LIGHT_GLSL}
      varying vec3 vReflectance;
      void main() {
        gl_FragColor = encodeOutput(vReflectance * getSurfaceLight());
      }`,
  });
}

export function createPanelMaterial(
  { atmosphere, quality, textures }: PartContext,
  worldToCockpit: Matrix4,
): ShaderMaterial {
  return createSceneMaterial(atmosphere, {
    side: DoubleSide,
    defines: { SUN_PATCHES: quality === 'full' },
    uniforms: {
      uWorldToCockpit: { value: worldToCockpit },
      uPanels: { value: textures['cockpit-panels'] },
      uLights: { value: textures['cockpit-lights'] },
    },
    vertexShader: /* glsl */ `${INTERIOR_LIGHT_GLSL}
      varying vec2 vUv;
      void main() {
        vUv = uv;
        lightVertex();
      }`,
    fragmentShader: /* glsl */ `${SURFACE_LIGHT_GLSL}
      uniform sampler2D uPanels;
      uniform sampler2D uLights;
      varying vec2 vUv;
      void main() {
        vec3 albedo = texture2D(uPanels, vUv, ${SHARPNESS_BIAS}).rgb;
        vec3 lights = texture2D(uLights, vUv, ${SHARPNESS_BIAS}).rgb;
        // By day the lit legends keep their printed colour.
        vec3 emission = mix(albedo * max(lights.r, lights.g) * 0.6, lights * 1.2, uDarkness);
        gl_FragColor = encodeOutput(albedo * getSurfaceLight() + emission);
      }`,
  });
}

export function createDisplayMaterial({ atmosphere, textures }: PartContext): ShaderMaterial {
  return createSceneMaterial(atmosphere, {
    ...ALPHA_BLENDING,
    // The atlas is transparent black between its marks, so its mipmaps are premultiplied.
    blendSrc: OneFactor,
    side: DoubleSide,
    uniforms: { uDisplays: { value: textures['cockpit-displays'] } },
    vertexShader: /* glsl */ `
      varying vec2 vUv;
      void main() {
        vUv = uv;
        gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
      }`,
    fragmentShader: /* glsl */ `
      uniform sampler2D uDisplays;
      varying vec2 vUv;
      void main() {
        vec4 layer = texture2D(uDisplays, vUv, ${SHARPNESS_BIAS});
        vec3 glass = (vec3(0.001, 0.0015, 0.004) + uSkyColor * 0.008) * layer.a;
        gl_FragColor = vec4(mapTone(layer.rgb * mix(1.0, 0.7, uDarkness) + glass), layer.a);
      }`,
  });
}
