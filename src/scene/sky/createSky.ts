import { BackSide, BoxGeometry, Mesh } from 'three';

import { createSceneMaterial } from '../core/createSceneMaterial';
import { type PartContext, RENDER_ORDERS, type ScenePart } from '../core/scenePart';

export function createSky({ atmosphere }: PartContext): ScenePart {
  const material = createSceneMaterial(atmosphere, {
    side: BackSide,
    depthWrite: false,
    vertexShader: `varying vec3 vDirection;
      void main() { vDirection = position; gl_Position = (projectionMatrix * vec4(mat3(viewMatrix) * position, 1.0)).xyww; }`,
    fragmentShader: `varying vec3 vDirection;
      void main() { vec3 d = normalize(vDirection); gl_FragColor = encodeOutput(mix(getFogColor(d), uSkyColor * vec3(0.5, 0.8, 1.3), smoothstep(0.0, 0.4, d.y))); }`,
  });
  const mesh = new Mesh(new BoxGeometry(2000, 2000, 2000), material);
  mesh.frustumCulled = false;
  mesh.renderOrder = RENDER_ORDERS.sky;
  return { object: mesh };
}
