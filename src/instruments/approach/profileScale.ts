import { MARGIN, RUNWAY_LENGTH_NM } from './elements';
import type { ProfileDrawing } from '../../domain/content/approach';
import type { Point } from '../../domain/geometry/rect';

const PATH_GRADIENT_FT_PER_NM = 318;
const THRESHOLD_HEIGHT_FT = 50;
/** Where the 3° path meets the runway. */
const AIMING_POINT_NM = -THRESHOLD_HEIGHT_FT / PATH_GRADIENT_FT_PER_NM;

/** Below 1, it magnifies the last mile. Both axes use it, so the 3° path stays straight. */
const SCALE_EXPONENT = 0.62;
const AIMING_POINT_WIDTH_FRACTION = 0.76;
const AUTOLAND_AIMING_POINT_WIDTH_FRACTION = 0.64;
const TOP_Y = 34;
/** Holds the fix labels and the mode band. */
const FOOTER_HEIGHT = 54;

export interface ProfileScale {
  width: number;
  height: number;
  topY: number;
  groundY: number;
  /** The path at the left edge. */
  start: Point;
  descentStart: Point;
  aimingPoint: Point;
  getX: (distanceNm: number) => number;
  getY: (heightFt: number) => number;
  getPathPoint: (distanceNm: number) => Point;
}

export function getDescentDistanceNm(heightFt: number): number {
  return (heightFt - THRESHOLD_HEIGHT_FT) / PATH_GRADIENT_FT_PER_NM;
}

export function getPathHeightFt({ platformHeightFt = Infinity }: ProfileDrawing, distanceNm: number): number {
  const descentHeightFt = THRESHOLD_HEIGHT_FT + distanceNm * PATH_GRADIENT_FT_PER_NM;
  return Math.max(0, Math.min(platformHeightFt, descentHeightFt));
}

export function createProfileScale(drawing: ProfileDrawing, width: number): ProfileScale {
  const height = Math.round(Math.min(140 + 0.34 * width, 320));
  const groundY = height - FOOTER_HEIGHT;
  const aimingPointX =
    width * (drawing.isAutoland ? AUTOLAND_AIMING_POINT_WIDTH_FRACTION : AIMING_POINT_WIDTH_FRACTION);
  const topHeightFt = drawing.outboundHeightFt ?? getPathHeightFt(drawing, drawing.startDistanceNm);

  function getX(distanceNm: number): number {
    const offsetNm = distanceNm - AIMING_POINT_NM;
    if (offsetNm < 0) {
      return (
        aimingPointX - (offsetNm / (RUNWAY_LENGTH_NM + AIMING_POINT_NM)) * (width - MARGIN - aimingPointX)
      );
    }
    const fraction = (offsetNm / (drawing.startDistanceNm - AIMING_POINT_NM)) ** SCALE_EXPONENT;
    return aimingPointX - fraction * (aimingPointX - MARGIN);
  }

  function getY(heightFt: number): number {
    return groundY - (heightFt / topHeightFt) ** SCALE_EXPONENT * (groundY - TOP_Y);
  }

  function getPathPoint(distanceNm: number): Point {
    return { x: getX(distanceNm), y: getY(getPathHeightFt(drawing, distanceNm)) };
  }

  const start = getPathPoint(drawing.startDistanceNm);
  const descentStart = drawing.platformHeightFt
    ? getPathPoint(getDescentDistanceNm(drawing.platformHeightFt))
    : start;
  const aimingPoint = { x: aimingPointX, y: groundY };
  return { width, height, topY: TOP_Y, groundY, start, descentStart, aimingPoint, getX, getY, getPathPoint };
}
