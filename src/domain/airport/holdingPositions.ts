import type { StopBar } from './airport';
import { getNode, HOLDING_DISTANCE_M, ILS_HOLDING_DISTANCE_M, TAXIWAY_PLANS } from './layout';
import { getPoseAt, getSegments } from './polyline';
import { movePose, reversePose } from './pose';
import { convertToRadians } from '../geometry/polar';

/** The entries near the glide path antenna of runway 09. */
const ILS_HOLDING_TAXIWAY_NAMES = ['A1', 'A2'];

export function createStopBars(): StopBar[] {
  return TAXIWAY_PLANS.filter(({ kind }) => kind === 'exit').map(({ name, nodeIds, widthM }) => {
    const segments = getSegments(nodeIds.map(getNode));
    const northFraction = Math.cos(convertToRadians(getPoseAt(segments, 0).headingDeg));
    const pose = reversePose(getPoseAt(segments, HOLDING_DISTANCE_M / northFraction));
    return { id: `stop-bar-${name.toLowerCase()}`, taxiwayName: name, widthM, ...pose };
  });
}

/** Returns the CAT II/III holding positions, each with the fields of the stop bar beyond it. */
export function getIlsHoldingPoses(stopBars: StopBar[]): StopBar[] {
  return stopBars
    .filter(({ taxiwayName }) => ILS_HOLDING_TAXIWAY_NAMES.includes(taxiwayName))
    .map((stopBar) => ({ ...stopBar, ...movePose(stopBar, HOLDING_DISTANCE_M - ILS_HOLDING_DISTANCE_M) }));
}
