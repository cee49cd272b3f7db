import type { MapPosition, NdMode } from './ndProps';
import { convertToRadians, getPolarPoint } from '../../../../domain/geometry/polar';
import type { Point } from '../../../../domain/geometry/rect';
import { createLinePath } from '../../../paths';
import { clipPolygon, clipPolyline, isInsideWindow, type ClipWindow } from '../drawing/clipping';
import { listTickValues } from '../drawing/scales';

export interface MapProjection {
  center: Point;
  /** The radius of the compass, or of the outer ring in PLAN. */
  radius: number;
  unitsPerNm: number;
  /** The bearing at the top of the screen. */
  upBearingDeg: number;
  clipWindow: ClipWindow;
}

const ARC_CENTER = { x: 300, y: 484 };
const ARC_RADIUS = 384;
const ROSE_CENTER = { x: 300, y: 306 };
const ROSE_RADIUS = 195;

/** The screen below the data at its top. */
const ROSE_WINDOW: ClipWindow = [
  { x: 3, y: 92 },
  { x: 597, y: 92 },
  { x: 597, y: 560 },
  { x: 3, y: 560 },
];
const ARC_WINDOW = clipPolygon(
  listTickValues(0, 170, 10).map((angleDeg) => getPolarPoint(ARC_CENTER, ARC_RADIUS, angleDeg)),
  ROSE_WINDOW,
);

export function createMapProjection(mode: NdMode, rangeNm: number, headingDeg: number): MapProjection {
  const upBearingDeg = mode === 'plan' ? 0 : headingDeg;
  return mode === 'arc'
    ? {
        center: ARC_CENTER,
        radius: ARC_RADIUS,
        unitsPerNm: ARC_RADIUS / rangeNm,
        upBearingDeg,
        clipWindow: ARC_WINDOW,
      }
    : {
        center: ROSE_CENTER,
        radius: ROSE_RADIUS,
        unitsPerNm: (2 * ROSE_RADIUS) / rangeNm,
        upBearingDeg,
        clipWindow: ROSE_WINDOW,
      };
}

export function projectPosition(
  { eastNm, northNm }: MapPosition,
  { center, unitsPerNm, upBearingDeg }: MapProjection,
): Point {
  const angle = convertToRadians(upBearingDeg);
  return {
    x: center.x + (eastNm * Math.cos(angle) - northNm * Math.sin(angle)) * unitsPerNm,
    y: center.y - (eastNm * Math.sin(angle) + northNm * Math.cos(angle)) * unitsPerNm,
  };
}

/** Pairs each item that is inside the map's window with its point on the screen. */
export function projectVisibleItems<Item extends MapPosition>(
  items: Item[],
  projection: MapProjection,
): { item: Item; point: Point }[] {
  return items
    .map((item) => ({ item, point: projectPosition(item, projection) }))
    .filter(({ point }) => isInsideWindow(point, projection.clipWindow));
}

export function createClippedPath(polylines: Point[][], { clipWindow }: MapProjection): string[] {
  return polylines.flatMap((polyline) => clipPolyline(polyline, clipWindow)).map(createLinePath);
}

export function movePosition(
  { eastNm, northNm }: MapPosition,
  bearingDeg: number,
  distanceNm: number,
): MapPosition {
  const angle = convertToRadians(bearingDeg);
  return { eastNm: eastNm + distanceNm * Math.sin(angle), northNm: northNm + distanceNm * Math.cos(angle) };
}
