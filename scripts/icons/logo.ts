// The logo: the aircraft inside a progress ring that ends in a checklist tick. Its centre is the origin.
import { AIRCRAFT_LENGTH_M, drawAircraft, type AircraftColors } from './aircraft';
import { convertToRadians } from '../../src/domain/geometry/polar';

const RING_RADIUS = 372;
const RING_STROKE_WIDTH = 44;
const BADGE_RADIUS = 120;
const BADGE_BEARING_DEG = 135;
const RING_GAP_HALF_ANGLE_DEG = 26;
const AIRCRAFT_UNITS_PER_M = 16.6;

/** The radius of the smallest circle around the origin that contains the logo. */
export const LOGO_RADIUS = RING_RADIUS + BADGE_RADIUS;

export interface LogoColors {
  aircraft: AircraftColors;
  ring: string;
  badge: string;
}

function formatRingPoint(bearingDeg: number): string {
  const bearingRad = convertToRadians(bearingDeg);
  return `${RING_RADIUS * Math.sin(bearingRad)} ${-RING_RADIUS * Math.cos(bearingRad)}`;
}

function drawRing(color: string): string {
  const start = formatRingPoint(BADGE_BEARING_DEG + RING_GAP_HALF_ANGLE_DEG);
  const end = formatRingPoint(BADGE_BEARING_DEG - RING_GAP_HALF_ANGLE_DEG);
  return `<path d="M${start} A${RING_RADIUS} ${RING_RADIUS} 0 1 1 ${end}" fill="none"
    stroke="${color}" stroke-width="${RING_STROKE_WIDTH}" stroke-linecap="round"/>`;
}

/** The tick is transparent, because Android's themed icon uses only the alpha channel. */
function drawBadge(color: string): string {
  return `<g transform="translate(${formatRingPoint(BADGE_BEARING_DEG)})">
    <mask id="tick">
      <circle r="${BADGE_RADIUS + 1}" fill="white"/>
      <path d="M-54 4 L-16 42 L55 -36" fill="none"
        stroke="black" stroke-width="34" stroke-linecap="round" stroke-linejoin="round"/>
    </mask>
    <circle r="${BADGE_RADIUS}" fill="${color}" mask="url(#tick)"/>
  </g>`;
}

export function drawLogo({ aircraft, ring, badge }: LogoColors): string {
  return `${drawRing(ring)}
    <g transform="scale(${AIRCRAFT_UNITS_PER_M}) translate(0 ${-AIRCRAFT_LENGTH_M / 2})">${drawAircraft(aircraft)}</g>
    ${drawBadge(badge)}`;
}
