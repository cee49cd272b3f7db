import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { getStatusColor } from '../colorRules';
import { getSideX, SIDES, type Pair } from '../sides';
import type { HydraulicAvailability } from './HydraulicSupply';
import { Label } from './Label';
import { Stroke } from './Stroke';

const SPOILER_NUMBERS = [1, 2, 3, 4, 5] as const;
const HYDRAULIC_SUPPLIES = { 1: 'G', 2: 'Y', 3: 'B', 4: 'Y', 5: 'G' } as const;

export type SpoilerNumber = (typeof SPOILER_NUMBERS)[number];

interface SpoilersProps {
  /** The baseline of spoiler 1, the innermost. */
  y: number;
  extendedSpoilers: Pair<SpoilerNumber[]>;
  hydraulics: HydraulicAvailability;
}

interface SpoilerProps extends Point {
  spoilerNumber: SpoilerNumber;
  isExtended: boolean;
  isAvailable: boolean;
}

function Spoiler({ x, y, spoilerNumber, isExtended, isAvailable }: SpoilerProps): ReactElement {
  const arrowPath = isExtended ? `M${x} ${y}v-16h-7l7 -13l7 13h-7` : '';
  return (
    <>
      <Stroke path={`M${x - 9} ${y}h18${arrowPath}`} color={getStatusColor(isAvailable)} />
      {!isAvailable && !isExtended && <Label text={String(spoilerNumber)} x={x} y={y - 6} color="amber" />}
    </>
  );
}

export function Spoilers({ y, extendedSpoilers, hydraulics }: SpoilersProps): ReactElement {
  return (
    <>
      {SIDES.flatMap((side) =>
        SPOILER_NUMBERS.map((spoilerNumber, index) => (
          <Spoiler
            key={`${side}-${spoilerNumber}`}
            x={getSideX(side, 38 + index * 38)}
            y={y + index * 5}
            spoilerNumber={spoilerNumber}
            isExtended={extendedSpoilers[side].includes(spoilerNumber)}
            isAvailable={hydraulics[HYDRAULIC_SUPPLIES[spoilerNumber]]}
          />
        )),
      )}
    </>
  );
}
