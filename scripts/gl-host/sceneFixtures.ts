import { getAirport } from '../../src/domain/airport/getAirport';
import {
  type SceneConditions,
  type TimeOfDay,
  VISIBILITIES_M,
  type Weather,
} from '../../src/domain/scene/sceneConfig';
import type { AircraftPose, SceneFrame, SceneView } from '../../src/domain/scene/sceneFrame';
import type { SceneBuild, SceneRenderer } from '../../src/scene/sceneRenderer';

export function createConditions(timeOfDay: TimeOfDay, weather: Weather): SceneConditions {
  return { timeOfDay, weather, visibilityM: VISIBILITIES_M[weather] };
}

/** The aircraft at rest at a start position, in the default cockpit view, unless overridden. */
export function createFrame(
  startPositionId: string,
  view: Partial<SceneView> = {},
  aircraft: Partial<AircraftPose> = {},
): SceneFrame {
  const start = getAirport().startPositions.find(({ id }) => id === startPositionId);
  if (!start) throw new Error(`Unknown startPositionId "${startPositionId}"`);
  return {
    timeS: 0.8,
    aircraft: {
      position: start.position,
      headingDeg: start.headingDeg,
      heightM: 0,
      pitchDeg: 0,
      noseWheelDeg: 0,
      groundSpeedKt: 0,
      tiller: 0,
      thrust: 0,
      ...aircraft,
    },
    view: { mode: 'cockpit', yawDeg: 0, pitchDeg: 0, zoom: 1, ...view },
    clearedStopBarIds: [],
  };
}

export function finishBuild(build: SceneBuild): SceneRenderer {
  let step = build.next();
  while (!step.done) step = build.next();
  if (!step.value) throw new Error('buildScene returned no renderer');
  return step.value;
}
