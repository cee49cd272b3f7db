import type { DisplayColor } from '../../displayDrawing';
import { getStatusColor, isInRange } from '../colorRules';

export const CABIN_ALTITUDE_WARNING_FT = 9550;
const NORMAL_DIFFERENTIAL_PSI = { min: -0.4, max: 8.5 };

export interface CabinPressure {
  differentialPsi: number;
  verticalSpeedFtPerMin: number;
  altitudeFt: number;
}

export function getDifferentialColor({ differentialPsi }: CabinPressure): DisplayColor {
  return getStatusColor(isInRange(differentialPsi, NORMAL_DIFFERENTIAL_PSI));
}

export function getCabinAltitudeColor({ altitudeFt }: CabinPressure): DisplayColor {
  return altitudeFt >= CABIN_ALTITUDE_WARNING_FT ? 'red' : 'green';
}
