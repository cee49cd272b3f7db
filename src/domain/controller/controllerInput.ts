/** A stick axis runs from -1 to 1, positive to the right and upward. A trigger runs from 0 to 1. */
export type ControllerAxis = 'leftStickX' | 'rightStickX' | 'rightStickY' | 'leftTrigger' | 'rightTrigger';

/** The face buttons have their Xbox names: 'a' is the bottom one. */
export type ControllerButton =
  'a' | 'b' | 'x' | 'y' | 'leftShoulder' | 'rightShoulder' | 'dpadUp' | 'dpadRight' | 'dpadDown' | 'dpadLeft';

export type ControllerInput =
  | { type: 'axis'; axis: ControllerAxis; value: number }
  | { type: 'button'; button: ControllerButton; isPressed: boolean };

export interface ControllerConnectionEvent {
  type: 'connect' | 'disconnect';
}
