// A narrow-body twinjet in plan view, in metres: the nose is at the origin, and y increases toward the tail.
// Each outline is the right half. The fuselage halves overlap, so that antialiasing leaves no seam.

export const AIRCRAFT_LENGTH_M = 37.6;

const FUSELAGE = 'M-.1 0 C1 0 1.98 2.4 1.98 5.4 V25.5 C1.98 29.5 1.1 34 .35 37.3 Q.28 37.6 -.1 37.6 Z';
const WING = 'M1 11.6 L2.6 12.9 L16.7 20.1 Q17.5 20.55 17.7 21.4 L17.9 22.7 L16.7 21.8 L6.4 18.9 H1 Z';
const FLAP_FAIRINGS = [
  'M6.1 18 h.56 q0 1.4 -.28 2.1 q-.28 -.7 -.28 -2.1 Z',
  'M8.9 18.7 h.52 q0 1.4 -.26 2.1 q-.26 -.7 -.26 -2.1 Z',
  'M12 19.5 h.48 q0 1.4 -.24 2.1 q-.24 -.7 -.24 -2.1 Z',
].join(' ');
const ENGINE =
  'M4.95 10.9 H6.55 Q6.85 10.9 6.9 11.3 Q7.1 13.3 6.55 15.8 H4.95 Q4.4 13.3 4.6 11.3 Q4.65 10.9 4.95 10.9 Z';
const TAILPLANE = 'M.4 30.9 L5.8 34.6 Q6.15 34.85 6.18 35.3 L6.22 36.3 L.4 35 Z';
const FIN = 'M-.05 28.2 Q.55 31.5 .06 36.4 H-.05 Z';
const WINDSHIELD = 'M.07 1.95 Q1 2 1.38 3.2 L1.08 3.5 Q.78 2.7 .07 2.65 Z';

export interface AircraftColors {
  fuselage: string;
  wing: string;
  engine: string;
  windshield: string;
}

function drawMirroredPair(outline: string, fill: string): string {
  return `<g fill="${fill}"><path d="${outline}"/><path d="${outline}" transform="scale(-1 1)"/></g>`;
}

export function drawAircraft({ fuselage, wing, engine, windshield }: AircraftColors): string {
  return [
    drawMirroredPair(ENGINE, engine),
    drawMirroredPair(FLAP_FAIRINGS, wing),
    drawMirroredPair(WING, wing),
    drawMirroredPair(TAILPLANE, wing),
    drawMirroredPair(FUSELAGE, fuselage),
    drawMirroredPair(FIN, wing),
    drawMirroredPair(WINDSHIELD, windshield),
  ].join('');
}
