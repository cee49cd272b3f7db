import {
  createMapProjection,
  projectPosition,
} from '../../../../../src/instruments/displays/efis/nd/mapProjection';
import {
  createHoldOutline,
  createRoutePolylines,
  getLabelX,
} from '../../../../../src/instruments/displays/efis/nd/routeGeometry';

const PROJECTION = createMapProjection('plan', 40, 0);
const START = { eastNm: 0, northNm: 0 };
const CORNER = { eastNm: 0, northNm: 10 };
const END = { eastNm: 10, northNm: 10 };

describe('createRoutePolylines', () => {
  it('draws no leg to a point after a discontinuity', () => {
    const [firstPolyline] = createRoutePolylines(
      [START, CORNER, { ...END, isAfterDiscontinuity: true }],
      PROJECTION,
    );

    expect(firstPolyline).toEqual([START, CORNER].map((point) => projectPosition(point, PROJECTION)));
  });

  it('cuts the corner at a fly-by waypoint', () => {
    const [polyline] = createRoutePolylines([START, CORNER, END], PROJECTION);

    expect(polyline).not.toContainEqual(projectPosition(CORNER, PROJECTION));
  });

  it('overflies a holding fix', () => {
    const hold = { inboundCourseDeg: 0, turnDirection: 'right' } as const;

    const [polyline] = createRoutePolylines([START, { ...CORNER, hold }, END], PROJECTION);

    expect(polyline).toContainEqual(projectPosition(CORNER, PROJECTION));
  });

  it('returns finite coordinates for coincident points', () => {
    const points = createRoutePolylines([START, START, END], PROJECTION).flat();

    expect(points.every(({ x, y }) => Number.isFinite(x + y))).toBe(true);
  });
});

it.each([
  ['right', 1],
  ['left', -1],
] as const)('puts a %s-hand hold on that side of the inbound course', (turnDirection, side) => {
  const outline = createHoldOutline(START, { inboundCourseDeg: 0, turnDirection });

  expect(Math.min(...outline.map(({ eastNm }) => eastNm * side))).toBeCloseTo(0);
});

it('moves a label to the left of a symbol near the right edge', () => {
  expect(getLabelX(580, 60) + 60).toBeLessThan(580);
});
