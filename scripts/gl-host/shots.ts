import { createConditions, createFrame } from './sceneFixtures';
import {
  type SceneConditions,
  type SceneQuality,
  TIMES_OF_DAY,
  WEATHERS,
} from '../../src/domain/scene/sceneConfig';
import type { SceneFrame } from '../../src/domain/scene/sceneFrame';

export const HOST_MODES = ['android', 'ios'] as const;
export type HostMode = (typeof HOST_MODES)[number];

export const SHOT_SIZE = { width: 1266, height: 585 };

/** Saved as dist/gl/<mode>/<name>.png. */
export interface Shot {
  name: string;
  frame: SceneFrame;
}

/** One build of the scene. */
export interface Visit {
  conditions: SceneConditions;
  quality: SceneQuality;
  shots: Shot[];
}

export const STOP_BAR_ID = 'stop-bar-a1';

/** Taken at night in low visibility, for acceptance check 11. */
export const ACCEPTANCE_SHOTS = {
  threshold: { name: 'night-lowVis-threshold', frame: createFrame('threshold-09') },
  stopBarLit: { name: 'night-lowVis-stop-bar-lit', frame: createFrame('holding-point-09') },
  stopBarCleared: {
    name: 'night-lowVis-stop-bar-cleared',
    frame: { ...createFrame('holding-point-09'), clearedStopBarIds: [STOP_BAR_ID] },
  },
} satisfies Record<string, Shot>;

const COMBINATION_VISITS = TIMES_OF_DAY.flatMap((timeOfDay) =>
  WEATHERS.map((weather): Visit => ({
    conditions: createConditions(timeOfDay, weather),
    quality: 'full',
    shots: [
      { name: `${timeOfDay}-${weather}-cockpit`, frame: createFrame('threshold-09') },
      {
        name: `${timeOfDay}-${weather}-external`,
        frame: createFrame('stand-4', { mode: 'external' }),
      },
      ...(timeOfDay === 'night' && weather === 'lowVis' ? Object.values(ACCEPTANCE_SHOTS) : []),
    ],
  })),
);

function createApproachFrame(distanceM: number, heightM: number): SceneFrame {
  return createFrame('threshold-09', {}, { position: { x: -distanceM, y: 0 }, heightM, pitchDeg: 2.5 });
}

export const VISITS: Visit[] = [
  ...COMBINATION_VISITS,
  {
    conditions: createConditions('day', 'clear'),
    quality: 'reduced',
    shots: [
      { name: 'reduced-external', frame: createFrame('holding-point-09', { mode: 'external' }) },
      { name: 'reduced-approach-10nm', frame: createApproachFrame(18520, 1220) },
    ],
  },
  {
    conditions: { ...createConditions('day', 'lowVis'), visibilityM: 75 },
    quality: 'reduced',
    shots: [{ name: 'reduced-flare-75m', frame: createApproachFrame(-250, 5) }],
  },
];
