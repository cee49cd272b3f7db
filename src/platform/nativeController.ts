import { requireNativeModule, type NativeModule } from 'expo';

import type { ControllerConnectionEvent, ControllerInput } from '../domain/controller/controllerInput';
import type { ControllerService } from '../services/controller';

// A type alias, because NativeModule's constraint needs an implicit index signature.
type GameControllerEvents = {
  onConnection: (event: ControllerConnectionEvent) => void;
  onInput: (input: ControllerInput) => void;
};

declare class GameControllerModule extends NativeModule<GameControllerEvents> {
  getControllerNames(): string[];
}

function getModule(): GameControllerModule {
  return requireNativeModule<GameControllerModule>('GameControllerInput');
}

/** The adapter of modules/game-controller. */
export const nativeController: ControllerService = {
  getControllerNames: () => getModule().getControllerNames(),
  subscribeToConnections(listener) {
    const subscription = getModule().addListener('onConnection', listener);
    return () => subscription.remove();
  },
  subscribeToInput(listener) {
    const subscription = getModule().addListener('onInput', listener);
    return () => subscription.remove();
  },
};
