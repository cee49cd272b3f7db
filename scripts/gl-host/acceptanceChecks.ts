// Acceptance check 11: at night in low visibility the sky is dark, runway lights and stop bars are lit, and
// the PAPI is visible. Each lamp of the airport model is projected to the pixels that must show it.
import { Vector3 } from 'three';

import { getLuma, getMeanLuma, getPixels, type Pixel, type Picture } from './picture';
import { ACCEPTANCE_SHOTS, type Shot, SHOT_SIZE, STOP_BAR_ID } from './shots';
import type { AirportLight, LightSystem } from '../../src/domain/airport/airport';
import { getAirport } from '../../src/domain/airport/getAirport';
import { createCameraRig } from '../../src/scene/core/cameraRig';

type Lamp = Pick<AirportLight, 'position' | 'heightM'>;
type ReadShot = (shot: Shot) => Picture;

const MAX_SKY_LUMA = 60;
const MIN_WHITE_LAMP_LUMA = 150;
const SAMPLE_SIZE_PX = 3;
/** A point in the sky ahead of the threshold, 6 degrees up. */
const SKY_POINT: Lamp = { position: { x: 1000, y: 0 }, heightM: 110 };

const isWhite = (pixel: Pixel): boolean => getLuma(pixel) > MIN_WHITE_LAMP_LUMA;
const isRed = ({ red, green, blue }: Pixel): boolean => red > 120 && red > 1.5 * Math.max(green, blue);

function getLampPixels(picture: Picture, { frame }: Shot, lamp: Lamp, sizePx = SAMPLE_SIZE_PX): Pixel[] {
  const rig = createCameraRig(SHOT_SIZE.width / SHOT_SIZE.height);
  rig.update(frame);
  const point = new Vector3(lamp.position.x, lamp.heightM, -lamp.position.y).project(rig.outsideCamera);
  return getPixels(picture, {
    x: ((1 + point.x) * SHOT_SIZE.width - sizePx) / 2,
    y: ((1 - point.y) * SHOT_SIZE.height - sizePx) / 2,
    width: sizePx,
    height: sizePx,
  });
}

function countLamps(picture: Picture, shot: Shot, lamps: Lamp[], isLit: (pixel: Pixel) => boolean): number {
  if (lamps.length === 0) throw new Error(`No lamps were selected for shot "${shot.name}"`);
  return lamps.filter((lamp) => getLampPixels(picture, shot, lamp).some(isLit)).length;
}

function compareCounts(litCount: number, expectedCount: number): string[] {
  return litCount === expectedCount ? [] : [`${litCount} lamps are lit; expected ${expectedCount}`];
}

function findSkyErrors(readShot: ReadShot): string[] {
  const shot = ACCEPTANCE_SHOTS.threshold;
  const luma = getMeanLuma(getLampPixels(readShot(shot), shot, SKY_POINT, 30));
  return luma <= MAX_SKY_LUMA ? [] : [`The sky has a luma of ${luma}; expected at most ${MAX_SKY_LUMA}`];
}

function findRunwayLightErrors(readShot: ReadShot, system: LightSystem): string[] {
  const shot = ACCEPTANCE_SHOTS.threshold;
  const lamps = getAirport().lights.filter(
    (light) => light.system === system && light.position.x > 100 && light.position.x < 250,
  );
  return compareCounts(countLamps(readShot(shot), shot, lamps, isWhite), lamps.length);
}

function findStopBarErrors(readShot: ReadShot, shot: Shot, isExpectedLit: boolean): string[] {
  const lamps = getAirport().lights.filter(
    ({ system, switching }) => system === 'stopBar' && switching?.stopBarId === STOP_BAR_ID,
  );
  return compareCounts(countLamps(readShot(shot), shot, lamps, isRed), isExpectedLit ? lamps.length : 0);
}

/** From the ground the eye is below every unit's angle, so all four are red. */
function findPapiErrors(readShot: ReadShot): string[] {
  const shot = ACCEPTANCE_SHOTS.threshold;
  const units = getAirport().papiUnits.filter(({ facingDeg }) => facingDeg === 270);
  return compareCounts(countLamps(readShot(shot), shot, units, isRed), 4);
}

export const ACCEPTANCE_CHECKS: Record<string, (readShot: ReadShot) => string[]> = {
  'the sky is dark': findSkyErrors,
  'the runway edge lights are lit': (readShot) => findRunwayLightErrors(readShot, 'runwayEdge'),
  'the runway centre line lights are lit': (readShot) => findRunwayLightErrors(readShot, 'runwayCenterLine'),
  'the stop bar is lit from the holding point': (readShot) =>
    findStopBarErrors(readShot, ACCEPTANCE_SHOTS.stopBarLit, true),
  'the stop bar is off once cleared': (readShot) =>
    findStopBarErrors(readShot, ACCEPTANCE_SHOTS.stopBarCleared, false),
  'the PAPI shows four reds from the threshold': findPapiErrors,
};
