import type { ReactElement } from 'react';

import type { DisplayColor } from '../../displayDrawing';
import { getSideX, SIDES, type Pair } from '../sides';
import { Readout } from './Readout';
import { Stroke } from './Stroke';

interface EngineParameterRowProps {
  y: number;
  values: Pair<number>;
  hasDecimal?: boolean;
  getColor?: (value: number) => DisplayColor;
}

/** One value for each engine, joined by leaders to a name that the caller draws between them. */
export function EngineParameterRow({
  y,
  values,
  hasDecimal,
  getColor,
}: EngineParameterRowProps): ReactElement {
  return (
    <>
      <Stroke
        path={SIDES.map((side) => `M${getSideX(side, 52)} ${y - 13}L${getSideX(side, 80)} ${y - 8}`).join('')}
        color="grey"
      />
      {SIDES.map((side) => (
        <Readout
          key={side}
          value={values[side]}
          x={getSideX(side, 125) + 28}
          y={y}
          size={24}
          hasDecimal={hasDecimal}
          color={getColor?.(values[side])}
        />
      ))}
    </>
  );
}
