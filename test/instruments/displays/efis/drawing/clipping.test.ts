import * as fc from 'fast-check';

import { clipPolygon, clipPolyline } from '../../../../../src/instruments/displays/efis/drawing/clipping';

const SQUARE = [
  { x: 0, y: 0 },
  { x: 10, y: 0 },
  { x: 10, y: 10 },
  { x: 0, y: 10 },
];

describe('clipPolyline', () => {
  it('keeps the inner part of a segment whose ends are both outside', () => {
    expect(
      clipPolyline(
        [
          { x: -10, y: 5 },
          { x: 20, y: 5 },
        ],
        SQUARE,
      ),
    ).toEqual([
      [
        { x: 0, y: 5 },
        { x: 10, y: 5 },
      ],
    ]);
  });

  it('returns two pieces for a line that leaves and re-enters', () => {
    expect(
      clipPolyline(
        [
          { x: 2, y: 5 },
          { x: 5, y: -20 },
          { x: 8, y: 5 },
        ],
        SQUARE,
      ),
    ).toHaveLength(2);
  });

  it('returns only points inside the window', async () => {
    const coordinate = fc.integer({ min: -30, max: 30 });
    const polyline = fc.array(fc.record({ x: coordinate, y: coordinate }));
    const isInRange = (value: number) => value > -1e-9 && value < 10 + 1e-9;

    await fc.assert(
      fc.property(polyline, (points) =>
        clipPolyline(points, SQUARE)
          .flat()
          .every(({ x, y }) => isInRange(x) && isInRange(y)),
      ),
      { seed: 1 },
    );
  });
});

describe('clipPolygon', () => {
  it('returns the corners of the window for a polygon that encloses it', () => {
    const enclosingSquare = SQUARE.map(({ x, y }) => ({ x: 4 * x - 10, y: 4 * y - 10 }));

    expect(clipPolygon(enclosingSquare, SQUARE)).toEqual(expect.arrayContaining(SQUARE));
  });

  it('returns no points for a polygon outside the window', () => {
    expect(
      clipPolygon(
        SQUARE.map(({ x, y }) => ({ x: x + 20, y })),
        SQUARE,
      ),
    ).toEqual([]);
  });
});
