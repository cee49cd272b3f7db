import type { FlightState } from './flightPath';
import { getEyePoint } from './pilotView';
import type { Approach } from '../content/approach';
import { convertToRadians } from '../geometry/polar';
import { LAMP_RANGE_FACTORS, type SceneConditions, type TimeOfDay } from '../scene/sceneConfig';

/** The glareshield hides everything more than this far below the aircraft's axis. */
const CUT_OFF_ANGLE_DEG = 20;
const EASA_LABEL_PATTERN = /^EASA ?(.*)$/;
const RVR_PATTERN = /^RVR ([\d,]+) m$/;

export interface LowVisibilityMinimum {
  approachId: string;
  /** "CAT II", "CAT IIIA". */
  label: string;
  rvrM: number;
  /** Absent where the approach has no DH. */
  decisionHeightFt?: number;
  isAutoland: boolean;
}

function listApproachMinimums({ id, title, minimums, drawing }: Approach): LowVisibilityMinimum[] {
  const isAutoland = drawing.view === 'profile' && drawing.isAutoland === true;
  return minimums.flatMap(({ label, visibility, heightFt }, index) => {
    const subcategory = EASA_LABEL_PATTERN.exec(label)?.[1];
    const rvrText = RVR_PATTERN.exec(visibility)?.[1];
    const isFirstWithLabel = minimums.findIndex((other) => other.label === label) === index;
    if (subcategory === undefined || !rvrText || !isFirstWithLabel) return [];
    return {
      approachId: id,
      label: subcategory ? `CAT ${subcategory}` : title.replace('ILS ', ''),
      rvrM: Number(rvrText.replace(',', '')),
      decisionHeightFt: heightFt,
      isAutoland,
    };
  });
}

/** Returns the first EASA minimum of each category in the precision approach guides. */
export function listLowVisibilityMinimums(approaches: Approach[]): LowVisibilityMinimum[] {
  return approaches.filter(({ category }) => category === 'precision').flatMap(listApproachMinimums);
}

export function createFogConditions(timeOfDay: TimeOfDay, rvrM: number): SceneConditions {
  return { timeOfDay, weather: 'lowVis', visibilityM: rvrM / LAMP_RANGE_FACTORS[timeOfDay] };
}

/** Along the ground from below the eye: what the nose hides, then what shows before the fog closes. */
export function getVisualSegment(state: FlightState, rvrM: number): { hiddenM: number; visibleM: number } {
  const { heightM } = getEyePoint(state);
  const hiddenM = heightM / Math.tan(convertToRadians(CUT_OFF_ANGLE_DEG - state.pitchDeg));
  const farthestM = Math.sqrt(Math.max(rvrM ** 2 - heightM ** 2, 0));
  return { hiddenM, visibleM: Math.max(farthestM - hiddenM, 0) };
}
