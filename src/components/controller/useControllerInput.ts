import { useEffect, useEffectEvent } from 'react';

import type { ControllerInput } from '../../domain/controller/controllerInput';
import { createInputFilter } from '../../domain/controller/inputFilter';
import { useAppContext } from '../../state/hooks';
import { useIsOverlayOpen } from '../../ui/openOverlays';
import { useIsPro } from '../pro/useIsPro';
import { useIsForeground } from '../scene/useIsForeground';

/**
 * The only path from a controller to the app. It listens while the user has Pro and the calling screen is in the
 * foreground with no dialog or sheet over it, and calls `onInput` outside React's rendering.
 */
export function useControllerInput(onInput: (input: ControllerInput) => void): void {
  const { controller } = useAppContext().services;
  const isPro = useIsPro();
  const isOverlayOpen = useIsOverlayOpen();
  const isListening = useIsForeground() && !isOverlayOpen && isPro;
  const handleInput = useEffectEvent(onInput);

  useEffect(() => {
    if (!isListening) return;
    const filter = createInputFilter((input) => handleInput(input));
    const unsubscribeFromInput = controller.subscribeToInput(filter.push);
    const unsubscribeFromConnections = controller.subscribeToConnections(({ type }) => {
      if (type === 'disconnect') filter.releaseAll();
    });
    return () => {
      unsubscribeFromInput();
      unsubscribeFromConnections();
      filter.releaseAll();
    };
  }, [controller, isListening]);
}
