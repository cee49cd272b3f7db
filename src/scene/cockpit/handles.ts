import { Group, type Material, Mesh, type Object3D, type Vector3 } from 'three';

import { foldLeftConsole, foldPedestal } from './deckFolding';
import { createRoundedBox, createTrimGeometry, createTube, type Trim, type TubeNode } from './trim';
import { convertToRadians, getPolarPoint } from '../../domain/geometry/polar';
import type { Point } from '../../domain/geometry/rect';
import type { AircraftPose } from '../../domain/scene/sceneFrame';

export interface Handles {
  object: Object3D;
  /** The deck point of the control that each mesh models. */
  deckPoints: Map<Object3D, Point>;
  update: (aircraft: AircraftPose) => void;
}

// The deck points of the left controls. The right ones are their mirror images.
const THRUST_LEVER = { x: -23, y: 813 };
const TILLER = { x: -657, y: 743 };
const SIDESTICK = { x: -657, y: 569 };

const LEVER_PIVOT_DEPTH = 160;
/** From the vertical, positive aft. */
const LEVER_IDLE_DEG = 16;
const LEVER_TAXI_TRAVEL_DEG = 12;
const TILLER_TRAVEL_DEG = 75;

function createThrustLever(): Trim[] {
  return [
    createRoundedBox('metal', [0, 235, 0], [11, 130, 24], 4),
    createTube('black', [-24, 305, 0, 19], [-8, 305, 0, 21], [12, 305, 0, 21]),
    // The reverser latch and the autothrust disconnect button.
    createRoundedBox('black', [0, 268, -26], [26, 12, 36], 5, 20),
    createTube('red', [-35, 305, 0, 8], [-28, 305, 0, 8]),
  ];
}

function createTiller(): Trim[] {
  const grip = [-55, -30, -5, 20, 45, 58].map((angleDeg): TubeNode => {
    const { x, y } = getPolarPoint({ x: 0, y: 0 }, 58, angleDeg);
    return [x, 38, y, 12];
  });
  return [
    createTube('black', [0, 0, 0, 27], [0, 26, 0, 24]),
    createTube('black', [0, 22, 0, 17], [-47, 37, -33, 12]),
    createTube('black', ...grip),
    createTube('frame', [0, 30, 0, 12], [0, 36, 0, 12]),
  ];
}

function createSidestick(): Trim[] {
  return [
    createTube('padding', [0, -10, 0, 46], [0, 14, 0, 34], [0, 34, 0, 16]),
    createTube(
      'black',
      [0, 30, 0, 24],
      [2, 48, -4, 17],
      [8, 95, -16, 21],
      [14, 135, -30, 18],
      [19, 160, -42, 25],
      [21, 172, -50, 23],
    ),
    createTube('red', [32, 166, -30, 7], [34, 173, -24, 7]),
  ];
}

export function createHandles(material: Material): Handles {
  const deckPoints = new Map<Object3D, Point>();

  function createPair(trims: Trim[], deckPoint: Point, pivot: Vector3): Mesh[] {
    const geometry = createTrimGeometry(trims);
    return [1, -1].map((sign) => {
      const mesh = new Mesh(geometry, material);
      mesh.position.copy(pivot).setX(pivot.x * sign);
      mesh.scale.x = sign;
      deckPoints.set(mesh, { x: deckPoint.x * sign, y: deckPoint.y });
      return mesh;
    });
  }

  const levers = createPair(
    createThrustLever(),
    THRUST_LEVER,
    foldPedestal(THRUST_LEVER, -LEVER_PIVOT_DEPTH),
  );
  const tillers = createPair(createTiller(), TILLER, foldLeftConsole(TILLER));
  const sidesticks = createPair(createSidestick(), SIDESTICK, foldLeftConsole(SIDESTICK));
  const [captainTiller] = tillers;

  function setThrust(thrust: number): void {
    for (const lever of levers)
      lever.rotation.x = convertToRadians(LEVER_IDLE_DEG - thrust * LEVER_TAXI_TRAVEL_DEG);
  }
  setThrust(0);

  return {
    object: new Group().add(...levers, ...tillers, ...sidesticks),
    deckPoints,
    update({ thrust, tiller }) {
      setThrust(thrust);
      // The two tillers are not linked.
      if (captainTiller) captainTiller.rotation.y = convertToRadians(-tiller * TILLER_TRAVEL_DEG);
    },
  };
}
