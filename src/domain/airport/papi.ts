import type { PapiUnit } from './airport';
import { AIMING_POINT_DISTANCE_M, RUNWAY_ENDS, RUNWAY_WIDTH_M } from './layout';
import { getDistance, getOffsetPoint, reversePose } from './pose';
import { convertToDegrees } from '../geometry/polar';
import type { Point } from '../geometry/rect';

const INNER_UNIT_OFFSET_M = RUNWAY_WIDTH_M / 2 + 15;
const UNIT_SPACING_M = 9;
/** From the outer unit to the inner one: 2°30', 2°50', 3°10' and 3°30'. */
const ANGLES_ARCMIN = [150, 170, 190, 210];

export type PapiColor = 'white' | 'red';

export interface EyePoint extends Point {
  heightM: number;
}

export const PAPI_UNITS: PapiUnit[] = RUNWAY_ENDS.flatMap((end) =>
  ANGLES_ARCMIN.map((angleArcmin, index) => ({
    position: getOffsetPoint(
      end,
      AIMING_POINT_DISTANCE_M,
      -INNER_UNIT_OFFSET_M - (ANGLES_ARCMIN.length - 1 - index) * UNIT_SPACING_M,
    ),
    heightM: 0.8,
    facingDeg: reversePose(end).headingDeg,
    angleDeg: angleArcmin / 60,
  })),
);

export function getPapiColor({ position, heightM, angleDeg }: PapiUnit, eye: EyePoint): PapiColor {
  const elevationDeg = convertToDegrees(Math.atan2(eye.heightM - heightM, getDistance(position, eye)));
  return elevationDeg > angleDeg ? 'white' : 'red';
}
