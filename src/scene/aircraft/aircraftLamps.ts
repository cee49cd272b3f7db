import type { Vector3Tuple } from 'three';

import { MAIN_GEAR_STATION_M } from './airframe/landingGear';
import type { AirframePoint } from './airframe/surface';
import { TAXI_LIGHT_POSITION } from '../core/atmosphere';
import type { Flash, Lamp } from '../lights/lamp';

const FORWARD: Vector3Tuple = [0, 0, -1];
const AFT: Vector3Tuple = [0, 0, 1];

// The wing strobes flash twice, and the beacons flash between them.
const FIRST_STROBE_FLASH: Flash = { periodS: 1, offsetS: 0.5, durationS: 0.05 };
const SECOND_STROBE_FLASH: Flash = { periodS: 1, offsetS: 0.62, durationS: 0.05 };
const BEACON_FLASH: Flash = { periodS: 1, offsetS: 0, durationS: 0.14 };

const NAVIGATION_LIGHT = { intensity: 2, daylightFraction: 0.25, radiusM: 0.12 };
const STROBE = { color: 'xenon', intensity: 6, daylightFraction: 0.6, radiusM: 0.3 } as const;
const BEACON = {
  color: 'red',
  intensity: 4,
  daylightFraction: 0.2,
  radiusM: 0.2,
  flash: BEACON_FLASH,
} as const;

function getLampPosition([rightM, heightM, stationM]: AirframePoint): Vector3Tuple {
  return [rightM, heightM, stationM - MAIN_GEAR_STATION_M];
}

/** `side` is -1 for the left wing and 1 for the right. */
function createWingtipLamps(side: number): Lamp[] {
  const strobePosition = getLampPosition([side * 17.1, 4.2, 20.5]);
  return [
    {
      ...NAVIGATION_LIGHT,
      position: getLampPosition([side * 16.85, 4.2, 20.25]),
      color: side < 0 ? 'red' : 'green',
    },
    { ...STROBE, position: strobePosition, flash: FIRST_STROBE_FLASH },
    { ...STROBE, position: strobePosition, flash: SECOND_STROBE_FLASH },
  ];
}

export const WING_LAMPS: Lamp[] = [...createWingtipLamps(-1), ...createWingtipLamps(1)];

export const FUSELAGE_LAMPS: Lamp[] = [
  { ...BEACON, position: getLampPosition([0, 5.98, 15.6]) },
  { ...BEACON, position: getLampPosition([0, 1.33, 16.4]) },
  {
    ...NAVIGATION_LIGHT,
    position: getLampPosition([0, 4.52, 37.5]),
    color: 'white',
    beam: { direction: AFT, halfAngleDeg: 100 },
  },
  { ...STROBE, position: getLampPosition([0, 4.45, 37.3]), flash: FIRST_STROBE_FLASH },
  {
    position: [TAXI_LIGHT_POSITION.x, TAXI_LIGHT_POSITION.y - 0.2, TAXI_LIGHT_POSITION.z],
    color: 'white',
    intensity: 6,
    daylightFraction: 0.3,
    radiusM: 0.2,
    beam: { direction: FORWARD, halfAngleDeg: 85 },
  },
];
