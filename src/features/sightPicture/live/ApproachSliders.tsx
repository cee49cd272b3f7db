import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { LiveSession } from './createLiveSession';
import { Slider } from './Slider';
import { formatDistance, formatHeightOffset } from '../../../domain/sightPicture/formatFlightState';
import {
  getLiveState,
  getProgress,
  hasLanded,
  setOffset,
  setProgress,
  type LiveApproach,
} from '../../../domain/sightPicture/liveApproach';

/** On each side of the profile. Steps let a finger find the profile exactly. */
const OFFSET_STEP_COUNT = 10;

function setOffsetValue(approach: LiveApproach, sliderValue: number): LiveApproach {
  return setOffset(approach, Math.round((2 * sliderValue - 1) * OFFSET_STEP_COUNT) / OFFSET_STEP_COUNT);
}

export function ApproachSliders({
  session: { store, applyAction, applyDrag },
}: {
  session: LiveSession;
}): ReactElement {
  const approach = useStore(store);
  const state = getLiveState(approach);
  return (
    <>
      <Slider
        label="Distance"
        valueText={formatDistance(state)}
        value={getProgress(approach)}
        markValue={getProgress({ ...approach, distanceM: 0 })}
        onDrag={(value) => applyDrag((current) => setProgress(current, value))}
        onChange={(value) => applyAction((current) => setProgress(current, value))}
      />
      <Slider
        label="Height offset"
        valueText={hasLanded(approach) ? 'On the runway' : formatHeightOffset(state)}
        value={(approach.offset + 1) / 2}
        markValue={0.5}
        onDrag={(value) => applyDrag((current) => setOffsetValue(current, value))}
        onChange={(value) => applyAction((current) => setOffsetValue(current, value))}
      />
    </>
  );
}
