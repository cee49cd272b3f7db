import { useEffect } from 'react';

import type { TaxiSession } from './createTaxiSession';
import { useControllerInput } from '../../components/controller/useControllerInput';
import { useIsPro } from '../../components/pro/useIsPro';
import { getTaxiCommand, type TaxiAction } from '../../domain/controller/taxiMapping';
import { toggleParkingBrake } from '../../domain/taxi/actions';
import { acceptAdvisory } from '../../domain/taxi/advisory';
import { useAppContext } from '../../state/hooks';

const ACTION_HANDLERS: Record<TaxiAction, (session: TaxiSession) => void> = {
  acceptAdvisory: (session) => session.applyAction(acceptAdvisory),
  toggleParkingBrake: (session) => session.applyAction(toggleParkingBrake),
  centreView: (session) => session.centreView(),
  switchView: (session) => session.switchView(),
};

/** Drives `session` from a controller. An axis changes no React state. Buttons are ignored while `isLoading`. */
export function useTaxiController(session: TaxiSession, isLoading: boolean): void {
  const { controller } = useAppContext().services;
  const isPro = useIsPro();

  useControllerInput((input) => {
    const command = getTaxiCommand(input);
    if (command?.type === 'control') session.moveControl(command.name, command.value);
    if (command?.type === 'viewRate') session.setViewRate(command.name, command.value);
    if (command?.type === 'action' && !isLoading) ACTION_HANDLERS[command.action](session);
  });

  // Also listens in the background, where a controller goes to sleep.
  useEffect(() => {
    if (!isPro) return;
    return controller.subscribeToConnections(({ type }) => {
      if (type === 'disconnect') session.stopForDisconnect();
    });
  }, [controller, isPro, session]);
}
