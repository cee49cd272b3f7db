import type {
  ControllerAxis,
  ControllerButton,
  ControllerConnectionEvent,
  ControllerInput,
} from '../src/domain/controller/controllerInput';
import type { ControllerService } from '../src/services/controller';

export interface FakeControllerService extends ControllerService {
  setConnected: (isConnected: boolean) => void;
  moveAxis: (axis: ControllerAxis, value: number) => void;
  setButton: (button: ControllerButton, isPressed: boolean) => void;
  /** True when Android would withhold the controller's keys from system navigation. */
  isCapturingInput: () => boolean;
}

/** It starts disconnected, and sends input only while connected. */
export function createFakeControllerService(): FakeControllerService {
  const connectionListeners = new Set<(event: ControllerConnectionEvent) => void>();
  const inputListeners = new Set<(input: ControllerInput) => void>();
  let isConnected = false;

  function sendInput(input: ControllerInput): void {
    if (isConnected) [...inputListeners].forEach((listener) => listener(input));
  }

  return {
    getControllerNames: () => (isConnected ? ['Wireless Controller'] : []),
    subscribeToConnections(listener) {
      connectionListeners.add(listener);
      return () => connectionListeners.delete(listener);
    },
    subscribeToInput(listener) {
      inputListeners.add(listener);
      return () => inputListeners.delete(listener);
    },
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      connectionListeners.forEach((listener) => listener({ type: isConnected ? 'connect' : 'disconnect' }));
    },
    moveAxis: (axis, value) => sendInput({ type: 'axis', axis, value }),
    setButton: (button, isPressed) => sendInput({ type: 'button', button, isPressed }),
    isCapturingInput: () => inputListeners.size > 0,
  };
}
