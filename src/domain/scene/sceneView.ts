import { VIEW_LIMITS, type SceneView, type ViewMode } from './sceneFrame';
import { clampValue } from '../geometry/clampValue';
import type { Point } from '../geometry/rect';

const DEGREES_PER_PIXEL = { cockpit: 0.14, external: 0.3 };

export function createView(mode: ViewMode): SceneView {
  return { mode, yawDeg: 0, pitchDeg: 0, zoom: 1 };
}

/** In the cockpit the picture follows the finger. Outside, the aircraft does. */
export function dragView(view: SceneView, offsetPx: Point): SceneView {
  const limits = VIEW_LIMITS[view.mode];
  const degreesPerPixel =
    view.mode === 'cockpit' ? DEGREES_PER_PIXEL.cockpit / view.zoom : -DEGREES_PER_PIXEL.external;
  return {
    ...view,
    yawDeg: clampValue(view.yawDeg - offsetPx.x * degreesPerPixel, ...limits.yawDeg),
    pitchDeg: clampValue(view.pitchDeg + offsetPx.y * degreesPerPixel, ...limits.pitchDeg),
  };
}

export function zoomView(view: SceneView, factor: number): SceneView {
  return { ...view, zoom: clampValue(view.zoom * factor, ...VIEW_LIMITS[view.mode].zoom) };
}
