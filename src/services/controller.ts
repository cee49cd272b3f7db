import type { ControllerConnectionEvent, ControllerInput } from '../domain/controller/controllerInput';

/** Game controllers. Each subscription returns the function that ends it. */
export interface ControllerService {
  getControllerNames: () => string[];
  subscribeToConnections: (listener: (event: ControllerConnectionEvent) => void) => () => void;
  /** Reports the raw input of every controller. While it has a listener, Android does not navigate on that input. */
  subscribeToInput: (listener: (input: ControllerInput) => void) => () => void;
}
