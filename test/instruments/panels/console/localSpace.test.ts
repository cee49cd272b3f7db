import { createLocalSpace } from '../../../../src/instruments/panels/console/localSpace';

const FRAME = { x: 100, y: 50, width: 20, height: 40 };

describe('createLocalSpace', () => {
  it('scales a point from the top left corner of the frame', () => {
    expect(createLocalSpace(FRAME, 10).toPoint(2, 3)).toEqual({ x: 104, y: 56 });
  });

  it('measures x from the right edge when mirrored', () => {
    expect(createLocalSpace(FRAME, 10, true).toPoint(2, 3)).toEqual({ x: 116, y: 56 });
  });

  it('keeps the width of a mirrored rectangle positive', () => {
    expect(createLocalSpace(FRAME, 10, true).toRect(0, 0, 3, 1)).toEqual({
      x: 114,
      y: 50,
      width: 6,
      height: 2,
    });
  });
});
