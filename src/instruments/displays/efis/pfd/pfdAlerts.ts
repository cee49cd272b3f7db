import type { Minimum } from './pfdProps';
import type { DisplayColor } from '../../displayDrawing';

const MAX_RADIO_HEIGHT_FT = 2500;

/** Returns undefined above the radio altimeter's displayed range. */
export function getRadioHeightReading(
  radioHeightFt: number,
  minimum?: Minimum,
): { text: string; color: DisplayColor } | undefined {
  if (radioHeightFt > MAX_RADIO_HEIGHT_FT) return undefined;
  const amberHeightFt = minimum?.reference === 'RADIO' ? minimum.valueFt + 100 : 400;
  const stepFt = getRadioHeightStepFt(radioHeightFt);
  return {
    text: String(Math.round(radioHeightFt / stepFt) * stepFt),
    color: radioHeightFt <= amberHeightFt ? 'amber' : 'green',
  };
}

function getRadioHeightStepFt(radioHeightFt: number): number {
  if (radioHeightFt > 50) return 10;
  return radioHeightFt > 10 ? 5 : 1;
}

export function isVerticalSpeedExcessive(verticalSpeedFpm: number, radioHeightFt = Infinity): boolean {
  if (Math.abs(verticalSpeedFpm) > 6000) return true;
  if (radioHeightFt < 1000) return verticalSpeedFpm < -1200;
  return radioHeightFt < MAX_RADIO_HEIGHT_FT && verticalSpeedFpm < -2000;
}

export function isBelowBaroMinimum(altitudeFt: number, minimum?: Minimum): boolean {
  return minimum?.reference === 'BARO' && altitudeFt < minimum.valueFt;
}
