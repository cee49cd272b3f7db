import type {
  ControllerAxis,
  ControllerButton,
  ControllerInput,
} from '../../domain/controller/controllerInput';

export type GamepadElement = ControllerAxis | ControllerButton;

/** A pressed button is 1. An element at rest is 0 or absent. */
export type GamepadState = Partial<Record<GamepadElement, number>>;

export function applyInput(state: GamepadState, input: ControllerInput): GamepadState {
  return input.type === 'axis'
    ? { ...state, [input.axis]: input.value }
    : { ...state, [input.button]: Number(input.isPressed) };
}
