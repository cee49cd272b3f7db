import { createPolygonPath } from '../../../src/instruments/panels/paths';

describe('createPolygonPath', () => {
  it('reverses anticlockwise points, so that merged shapes do not cancel', () => {
    const anticlockwisePoints = [
      { x: 0, y: 0 },
      { x: 0, y: 1 },
      { x: 1, y: 0 },
    ];

    expect(createPolygonPath(anticlockwisePoints)).toBe('M1 0L0 1L0 0z');
  });
});
