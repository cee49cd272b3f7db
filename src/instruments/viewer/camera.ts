import type { Point, Rect, Size } from '../../domain/geometry/rect';

/** `x` and `y` are the drawing point at the viewport's centre. `scale` is in pixels per drawing unit. */
export interface Camera extends Point {
  scale: number;
}

export interface CameraLimits {
  bounds: Rect;
  viewport: Size;
  minScale: number;
  maxScale: number;
}

export function getFitCamera(rect: Rect, viewport: Size): Camera {
  const scale = Math.min(viewport.width / rect.width, viewport.height / rect.height);
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2, scale };
}

export function getVisibleRect({ x, y, scale }: Camera, viewport: Size): Rect {
  const width = viewport.width / scale;
  const height = viewport.height / scale;
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Converts `pixel`, relative to the viewport's top left corner, to a drawing point. */
export function getDrawingPoint(camera: Camera, viewport: Size, pixel: Point): Point {
  'worklet';
  return {
    x: camera.x + (pixel.x - viewport.width / 2) / camera.scale,
    y: camera.y + (pixel.y - viewport.height / 2) / camera.scale,
  };
}

function clampCenter(center: number, start: number, length: number, visibleLength: number): number {
  'worklet';
  const slack = Math.max(0, (length - visibleLength) / 2);
  const middle = start + length / 2;
  return Math.min(Math.max(center, middle - slack), middle + slack);
}

/** Keeps the scale within its limits, and the drawing over the viewport or centred in it. */
export function clampCamera(camera: Camera, { bounds, viewport, minScale, maxScale }: CameraLimits): Camera {
  'worklet';
  const scale = Math.min(Math.max(camera.scale, minScale), maxScale);
  return {
    x: clampCenter(camera.x, bounds.x, bounds.width, viewport.width / scale),
    y: clampCenter(camera.y, bounds.y, bounds.height, viewport.height / scale),
    scale,
  };
}

export function panCamera(camera: Camera, offsetPx: Point, limits: CameraLimits): Camera {
  'worklet';
  const { x, y, scale } = camera;
  return clampCamera({ x: x - offsetPx.x / scale, y: y - offsetPx.y / scale, scale }, limits);
}

/** Multiplies the scale by `factor`, keeping the drawing point under `focalPixel` in its position. */
export function zoomCamera(camera: Camera, factor: number, focalPixel: Point, limits: CameraLimits): Camera {
  'worklet';
  const focalPoint = getDrawingPoint(camera, limits.viewport, focalPixel);
  const { scale } = clampCamera({ ...camera, scale: camera.scale * factor }, limits);
  const ratio = camera.scale / scale;
  const x = focalPoint.x + (camera.x - focalPoint.x) * ratio;
  const y = focalPoint.y + (camera.y - focalPoint.y) * ratio;
  return clampCamera({ x, y, scale }, limits);
}

type LayerTransform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Returns the transform that makes a layer drawn for `layerCamera` look as seen through `viewCamera`. */
export function getLayerTransform(layerCamera: Camera, viewCamera: Camera): LayerTransform {
  'worklet';
  return [
    { translateX: (layerCamera.x - viewCamera.x) * viewCamera.scale },
    { translateY: (layerCamera.y - viewCamera.y) * viewCamera.scale },
    { scale: viewCamera.scale / layerCamera.scale },
  ];
}
