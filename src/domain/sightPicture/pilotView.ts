import { METRES_PER_FT, type FlightState } from './flightPath';
import { AIMING_POINT_DISTANCE_M, RUNWAY_09, RUNWAY_LENGTH_M, RUNWAY_WIDTH_M } from '../airport/layout';
import { getPapiColor, PAPI_UNITS, type EyePoint, type PapiColor } from '../airport/papi';
import { convertToDegrees, convertToRadians } from '../geometry/polar';
import { LAMP_RANGE_FACTORS, type SceneConditions } from '../scene/sceneConfig';
import { AIRCRAFT_GEOMETRY } from '../scene/sceneFrame';

// The approach is to runway 09, so the airport's x is the distance past the threshold and its y is to the left.

const PAPI_09_UNITS = PAPI_UNITS.filter(({ facingDeg }) => facingDeg !== RUNWAY_09.headingDeg);

export function getEyePoint({ distanceM, heightFt, pitchDeg }: FlightState): EyePoint {
  const { eyeForwardM, eyeHeightM, eyeLeftM } = AIRCRAFT_GEOMETRY;
  const sine = Math.sin(convertToRadians(pitchDeg));
  const cosine = Math.cos(convertToRadians(pitchDeg));
  return {
    x: -distanceM + eyeForwardM * cosine - eyeHeightM * sine,
    y: eyeLeftM,
    heightM: heightFt * METRES_PER_FT + eyeForwardM * sine + eyeHeightM * cosine,
  };
}

/** Returns the angle below the horizon of the centre line's point `pastThresholdM`. */
function getDepressionDeg(eye: EyePoint, pastThresholdM: number): number {
  return convertToDegrees(Math.atan2(eye.heightM, pastThresholdM - eye.x));
}

export function getAimingPointDepressionDeg(eye: EyePoint): number {
  return getDepressionDeg(eye, AIMING_POINT_DISTANCE_M);
}

/** `eye` must be before the threshold. */
export function getApparentRunwaySize(eye: EyePoint): { widthDeg: number; lengthDeg: number } {
  return {
    widthDeg: 2 * convertToDegrees(Math.atan2(RUNWAY_WIDTH_M / 2, -eye.x)),
    lengthDeg: getDepressionDeg(eye, 0) - getDepressionDeg(eye, RUNWAY_LENGTH_M),
  };
}

/** From the pilot's left to right. */
export function getPapiColors(eye: EyePoint): PapiColor[] {
  return PAPI_09_UNITS.map((unit) => getPapiColor(unit, eye));
}

/** False in fog that hides the PAPI, and once the aircraft is past the threshold. */
export function isPapiInSight(eye: EyePoint, { timeOfDay, visibilityM }: SceneConditions): boolean {
  return eye.x < 0 && AIMING_POINT_DISTANCE_M - eye.x <= visibilityM * LAMP_RANGE_FACTORS[timeOfDay];
}

/** Returns "3 white, 1 red", or "4 white". */
export function formatPapiColors(colors: PapiColor[]): string {
  return [...new Set(colors)]
    .map((color) => `${colors.filter((other) => other === color).length} ${color}`)
    .join(', ');
}
