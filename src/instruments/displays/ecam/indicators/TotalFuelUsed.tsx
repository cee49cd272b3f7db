import type { ReactElement } from 'react';

import { CENTER_X, type Pair } from '../sides';
import { Label, SMALL_LABEL_SIZE, UnitLabel } from './Label';

interface TotalFuelUsedProps {
  y: number;
  fuelUsedKg: Pair<number>;
}

/** The sum for both engines, in a column on the centre line. */
export function TotalFuelUsed({ y, fuelUsedKg }: TotalFuelUsedProps): ReactElement {
  return (
    <>
      <Label text="F.USED" x={CENTER_X} y={y} />
      <Label text="1+2" x={CENTER_X} y={y + 21} size={SMALL_LABEL_SIZE} />
      <Label
        text={(fuelUsedKg[0] + fuelUsedKg[1]).toFixed(0)}
        x={CENTER_X}
        y={y + 46}
        size={22}
        color="green"
      />
      <UnitLabel text="KG" x={CENTER_X} y={y + 68} />
    </>
  );
}
