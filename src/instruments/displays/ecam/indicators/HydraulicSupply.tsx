import type { ReactElement } from 'react';

import { Plate } from './Plate';
import type { Point } from '../../../../domain/geometry/rect';

const CELL_WIDTH = 22;

export type HydraulicLetter = 'G' | 'B' | 'Y';
/** Whether each hydraulic system is pressurised. */
export type HydraulicAvailability = Record<HydraulicLetter, boolean>;

/** `x` is the centre of the row and `y` is its baseline. */
interface HydraulicSupplyProps extends Point {
  letters: HydraulicLetter[];
  hydraulics: HydraulicAvailability;
}

export function hasHydraulicSupply(letters: HydraulicLetter[], hydraulics: HydraulicAvailability): boolean {
  return letters.some((letter) => hydraulics[letter]);
}

export function HydraulicSupply({ x, y, letters, hydraulics }: HydraulicSupplyProps): ReactElement {
  return (
    <>
      {letters.map((letter, index) => (
        <Plate
          key={letter}
          text={letter}
          x={x + (index - (letters.length - 1) / 2) * CELL_WIDTH}
          y={y - 20}
          width={CELL_WIDTH - 2}
          isAvailable={hydraulics[letter]}
        />
      ))}
    </>
  );
}
