import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { LiveSession } from './createLiveSession';
import { formatRounded } from '../../../domain/sightPicture/formatFlightState';
import { getLiveState } from '../../../domain/sightPicture/liveApproach';
import { getVisualSegment, type LowVisibilityMinimum } from '../../../domain/sightPicture/lowVisibility';
import { formatQuantity } from '../../../domain/units/formatNumber';
import { Callout } from '../../../ui/Callout';

const STEP_M = 5;

interface VisualSegmentNoteProps {
  session: LiveSession;
  minimum: LowVisibilityMinimum;
}

export function VisualSegmentNote({
  session,
  minimum: { label, rvrM, decisionHeightFt },
}: VisualSegmentNoteProps): ReactElement {
  const text = useStore(session.store, (approach) => {
    const { hiddenM, visibleM } = getVisualSegment(getLiveState(approach), rvrM);
    return visibleM < STEP_M
      ? 'All the ground within this RVR is still hidden under the nose.'
      : `The nose hides the first ${formatRounded(hiddenM, STEP_M, 'm')} of ground, which leaves ${formatRounded(visibleM, STEP_M, 'm')} in sight.`;
  });
  const height = decisionHeightFt === undefined ? 'No DH' : `DH ${formatQuantity(decisionHeightFt, 'ft')}`;
  return (
    <Callout
      icon="cloud-fog"
      title={`${label} minimum`}
      text={`${height}, RVR ${formatQuantity(rvrM, 'm')}. ${text}`}
    />
  );
}
