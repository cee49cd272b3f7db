import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { HudButton } from './HudButton';
import { HudMessage } from './HudMessage';
import { requestClearance, resetToPavement, startPushback } from '../../../domain/taxi/actions';
import { getAdvisory, type Advisory } from '../../../domain/taxi/advisory';
import { useAppContext } from '../../../state/hooks';
import type { HudState, TaxiSession } from '../createTaxiSession';

function selectAdvisory({ status }: HudState): Advisory {
  return getAdvisory(status);
}

/** Returns whether the advisory is drawn as a message. The other advisories are one button. */
export function selectHasAdvisoryMessage(state: HudState): boolean {
  const advisory = selectAdvisory(state);
  return advisory !== undefined && advisory !== 'clearance' && advisory !== 'pushback';
}

export function Advisories({
  session: { hudStore, applyAction },
}: {
  session: TaxiSession;
}): ReactElement | undefined {
  const advisory = useStore(hudStore, selectAdvisory);
  const { playHaptic } = useAppContext();
  const isAlert = advisory === 'offPavement' || advisory === 'obstacle' || advisory === 'stopBar';
  const resetButton = (
    <HudButton label="Reset" text="Reset" fill="accent" onPress={() => applyAction(resetToPavement)} />
  );

  useEffect(() => {
    if (isAlert) playHaptic('alert');
  }, [isAlert, playHaptic]);

  switch (advisory) {
    case 'offPavement':
      return (
        <HudMessage
          icon="triangle-alert"
          color="warning"
          title="Off the taxiway, reset?"
          text="In a turn, the main wheels run inside the nose wheel’s path."
        >
          {resetButton}
        </HudMessage>
      );
    case 'obstacle':
      return (
        <HudMessage icon="triangle-alert" color="warning" title="Too close to an obstacle, reset?">
          {resetButton}
        </HudMessage>
      );
    case 'stopBar':
      return (
        <HudMessage
          icon="octagon-x"
          color="warning"
          title="You crossed a lit stop bar"
          text="Hold short of red lights until you are cleared and they go out."
        />
      );
    case 'tooFast':
      return (
        <HudMessage
          icon="gauge"
          color="text"
          title="Slow down to steer"
          text="This is the trainer’s limit, not the aircraft’s."
        />
      );
    case 'clearance':
      return (
        <HudButton
          label="Request clearance"
          text="Request clearance"
          icon="radio-tower"
          fill="accent"
          onPress={() => applyAction(requestClearance)}
        />
      );
    case 'pushback':
      return (
        <HudButton
          label="Push back"
          text="Push back"
          icon="undo-2"
          fill="accent"
          onPress={() => applyAction(startPushback)}
        />
      );
    case undefined:
      return undefined;
  }
}
