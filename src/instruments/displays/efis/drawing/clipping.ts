import { interpolatePoint } from '../../../../domain/geometry/offsets';
import type { Point } from '../../../../domain/geometry/rect';

/** A convex polygon whose vertices run clockwise on the screen. */
export type ClipWindow = Point[];
type Segment = [Point, Point];

function listEdges(polygon: Point[]): Segment[] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length] ?? point]);
}

/** Positive on the inner side of the edge, and proportional to the distance from it. */
function getInset([start, end]: Segment, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

function findCrossing(edge: Segment, [start, end]: Segment): Point | undefined {
  const startInset = getInset(edge, start);
  const endInset = getInset(edge, end);
  if (startInset >= 0 === endInset >= 0) return undefined;
  return interpolatePoint(start, end, startInset / (startInset - endInset));
}

export function isInsideWindow(point: Point, clipWindow: ClipWindow): boolean {
  return listEdges(clipWindow).every((edge) => getInset(edge, point) >= 0);
}

/** Sutherland-Hodgman. Returns no points for a polygon wholly outside `clipWindow`. */
export function clipPolygon(polygon: Point[], clipWindow: ClipWindow): Point[] {
  return listEdges(clipWindow).reduce(
    (points, edge) =>
      listEdges(points).flatMap((side) => {
        const crossing = findCrossing(edge, side);
        const keptPoints = getInset(edge, side[0]) >= 0 ? [side[0]] : [];
        return crossing ? [...keptPoints, crossing] : keptPoints;
      }),
    polygon,
  );
}

function clipPolylineToEdge(polyline: Point[], edge: Segment): Point[][] {
  const pieces: Point[][] = [];
  let piece: Point[] = [];
  polyline.forEach((point, index) => {
    const crossing = findCrossing(edge, [polyline[index - 1] ?? point, point]);
    if (crossing) piece.push(crossing);
    if (getInset(edge, point) >= 0) {
      piece.push(point);
    } else if (crossing) {
      pieces.push(piece);
      piece = [];
    }
  });
  return piece.length > 1 ? [...pieces, piece] : pieces;
}

/** Returns the pieces of `polyline` that lie inside `clipWindow`. */
export function clipPolyline(polyline: Point[], clipWindow: ClipWindow): Point[][] {
  return listEdges(clipWindow).reduce(
    (pieces, edge) => pieces.flatMap((piece) => clipPolylineToEdge(piece, edge)),
    [polyline],
  );
}
