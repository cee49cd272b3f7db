import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SceneFrame } from '../../../domain/scene/sceneFrame';
import {
  advanceApproach,
  createLiveCamera,
  type LiveApproach,
} from '../../../domain/sightPicture/liveApproach';
import { createSceneFrame } from '../../../domain/sightPicture/sightCamera';

/** The instruments and the texts follow the aircraft at this interval, not at each frame. */
const PUBLISH_INTERVAL_S = 0.2;

type ApproachUpdate = (approach: LiveApproach) => LiveApproach;

/** One approach, which outlives the GL context, a resize and a change of weather. */
export interface LiveSession {
  store: StoreApi<LiveApproach>;
  /** Publishes the result at once. */
  applyAction: (update: ApproachUpdate) => void;
  /** The scene shows the result in its next frame, and the store at its next interval. */
  applyDrag: (update: ApproachUpdate) => void;
  /** Advances the approach by `elapsedS`, and returns what to draw. */
  advanceFrame: (elapsedS: number) => SceneFrame;
}

export function createLiveSession(initialApproach: LiveApproach): LiveSession {
  const store = createStore(() => initialApproach);
  let approach = initialApproach;
  let timeS = 0;
  let publishTimeS = 0;

  function publish(): void {
    publishTimeS = timeS;
    store.setState(approach, true);
  }

  return {
    store,
    applyAction(update) {
      approach = update(approach);
      publish();
    },
    applyDrag: (update) => void (approach = update(approach)),
    advanceFrame(elapsedS) {
      timeS += elapsedS;
      approach = advanceApproach(approach, elapsedS);
      if (timeS - publishTimeS >= PUBLISH_INTERVAL_S) publish();
      return createSceneFrame(createLiveCamera(approach), timeS);
    },
  };
}
