import type { Beam, Lamp } from './lamp';
import type { AirportLight, LightSystem, PapiUnit } from '../../domain/airport/airport';
import type { PapiColor } from '../../domain/airport/papi';
import { convertToRadians } from '../../domain/geometry/polar';

const INTENSITIES: Record<AirportLight['intensity'], number> = { low: 1, medium: 1.7, high: 2.6 };
const LENS_RADIUS_M = 0.11;
const BEAM_HALF_ANGLE_DEG = 88;

/** The systems that differ from a plain lamp, which is off by day in good visibility. */
const SYSTEM_OVERRIDES: Partial<Record<LightSystem, Partial<Lamp>>> = {
  stopBar: { daylightFraction: 1, radiusM: 0.15 },
  runwayGuard: { daylightFraction: 1, radiusM: 0.15 },
  approachFlasher: { color: 'xenon', intensity: 9, radiusM: 0.3 },
  obstacle: { radiusM: 0.3 },
};

function createBeam(facingDeg: number, halfAngleDeg: number): Beam {
  const facingRad = convertToRadians(facingDeg);
  return { direction: [Math.sin(facingRad), 0, -Math.cos(facingRad)], halfAngleDeg };
}

export function createAirportLamp(light: AirportLight): Lamp {
  const { position, heightM, facingDeg, switching } = light;
  return {
    position: [position.x, heightM, -position.y],
    color: light.color,
    intensity: INTENSITIES[light.intensity],
    // Lead-on lights confirm a clearance, so they show whenever their stop bar would.
    daylightFraction: switching ? 1 : 0,
    radiusM: LENS_RADIUS_M,
    beam: facingDeg === undefined ? undefined : createBeam(facingDeg, BEAM_HALF_ANGLE_DEG),
    flash: light.flash,
    ...SYSTEM_OVERRIDES[light.system],
  };
}

export function createPapiLamp({ position, heightM, facingDeg }: PapiUnit, color: PapiColor): Lamp {
  return {
    position: [position.x, heightM, -position.y],
    color,
    intensity: 5,
    daylightFraction: 1,
    radiusM: 0.3,
    glareRadiusM: 2,
    beam: createBeam(facingDeg, 50),
  };
}
