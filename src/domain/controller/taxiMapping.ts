import type { ControllerAxis, ControllerButton, ControllerInput } from './controllerInput';
import type { SceneView } from '../scene/sceneFrame';
import { dragView, zoomView } from '../scene/sceneView';
import type { TaxiControls } from '../taxi/motion';

/** Each from -1 to 1. They move the view for as long as they are not 0. */
export interface ViewRates {
  yaw: number;
  pitch: number;
  zoom: number;
}

export type TaxiAction = 'acceptAdvisory' | 'toggleParkingBrake' | 'centreView' | 'switchView';

export type TaxiCommand =
  | { type: 'control'; name: keyof TaxiControls; value: number }
  | { type: 'viewRate'; name: keyof ViewRates; value: number }
  | { type: 'action'; action: TaxiAction };

/** A full stick turns the view as fast as a finger that drags at this speed. */
const DRAG_SPEED_PX_PER_S = 500;
const ZOOM_FACTOR_PER_S = 2.5;
/** The part of the tiller's response that is linear. The cubic rest gives fine steering near the centre. */
const TILLER_LINEAR_FRACTION = 0.35;

const BUTTON_ACTIONS: Partial<Record<ControllerButton, TaxiAction>> = {
  a: 'acceptAdvisory',
  b: 'toggleParkingBrake',
  x: 'centreView',
  y: 'switchView',
};
const ZOOM_RATES: Partial<Record<ControllerButton, number>> = { leftShoulder: -1, rightShoulder: 1 };

function getAxisCommand(axis: ControllerAxis, value: number): TaxiCommand {
  switch (axis) {
    case 'leftStickX': {
      const tiller = TILLER_LINEAR_FRACTION * value + (1 - TILLER_LINEAR_FRACTION) * value ** 3;
      return { type: 'control', name: 'tiller', value: tiller };
    }
    case 'rightTrigger':
      return { type: 'control', name: 'thrust', value };
    case 'leftTrigger':
      return { type: 'control', name: 'brake', value };
    case 'rightStickX':
      return { type: 'viewRate', name: 'yaw', value };
    case 'rightStickY':
      return { type: 'viewRate', name: 'pitch', value };
  }
}

export function getTaxiCommand(input: ControllerInput): TaxiCommand | undefined {
  if (input.type === 'axis') return getAxisCommand(input.axis, input.value);
  const zoomRate = ZOOM_RATES[input.button];
  if (zoomRate) return { type: 'viewRate', name: 'zoom', value: input.isPressed ? zoomRate : 0 };
  const action = BUTTON_ACTIONS[input.button];
  return action && input.isPressed ? { type: 'action', action } : undefined;
}

/** The camera follows the stick, which is the reverse of a horizontal drag. */
export function moveView(view: SceneView, { yaw, pitch, zoom }: ViewRates, elapsedS: number): SceneView {
  if (yaw === 0 && pitch === 0 && zoom === 0) return view;
  const distancePx = DRAG_SPEED_PX_PER_S * elapsedS;
  const turnedView = dragView(view, { x: -yaw * distancePx, y: pitch * distancePx });
  return zoomView(turnedView, ZOOM_FACTOR_PER_S ** (zoom * elapsedS));
}
