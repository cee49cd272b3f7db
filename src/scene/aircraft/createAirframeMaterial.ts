import { DoubleSide, type ShaderMaterial } from 'three';

import { SILHOUETTE_GLSL } from './silhouetteGlsl';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vWorldPosition;
varying vec3 vLocalPosition;
varying vec3 vLocalSunDirection;
varying vec3 vNormal;
varying vec2 vUv;
varying vec3 vPaintColor;
varying vec2 vFinish;
varying vec4 vTint;
`;

const VERTEX_SHADER = /* glsl */ `
attribute vec3 paintColor;
attribute vec2 finish;

void main() {
  mat4 localToWorld = modelMatrix;
  vTint = vec4(0.0);
  #ifdef USE_INSTANCING_COLOR
    localToWorld = instanceMatrix;
    vTint = vec4(instanceColor, 1.0);
  #endif
  vWorldPosition = (localToWorld * vec4(position, 1.0)).xyz;
  vLocalPosition = position;
  vLocalSunDirection = uSunDirection * mat3(localToWorld);
  vNormal = mat3(localToWorld) * normal;
  vUv = uv;
  vPaintColor = paintColor;
  vFinish = finish;
  gl_Position = projectionMatrix * viewMatrix * vec4(vWorldPosition, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
const vec3 CABIN_LIGHT = vec3(1.0, 0.72, 0.38);
const vec3 LOGO_LIGHT = vec3(1.0, 0.95, 0.85);
// Stands for the airport's stray light, without which the airframe would vanish at night.
const vec3 NIGHT_FILL_LIGHT = vec3(0.035, 0.04, 0.055);

// Replaces the livery's blues with the tint, and keeps its whites and greys.
vec3 applyTint(vec3 albedo) {
  float blueness = max(albedo.b - 1.15 * albedo.r, 0.0);
  return mix(albedo, min(albedo.r + vTint.rgb * 1.6 * sqrt(blueness), 0.9), vTint.a * smoothstep(0.0, 0.03, blueness));
}

// Each outline shades only the parts that lie clear of its own plane.
float getSunVisibility() {
  vec3 point = vLocalPosition;
  float clearanceM = abs(point.x) - mix(2.1, 0.5, smoothstep(12.0, 14.0, point.z));
  float profileShadow = getProfileShadow(point, vLocalSunDirection) * smoothstep(0.0, 0.4, clearanceM);
  float planformShadow = getPlanformShadow(point, vLocalSunDirection) * (1.0 - smoothstep(2.2, 2.7, point.y));
  return 1.0 - max(profileShadow, planformShadow);
}

// Lamps in the tailplane shine up at the fin.
float getLogoLight() {
  vec2 offset = (vLocalPosition.zy - vec2(15.6, 7.6)) / vec2(3.0, 3.4);
  return exp(-dot(offset, offset)) * smoothstep(5.6, 6.4, vLocalPosition.y);
}

void main() {
  vec4 texel = texture2D(uLivery, vUv);
  vec3 albedo = applyTint(texel.rgb * vPaintColor);
  vec3 normal = normalize(vNormal + vec3(0.0, 1e-5, 0.0)) * (gl_FrontFacing ? 1.0 : -1.0);
  vec3 reflection = reflect(normalize(vWorldPosition - cameraPosition), normal);

  vec3 color = shadeSurface(albedo * 0.88, vWorldPosition, normal, 0.75 * vFinish.x, getSunVisibility());
  color = mix(color, albedo * getEnvironmentColor(reflection), 0.8 * vFinish.y);
  color *= mix(0.65, 1.0, smoothstep(0.5, 3.6, vLocalPosition.y + normal.y));

  vec3 lampLight = NIGHT_FILL_LIGHT * (1.0 + 0.7 * normal.y) + 0.7 * LOGO_LIGHT * getLogoLight();
  // The livery is transparent where light shines through it.
  color += uDarkness * (albedo * lampLight + 1.8 * CABIN_LIGHT * (1.0 - texel.a));
  gl_FragColor = encodeFoggedOutput(color, vWorldPosition);
}
`;

/** An instanced mesh with this material shows its instance colours in place of the livery's blues. */
export function createAirframeMaterial({ atmosphere, textures }: PartContext): ShaderMaterial {
  return createSceneMaterial(atmosphere, {
    uniforms: { uLivery: { value: textures.livery } },
    vertexShader: VARYINGS_GLSL + VERTEX_SHADER,
    fragmentShader: VARYINGS_GLSL + SILHOUETTE_GLSL + FRAGMENT_SHADER,
    side: DoubleSide,
  });
}
