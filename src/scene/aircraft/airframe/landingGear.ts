import { loftAerofoil, THIN_PLATE_DETAIL } from './aerofoil';
import { FINISHES, type Finish } from './finishes';
import {
  addMirrorImages,
  revolveProfile,
  type AirframePoint,
  type Axis,
  type Detail,
  type RevolvedProfile,
  type Surface,
} from './surface';
import { AIRCRAFT_GEOMETRY } from '../../../domain/scene/sceneFrame';

export const MAIN_GEAR_STATION_M = AIRCRAFT_GEOMETRY.noseForwardM;
export const NOSE_GEAR_STATION_M = MAIN_GEAR_STATION_M - AIRCRAFT_GEOMETRY.wheelbaseM;

interface WheelPair {
  radiusM: number;
  widthM: number;
  spacingM: number;
}

const MAIN_WHEELS: WheelPair = { radiusM: 0.58, widthM: 0.43, spacingM: 0.93 };
const NOSE_WHEELS: WheelPair = { radiusM: 0.38, widthM: 0.22, spacingM: 0.5 };

// Fractions of the wheel's width and radius.
// prettier-ignore
const TYRE_PROFILE: RevolvedProfile = [
  [-0.4, 0.5], [-0.5, 0.75], [-0.3, 1], [0.3, 1], [0.5, 0.75], [0.4, 0.5],
];
// prettier-ignore
const HUB_PROFILE: RevolvedProfile = [[0.4, 0.5], [0.22, 0.36], [0.42, 0]];

function createStrut(
  start: AirframePoint,
  end: AirframePoint,
  radiusM: number,
  detail: Detail,
  finish: Finish = FINISHES.gearPaint,
): Surface {
  const direction: AirframePoint = [end[0] - start[0], end[1] - start[1], end[2] - start[2]];
  const profile: RevolvedProfile = [
    [0, radiusM],
    [Math.hypot(...direction), radiusM],
  ];
  return revolveProfile(profile, { origin: start, direction }, 10 * detail, finish);
}

function createWheelPair(wheels: WheelPair, rightM: number, stationM: number, detail: Detail): Surface[] {
  const { radiusM, widthM, spacingM } = wheels;
  const getCenter = (side: number): AirframePoint => [rightM + (side * spacingM) / 2, radiusM, stationM];
  const revolvePart = (profile: RevolvedProfile, axis: Axis, finish: Finish): Surface => {
    const scaledProfile: RevolvedProfile = profile.map(([axial, radius]) => [
      axial * widthM,
      radius * radiusM,
    ]);
    return revolveProfile(scaledProfile, axis, 20 * detail, finish);
  };
  return [
    ...[-1, 1].flatMap((side) => {
      const axis: Axis = { origin: getCenter(side), direction: [side, 0, 0] };
      return [
        revolvePart(TYRE_PROFILE, axis, FINISHES.rubber),
        revolvePart(HUB_PROFILE, axis, FINISHES.gearPaint),
      ];
    }),
    createStrut(getCenter(-1), getCenter(1), 0.2 * radiusM, detail),
  ];
}

export function createRightMainGear(detail: Detail): Surface[] {
  const rightM = AIRCRAFT_GEOMETRY.trackM / 2;
  const getLegPoint = (heightM: number, aftM = 0): AirframePoint => [
    rightM,
    heightM,
    MAIN_GEAR_STATION_M + aftM,
  ];
  const door = loftAerofoil(
    [
      [rightM + 0.24, 1.3, MAIN_GEAR_STATION_M - 0.28, 0.56, 0.06, 90],
      [rightM + 0.4, 2.9, MAIN_GEAR_STATION_M - 0.5, 1, 0.04, 90],
    ],
    THIN_PLATE_DETAIL,
    FINISHES.greyPaint,
  );
  return [
    ...createWheelPair(MAIN_WHEELS, rightM, MAIN_GEAR_STATION_M, detail),
    createStrut(getLegPoint(0.5), getLegPoint(1.3), 0.1, detail, FINISHES.polishedMetal),
    createStrut(getLegPoint(1.2), getLegPoint(2.95), 0.16, detail),
    createStrut(getLegPoint(1.45), [2, 2.5, MAIN_GEAR_STATION_M], 0.07, detail),
    createStrut(getLegPoint(0.6), getLegPoint(1, -0.5), 0.05, detail),
    createStrut(getLegPoint(1, -0.5), getLegPoint(1.4), 0.05, detail),
    door,
  ];
}

/** The part of the nose gear that turns with the steering. */
export function createNoseWheels(detail: Detail): Surface[] {
  const axleCenter: AirframePoint = [0, NOSE_WHEELS.radiusM, NOSE_GEAR_STATION_M];
  const legBottom: AirframePoint = [0, 1.05, NOSE_GEAR_STATION_M];
  const torqueLinkJoint: AirframePoint = [0, 0.75, NOSE_GEAR_STATION_M + 0.35];
  return [
    ...createWheelPair(NOSE_WHEELS, 0, NOSE_GEAR_STATION_M, detail),
    createStrut(axleCenter, legBottom, 0.065, detail, FINISHES.polishedMetal),
    createStrut(axleCenter, torqueLinkJoint, 0.035, detail),
    createStrut(torqueLinkJoint, legBottom, 0.035, detail),
  ];
}

export function createNoseGearLeg(detail: Detail): Surface[] {
  const door = loftAerofoil(
    [
      [0.42, 1.28, NOSE_GEAR_STATION_M + 0.05, 0.85, 0.03, 90],
      [0.34, 1.85, NOSE_GEAR_STATION_M - 0.05, 1.05, 0.03, 90],
    ],
    THIN_PLATE_DETAIL,
    FINISHES.whitePaint,
  );
  return [
    createStrut([0, 0.9, NOSE_GEAR_STATION_M], [0, 1.9, NOSE_GEAR_STATION_M + 0.1], 0.11, detail),
    createStrut([0, 1.2, NOSE_GEAR_STATION_M], [0, 1.95, NOSE_GEAR_STATION_M - 1], 0.055, detail),
    ...addMirrorImages([door]),
  ];
}
