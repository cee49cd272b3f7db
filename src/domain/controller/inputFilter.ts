import type { ControllerAxis, ControllerButton, ControllerInput } from './controllerInput';

/** A worn stick rests up to this far from its centre. */
const STICK_DEAD_ZONE = 0.15;
const TRIGGER_DEAD_ZONE = 0.05;

/** Returns 0 inside the dead zone, and rescales the remaining travel to the full range, so that there is no step. */
export function applyDeadZone(axis: ControllerAxis, rawValue: number): number {
  const isTrigger = axis === 'leftTrigger' || axis === 'rightTrigger';
  const deadZone = isTrigger ? TRIGGER_DEAD_ZONE : STICK_DEAD_ZONE;
  const magnitude = Math.min(1, isTrigger ? rawValue : Math.abs(rawValue));
  return magnitude > deadZone ? (Math.sign(rawValue) * (magnitude - deadZone)) / (1 - deadZone) : 0;
}

export interface InputFilter {
  push: (rawInput: ControllerInput) => void;
  /** Reports each held axis and button as released, for when their own events can no longer arrive. */
  releaseAll: () => void;
}

/** Passes only changes to `listener`, so that the noise of a resting stick does not override the touch controls. */
export function createInputFilter(listener: (input: ControllerInput) => void): InputFilter {
  const axisValues = new Map<ControllerAxis, number>();
  const pressedButtons = new Set<ControllerButton>();

  function push(input: ControllerInput): void {
    if (input.type === 'axis') {
      const value = applyDeadZone(input.axis, input.value);
      if (value === (axisValues.get(input.axis) ?? 0)) return;
      axisValues.set(input.axis, value);
      listener({ type: 'axis', axis: input.axis, value });
    } else if (input.isPressed !== pressedButtons.has(input.button)) {
      if (input.isPressed) pressedButtons.add(input.button);
      else pressedButtons.delete(input.button);
      listener(input);
    }
  }

  return {
    push,
    releaseAll() {
      for (const axis of axisValues.keys()) push({ type: 'axis', axis, value: 0 });
      for (const button of pressedButtons) push({ type: 'button', button, isPressed: false });
    },
  };
}
