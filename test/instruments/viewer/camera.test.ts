import { getDrawingPoint, panCamera, zoomCamera } from '../../../src/instruments/viewer/camera';

const LIMITS = {
  bounds: { x: 0, y: 0, width: 1000, height: 1000 },
  viewport: { width: 400, height: 400 },
  minScale: 0.4,
  maxScale: 4,
};
const CAMERA = { x: 500, y: 500, scale: 1 };

describe('the camera', () => {
  it('keeps the point under the fingers in its position during a zoom', () => {
    const focalPixel = { x: 100, y: 300 };
    expect(getDrawingPoint(zoomCamera(CAMERA, 2, focalPixel, LIMITS), LIMITS.viewport, focalPixel)).toEqual({
      x: 400,
      y: 600,
    });
  });

  it('does not zoom past the maximum scale', () => {
    expect(zoomCamera(CAMERA, 100, { x: 200, y: 200 }, LIMITS)).toEqual({ x: 500, y: 500, scale: 4 });
  });

  it('stops a pan at the edge of the drawing', () => {
    expect(panCamera(CAMERA, { x: 5000, y: -5000 }, LIMITS)).toEqual({ x: 200, y: 800, scale: 1 });
  });
});
