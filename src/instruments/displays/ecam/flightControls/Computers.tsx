import { Fragment, type ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { Label } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';

interface ComputersProps {
  name: 'ELAC' | 'SEC';
  /** The right edge of the first computer's frame. */
  x: number;
  /** By computer number minus 1. */
  areAvailable: boolean[];
}

export function Computers({ name, x, areAvailable }: ComputersProps): ReactElement {
  return (
    <>
      <Label text={name} x={x - 26} y={202} size={19} anchor="end" />
      {areAvailable.map((isAvailable, index) => (
        <Fragment key={index}>
          <Stroke
            path={`M${x + index * 22 - 8} ${182 + index * 14}h8v28h-78`}
            color={isAvailable ? 'grey' : 'amber'}
          />
          <Label
            text={String(index + 1)}
            x={x + index * 22 - 11}
            y={203 + index * 14}
            size={19}
            color={getStatusColor(isAvailable)}
          />
        </Fragment>
      ))}
    </>
  );
}
