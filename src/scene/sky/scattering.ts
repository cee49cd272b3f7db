import { Color, type Vector3 } from 'three';

// Rayleigh and Mie scattering and ozone absorption in a spherical atmosphere. Distances are kilometres,
// coefficients are per kilometre at sea level, and the light outside the atmosphere is 1.

const EARTH_RADIUS_KM = 6360;
const TOP_HEIGHT_KM = 60;
const RAYLEIGH = { coefficients: [0.0058, 0.0135, 0.0331], scaleHeightKm: 8 } as const;
const MIE = { scaleHeightKm: 1.2, anisotropy: 0.72 };
/** Modelled with the density profile of air. */
const OZONE_COEFFICIENTS = [0.0036, 0.0056, 0.0003] as const;
const CHANNELS = [0, 1, 2] as const;
const STEP_COUNT = 10;

export interface Air {
  /** The sine of the elevation of the sun or the moon. */
  sunHeight: number;
  mieCoefficient: number;
}

/** The length of sea-level air that equals the path to space, by an approximation of Chapman's function. */
function getColumnKm(scaleHeightKm: number, heightKm: number, zenithCosine: number): number {
  const horizonAirMass = Math.sqrt((Math.PI * EARTH_RADIUS_KM) / (2 * scaleHeightKm));
  const airMass = horizonAirMass / ((horizonAirMass - 1) * Math.max(zenithCosine, -0.015) + 1);
  return scaleHeightKm * Math.exp(-heightKm / scaleHeightKm) * airMass;
}

function getTransmittance(air: Air, channel: 0 | 1 | 2, airKm: number, aerosolKm: number): number {
  const airCoefficient = RAYLEIGH.coefficients[channel] + OZONE_COEFFICIENTS[channel];
  return Math.exp(-airCoefficient * airKm - air.mieCoefficient * aerosolKm);
}

/** The direct light that reaches `heightKm`. */
export function calculateSunlight(air: Air, heightKm: number): Color {
  const airKm = getColumnKm(RAYLEIGH.scaleHeightKm, heightKm, air.sunHeight);
  const aerosolKm = getColumnKm(MIE.scaleHeightKm, heightKm, air.sunHeight);
  return new Color().fromArray(CHANNELS.map((channel) => getTransmittance(air, channel, airKm, aerosolKm)));
}

/**
 * The sky seen from the ground along `direction`, with the sun in the x-y plane towards +x.
 * `ambientLight` is the mean radiance of the sky, which stands for all light scattered more than once.
 */
export function calculateSkyRadiance(air: Air, direction: Vector3, ambientLight: number[]): Color {
  const sunCosine = direction.x * Math.sqrt(1 - air.sunHeight ** 2) + direction.y * air.sunHeight;
  const g = MIE.anisotropy;
  const rayleighPhase = (3 / 16) * (1 + sunCosine ** 2);
  const miePhase = (1 - g * g) / (4 * (1 + g * g - 2 * g * sunCosine) ** 1.5);
  const riseKm = EARTH_RADIUS_KM * direction.y;
  const pathKm = Math.sqrt(riseKm ** 2 + TOP_HEIGHT_KM * (2 * EARTH_RADIUS_KM + TOP_HEIGHT_KM)) - riseKm;

  const radiance: [number, number, number] = [0, 0, 0];
  let airKm = 0;
  let aerosolKm = 0;
  for (let step = 0; step < STEP_COUNT; step++) {
    const fraction = (step + 0.5) / STEP_COUNT;
    const distanceKm = pathKm * fraction ** 2;
    const stepKm = (2 * pathKm * fraction) / STEP_COUNT;
    const radiusKm = Math.sqrt(EARTH_RADIUS_KM ** 2 + distanceKm * (distanceKm + 2 * riseKm));
    const heightKm = radiusKm - EARTH_RADIUS_KM;
    const sunHeight = (EARTH_RADIUS_KM * air.sunHeight + distanceKm * sunCosine) / radiusKm;
    const airStepKm = stepKm * Math.exp(-heightKm / RAYLEIGH.scaleHeightKm);
    const aerosolStepKm = stepKm * Math.exp(-heightKm / MIE.scaleHeightKm);
    const sunAirKm = getColumnKm(RAYLEIGH.scaleHeightKm, heightKm, sunHeight);
    const sunAerosolKm = getColumnKm(MIE.scaleHeightKm, heightKm, sunHeight);
    for (const channel of CHANNELS) {
      const rayleigh = RAYLEIGH.coefficients[channel] * airStepKm;
      const mie = air.mieCoefficient * aerosolStepKm;
      const sunlight = getTransmittance(air, channel, sunAirKm, sunAerosolKm);
      const scattered =
        sunlight * (rayleigh * rayleighPhase + mie * miePhase) +
        (ambientLight[channel] ?? 0) * (rayleigh + mie);
      radiance[channel] +=
        scattered * getTransmittance(air, channel, airKm + airStepKm / 2, aerosolKm + aerosolStepKm / 2);
    }
    airKm += airStepKm;
    aerosolKm += aerosolStepKm;
  }
  return new Color(...radiance);
}
