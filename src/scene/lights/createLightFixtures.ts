import { BoxGeometry, Color, InstancedMesh, Matrix4, Vector3, type Vector3Tuple } from 'three';

import type { Airport, AirportLight, PapiUnit } from '../../domain/airport/airport';
import { ELEVATED_LIGHT_HEIGHT_M } from '../../domain/airport/runwayLights';
import { convertToRadians } from '../../domain/geometry/polar';
import { createSceneMaterial } from '../core/createSceneMaterial';
import type { PartContext } from '../core/scenePart';

const SAFETY_YELLOW = new Color('#D9A514');
const SAFETY_ORANGE = new Color('#D9581A');
const HOOD_BLACK = new Color('#1A1A1A');
const POST_WIDTH_M = 0.09;

const VARYINGS_GLSL = /* glsl */ `
varying vec3 vWorldPosition;
varying vec3 vNormal;
varying vec3 vColor;
`;

const VERTEX_SHADER = /* glsl */ `
uniform float uViewportHeightPx;

void main() {
  // A box narrower than about a pixel would flicker, so it shrinks to nothing.
  float distanceM = distance(instanceMatrix[3].xyz, cameraPosition);
  float widthPx = length(instanceMatrix[0].xyz) * 0.5 * uViewportHeightPx * projectionMatrix[1][1] / distanceM;
  vWorldPosition = (instanceMatrix * vec4(position * smoothstep(0.5, 0.9, widthPx), 1.0)).xyz;
  vNormal = normalize(mat3(instanceMatrix) * normal);
  vColor = instanceColor;
  gl_Position = projectionMatrix * viewMatrix * vec4(vWorldPosition, 1.0);
}
`;

const FRAGMENT_SHADER = /* glsl */ `
void main() {
  gl_FragColor = encodeFoggedOutput(vColor * getIrradiance(vWorldPosition, vNormal, 1.0), vWorldPosition);
}
`;

interface FixtureBox {
  mount: AirportLight | PapiUnit;
  centerHeightM: number;
  /** Across the beam, upward and along the beam. */
  sizeM: Vector3Tuple;
  color: Color;
}

function planPost(mount: FixtureBox['mount'], widthM: number): FixtureBox {
  return {
    mount,
    centerHeightM: mount.heightM / 2,
    sizeM: [widthM, mount.heightM, widthM],
    color: SAFETY_YELLOW,
  };
}

function planPapiHousing(mount: PapiUnit): FixtureBox[] {
  return [
    planPost(mount, 0.2),
    { mount, centerHeightM: mount.heightM, sizeM: [1, 0.45, 0.7], color: SAFETY_ORANGE },
    { mount, centerHeightM: mount.heightM, sizeM: [0.84, 0.3, 0.76], color: HOOD_BLACK },
  ];
}

function planLightFixture(mount: AirportLight): FixtureBox[] {
  if (mount.system === 'obstacle' || mount.heightM < ELEVATED_LIGHT_HEIGHT_M) return [];
  const post = planPost(mount, POST_WIDTH_M);
  if (mount.system !== 'runwayGuard') return [post];
  return [post, { mount, centerHeightM: mount.heightM, sizeM: [0.6, 0.45, 0.2], color: HOOD_BLACK }];
}

/** The housings of the PAPI and, at full quality, the posts of the elevated lights. */
export function createLightFixtures(context: PartContext, { lights, papiUnits }: Airport): InstancedMesh {
  const lightBoxes = context.quality === 'full' ? lights.flatMap(planLightFixture) : [];
  const boxes = [...papiUnits.flatMap(planPapiHousing), ...lightBoxes];
  const material = createSceneMaterial(context.atmosphere, {
    uniforms: { uViewportHeightPx: { value: context.viewportHeightPx } },
    vertexShader: VARYINGS_GLSL + VERTEX_SHADER,
    fragmentShader: VARYINGS_GLSL + FRAGMENT_SHADER,
  });
  const mesh = new InstancedMesh(new BoxGeometry(), material, boxes.length);
  mesh.frustumCulled = false;
  const matrix = new Matrix4();
  const size = new Vector3();
  boxes.forEach(({ mount, centerHeightM, sizeM, color }, index) => {
    matrix.makeRotationY(-convertToRadians(mount.facingDeg ?? 0)).scale(size.fromArray(sizeM));
    mesh.setMatrixAt(index, matrix.setPosition(mount.position.x, centerHeightM, -mount.position.y));
    mesh.setColorAt(index, color);
  });
  return mesh;
}
