import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HudButton } from './HudButton';
import { HudMessage } from './HudMessage';
import { PRO_BANNER_TEXTS } from '../../../components/controller/ProBanner';
import { useDismissibleProBanner } from '../../../components/controller/useDismissibleProBanner';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { TaxiSession } from '../createTaxiSession';

export function useControllerMessage({ hudStore }: TaxiSession): ReactElement | undefined {
  const navigation = useAppNavigation();
  const proBanner = useDismissibleProBanner();
  const isStoppedByDisconnect = useStore(hudStore, (state) => state.isStoppedByDisconnect);

  if (isStoppedByDisconnect) {
    return (
      <HudMessage
        icon="unplug"
        color="text"
        title="Controller disconnected"
        text="Thrust is idle and the parking brake is set. Release it to go on."
      />
    );
  }
  if (!proBanner.isShown) return undefined;
  return (
    <HudMessage icon="gamepad-2" color="accent" {...PRO_BANNER_TEXTS}>
      <HudButton
        label="Upgrade"
        text="Upgrade"
        fill="accent"
        onPress={() => navigation.navigate('Upgrade')}
      />
      <HudButton label="Dismiss" icon="x" onPress={proBanner.dismiss} />
    </HudMessage>
  );
}
