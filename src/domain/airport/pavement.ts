import type { Airport, Pavement, PavementArea, PavementRibbon, Taxiway } from './airport';
import type { Junction } from './graph';
import { APRON_RECT, RUNWAY_RECT, TAXIWAY_WIDTH_M } from './layout';
import {
  createCurve,
  getDistanceToSegment,
  getLength,
  getSegments,
  insetCorner,
  offsetPolyline,
  type Segment,
} from './polyline';
import { getDistance, getOffsetPoint } from './pose';
import { interpolatePoint } from '../geometry/offsets';
import { expandRect, type Point, type Rect } from '../geometry/rect';

type PavementTest = Airport['isOnPavement'];

const HALF_WIDTH_M = TAXIWAY_WIDTH_M / 2;
/** A fillet's larger radius adds pavement inside the turn, where the main gear cuts the corner. */
const FILLET_EXTRA_RADIUS_M = 8;
const CELL_SIZE_M = 20;
const CELL_ROW_COUNT = 1000;
const EDGE_PROBE_OFFSET_M = 0.15;
const EDGE_SAMPLE_SPACING_M = 20;
const EDGE_BISECTION_COUNT = 6;
/** Shorter parts only repeat a straight edge, where a curve leaves it at a tangent. */
const MIN_EDGE_LENGTH_M = 4;

const AREAS: PavementArea[] = [
  // The pavement overruns each threshold, under the threshold and runway end lights.
  { kind: 'runway', rect: { ...expandRect(RUNWAY_RECT, 4), y: RUNWAY_RECT.y, height: RUNWAY_RECT.height } },
  { kind: 'apron', rect: APRON_RECT },
];

function createRibbons(taxiways: Taxiway[], junctions: Junction[]): PavementRibbon[] {
  const straights = taxiways.filter(({ kind }) => kind === 'taxiway' || kind === 'exit');
  const curves = junctions
    .filter(({ plans }) => plans[1].kind !== 'stand')
    .flatMap(({ plans, corner, radiusM }) => [
      createCurve(corner, radiusM),
      createCurve(
        insetCorner(corner, plans[0].widthM / 2 - HALF_WIDTH_M, 0),
        radiusM + FILLET_EXTRA_RADIUS_M,
      ),
    ]);
  return [...straights.map(({ centerLine }) => centerLine), ...curves].map((points) => ({
    points,
    widthM: TAXIWAY_WIDTH_M,
  }));
}

function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x <= x + width && point.y >= y && point.y <= y + height;
}

function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

function createPavementTest(ribbons: PavementRibbon[]): PavementTest {
  const cells = new Map<number, Segment[]>();
  for (const segment of ribbons.flatMap(({ points }) => getSegments(points))) {
    const { start, end } = segment;
    const lastColumn = getCellIndex(Math.max(start.x, end.x) + HALF_WIDTH_M);
    const firstRow = getCellIndex(Math.min(start.y, end.y) - HALF_WIDTH_M);
    const lastRow = getCellIndex(Math.max(start.y, end.y) + HALF_WIDTH_M);
    for (
      let column = getCellIndex(Math.min(start.x, end.x) - HALF_WIDTH_M);
      column <= lastColumn;
      column += 1
    ) {
      for (let row = firstRow; row <= lastRow; row += 1) {
        const key = column * CELL_ROW_COUNT + row;
        const cell = cells.get(key);
        if (cell) cell.push(segment);
        else cells.set(key, [segment]);
      }
    }
  }
  return (point) => {
    if (AREAS.some(({ rect }) => containsPoint(rect, point))) return true;
    const cell = cells.get(getCellIndex(point.x) * CELL_ROW_COUNT + getCellIndex(point.y));
    return cell?.some((segment) => getDistanceToSegment(segment, point) <= HALF_WIDTH_M) ?? false;
  };
}

/** Returns the parts of `points` that have grass on their right. */
function findExposedParts(points: Point[], isOnPavement: PavementTest): Point[][] {
  const parts: Point[][] = [];
  let part: Point[] | undefined;
  for (const { start, end, headingDeg, lengthM } of getSegments(points)) {
    const [probeStart, probeEnd] = [start, end].map((position) =>
      getOffsetPoint({ position, headingDeg }, 0, EDGE_PROBE_OFFSET_M),
    ) as [Point, Point];
    const isExposed = (fraction: number): boolean =>
      !isOnPavement(interpolatePoint(probeStart, probeEnd, fraction));
    const sampleCount = Math.ceil(lengthM / EDGE_SAMPLE_SPACING_M);
    for (let index = 0; index <= sampleCount; index += 1) {
      const wasExposed = part !== undefined;
      if (isExposed(index / sampleCount) === wasExposed) continue;
      let low = Math.max(index - 1, 0) / sampleCount;
      let high = index / sampleCount;
      for (let step = 0; step < EDGE_BISECTION_COUNT && low < high; step += 1) {
        const middle = (low + high) / 2;
        if (isExposed(middle) === wasExposed) low = middle;
        else high = middle;
      }
      const boundary = interpolatePoint(start, end, high);
      if (part) {
        part.push(boundary);
        part = undefined;
      } else {
        part = [boundary];
        parts.push(part);
      }
    }
    part?.push(end);
  }
  return parts.map((exposedPoints) =>
    exposedPoints.filter((point, index) => {
      const previous = exposedPoints[index - 1];
      return !previous || getDistance(previous, point) > 0.01;
    }),
  );
}

function findEdges(ribbons: PavementRibbon[], isOnPavement: PavementTest): Point[][] {
  const { x, y, width, height } = APRON_RECT;
  const sides = [
    ...ribbons
      .flatMap(({ points }) => [points, [...points].reverse()])
      .map((points) => offsetPolyline(points, HALF_WIDTH_M)),
    [
      { x, y: y + height },
      { x, y },
    ],
    [
      { x, y },
      { x: x + width, y },
    ],
    [
      { x: x + width, y },
      { x: x + width, y: y + height },
    ],
  ];
  return sides
    .flatMap((points) => findExposedParts(points, isOnPavement))
    .filter((points) => getLength(getSegments(points)) > MIN_EDGE_LENGTH_M);
}

export function createPavement(
  taxiways: Taxiway[],
  junctions: Junction[],
): { pavement: Pavement; isOnPavement: PavementTest } {
  const ribbons = createRibbons(taxiways, junctions);
  const isOnPavement = createPavementTest(ribbons);
  return { pavement: { areas: AREAS, ribbons, edges: findEdges(ribbons, isOnPavement) }, isOnPavement };
}
