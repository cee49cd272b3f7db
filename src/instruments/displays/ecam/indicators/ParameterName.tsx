import type { ReactElement } from 'react';

import { Label, UnitLabel } from './Label';
import type { Point } from '../../../../domain/geometry/rect';

interface ParameterNameProps extends Point {
  name: string;
  unit: string;
}

export function ParameterName({ x, y, name, unit }: ParameterNameProps): ReactElement {
  return (
    <>
      <Label text={name} x={x} y={y} />
      <UnitLabel text={unit} x={x} y={y + 21} />
    </>
  );
}
