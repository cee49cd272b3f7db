import type { FrameGeometry } from './frameGeometry';
import {
  formatPapiColors,
  getAimingPointDepressionDeg,
  getApparentRunwaySize,
  getEyePoint,
  getPapiColors,
} from './pilotView';
import { RUNWAY_WIDTH_M } from '../airport/layout';
import { convertToDegrees } from '../geometry/polar';

/** Returns a text alternative that gives the frame's visual cues and not its variant. */
export function describeFrame({ camera: { state }, inset }: FrameGeometry): string {
  const eye = getEyePoint(state);
  const aimingPoint = `The aiming point is ${getAimingPointDepressionDeg(eye).toFixed(1)}° under the horizon`;
  const papi = `the PAPI shows ${formatPapiColors(getPapiColors(eye))}`;
  if (inset) {
    const { widthDeg, lengthDeg } = getApparentRunwaySize(eye);
    const shape = `the runway looks ${(lengthDeg / widthDeg).toFixed(1)} times as long as it is wide`;
    return `View of the runway ahead. ${aimingPoint}. Magnified, ${shape}, and ${papi}.`;
  }
  if (state.distanceM === 0) return `View from over the threshold. ${aimingPoint}, and ${papi}.`;
  const edgeSlopeDeg = convertToDegrees(Math.atan2(eye.heightM, RUNWAY_WIDTH_M / 2));
  return (
    `View along the runway, with the nose ${state.pitchDeg.toFixed(1)}° up. ` +
    `The runway edges slope at ${edgeSlopeDeg.toFixed(0)}° to the horizon.`
  );
}
