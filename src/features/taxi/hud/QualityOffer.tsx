import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { HudButton } from './HudButton';
import { HudMessage } from './HudMessage';
import { useSceneQuality } from '../../../components/scene/useSceneQuality';
import { useAppContext } from '../../../state/hooks';
import type { TaxiSession } from '../createTaxiSession';

interface QualityOfferProps {
  session: TaxiSession;
  /** A hidden offer stays mounted, so that it keeps its dismissed state. */
  isHidden: boolean;
}

export function QualityOffer({ session: { hudStore }, isHidden }: QualityOfferProps): ReactElement | null {
  const { actions } = useAppContext();
  const hasSlowFrames = useStore(hudStore, (state) => state.hasSlowFrames);
  const [isDismissed, setIsDismissed] = useState(false);
  if (useSceneQuality() === 'reduced' || !hasSlowFrames || isDismissed || isHidden) return null;
  return (
    <HudMessage icon="turtle" color="text" title="The picture is slow">
      <HudButton
        label="Reduce quality"
        text="Reduce quality"
        fill="accent"
        onPress={() => actions.updateSettings({ sceneQuality: 'reduced' })}
      />
      <HudButton label="Keep full quality" icon="x" onPress={() => setIsDismissed(true)} />
    </HudMessage>
  );
}
