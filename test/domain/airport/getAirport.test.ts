import * as fc from 'fast-check';

import { getAirport, getStartPosition } from '../../../src/domain/airport/getAirport';
import { getDistanceToSegment, getSegments } from '../../../src/domain/airport/polyline';
import { getOffset, getOffsetPoint } from '../../../src/domain/airport/pose';
import { getDistanceToRect } from '../../../src/domain/geometry/rect';
import { AIRCRAFT_GEOMETRY } from '../../../src/domain/scene/sceneFrame';

const airport = getAirport();

describe('getAirport', () => {
  it('builds the model once', () => {
    expect(getAirport()).toBe(airport);
  });

  it('has six free stands and four with parked aircraft', () => {
    const occupiedCount = airport.stands.filter(({ isOccupied }) => isOccupied).length;
    expect([airport.stands.length - occupiedCount, occupiedCount]).toEqual([6, 4]);
  });

  it('holds every exit 90 m from the runway centre line', () => {
    expect(airport.stopBars.map(({ position }) => position.y)).toEqual(Array(5).fill(expect.closeTo(90)));
  });

  it('starts at the holding point with the stop bar beyond the 12.5 m that the cockpit hides', () => {
    const { forwardM } = getOffset(getStartPosition('holding-point-09'), airport.stopBars[0].position);
    expect(forwardM - AIRCRAFT_GEOMETRY.eyeForwardM).toBeGreaterThan(12.5);
  });

  it('rejects an unknown start position', () => {
    expect(() => getStartPosition('stand-2')).toThrow('Unknown startId "stand-2"');
  });
});

describe('isOnPavement', () => {
  it('agrees with the shapes that are drawn', async () => {
    const { areas, ribbons } = airport.pavement;
    const strips = ribbons.flatMap(({ points, widthM }) =>
      getSegments(points).map((segment) => ({ segment, widthM })),
    );
    const points = fc.record({
      x: fc.integer({ min: -30, max: 3030 }),
      y: fc.integer({ min: -40, max: 410 }),
    });
    await fc.assert(
      fc.asyncProperty(points, async (point) => {
        const isInShape =
          areas.some(({ rect }) => getDistanceToRect(rect, point) === 0) ||
          strips.some(({ segment, widthM }) => getDistanceToSegment(segment, point) <= widthM / 2);
        expect(airport.isOnPavement(point)).toBe(isInShape);
      }),
      { seed: 1, numRuns: 2000 },
    );
  });

  it('leaves 10 m of pavement on both sides of every curve', () => {
    const sidePoints = airport.turns
      .flatMap(({ points }) => getSegments(points))
      .flatMap(({ start, headingDeg }) =>
        [-10, 10].map((rightM) => getOffsetPoint({ position: start, headingDeg }, 0, rightM)),
      );
    expect(sidePoints.filter((point) => !airport.isOnPavement(point))).toEqual([]);
  });
});
