import { createArcPath, createLinePath, createPolygonPath } from '../../src/instruments/paths';

describe('createPolygonPath', () => {
  it('reverses anticlockwise points, so that merged shapes do not cancel', () => {
    const anticlockwisePoints = [
      { x: 0, y: 0 },
      { x: 0, y: 1 },
      { x: 1, y: 0 },
    ];

    expect(createPolygonPath(anticlockwisePoints)).toBe('M1 0L0 1L0 0z');
  });

  it('returns an empty path for no points, as when a shape is clipped away', () => {
    expect(createPolygonPath([])).toBe('');
  });
});

describe('createLinePath', () => {
  it('returns an empty path for no points', () => {
    expect(createLinePath([])).toBe('');
  });
});

describe('createArcPath', () => {
  it('sets the large arc flag for a sweep of more than 180 degrees', () => {
    expect(createArcPath({ x: 0, y: 0 }, 10, 0, 270)).toBe('M0 -10A10 10 0 1 1 -10 0');
  });
});
