import { loftAerofoil, type AerofoilSection } from './aerofoil';
import { FINISHES } from './finishes';
import { mapVertices, type Detail, type Surface } from './surface';
import { getLiveryUv, LIVERY_REGIONS } from '../liveryAtlas';

const FIN_SECTIONS: AerofoilSection[] = [
  [0, 5.3, 27.6, 7.6, 0.06, 90],
  [0, 5.87, 27.9, 7.4, 0.06, 90],
  [0, 6.12, 29.15, 6.2, 0.08, 90],
  [0, 6.6, 30, 5.46, 0.095, 90],
  [0, 11.5, 34.25, 2.2, 0.09, 90],
  [0, 11.7, 34.55, 1.94, 0.07, 90],
  [0, 11.76, 34.9, 1.6, 0.002, 90],
];

const TAILPLANE_SECTIONS: AerofoilSection[] = [
  [0.3, 4.75, 31.3, 4.1, 0.1, 6],
  [5.95, 5.34, 34.95, 1.42, 0.09, 6],
  [6.16, 5.36, 35.22, 1.2, 0.07, 6],
  [6.225, 5.37, 35.6, 0.83, 0.002, 6],
];

export function createFin(detail: Detail): Surface {
  return mapVertices(loftAerofoil(FIN_SECTIONS, detail, FINISHES.livery), ({ position }) => ({
    position,
    uv: getLiveryUv(LIVERY_REGIONS.fin, position[2], position[1]),
  }));
}

export function createRightTailplane(detail: Detail): Surface {
  return loftAerofoil(TAILPLANE_SECTIONS, detail, FINISHES.greyPaint);
}
