import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { getLabelColor, getStatusColor } from '../colorRules';
import { Label } from './Label';
import { Readout } from './Readout';
import { Stroke } from './Stroke';
import { createRectPath } from '../../../paths';

const ROW_HEIGHT = 22;
const TITLE_HEIGHT = 30;
const TEXT_SIZE = 19;

export interface Parameter {
  value: number;
  unit: string;
  isNormal: boolean;
}

/** `x` is the centre of the box and `y` is its top edge. */
interface ParameterBoxProps extends Point {
  title: string;
  width: number;
  parameters: Parameter[];
  /** Replaces the parameters with OFF. */
  isOff?: boolean;
  /** Makes the title amber even though no parameter is shown amber. */
  hasFault?: boolean;
}

export function ParameterBox({
  x,
  y,
  title,
  width,
  parameters,
  isOff = false,
  hasFault = false,
}: ParameterBoxProps): ReactElement {
  const height = TITLE_HEIGHT + parameters.length * ROW_HEIGHT;
  const shownParameters = isOff ? [] : parameters;
  const isNormal = !hasFault && shownParameters.every((parameter) => parameter.isNormal);
  return (
    <>
      <Stroke path={createRectPath({ x: x - width / 2, y, width, height })} color="grey" fill="background" />
      <Label text={title} x={x} y={y + ROW_HEIGHT} size={TEXT_SIZE} color={getLabelColor(isNormal)} />
      {isOff && <Label text="OFF" x={x} y={y + height / 2 + 19} size={TEXT_SIZE} />}
      {shownParameters.map((parameter, index) => (
        <Readout
          key={parameter.unit}
          value={parameter.value}
          unit={parameter.unit}
          x={x + 5}
          y={y + (index + 2) * ROW_HEIGHT}
          size={TEXT_SIZE}
          color={getStatusColor(parameter.isNormal)}
        />
      ))}
    </>
  );
}
