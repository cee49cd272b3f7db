import type { ReactElement } from 'react';

import { Label, UnitLabel } from './Label';
import type { DisplayColor } from '../../displayDrawing';
import { CHARACTER_WIDTH_RATIO } from '../../DisplayText';

const DECIMAL_SIZE_RATIO = 0.78;
const UNIT_GAP = 6;

interface ReadoutProps {
  value: number;
  /** The right edge of the digits. The unit follows it. */
  x: number;
  y: number;
  color?: DisplayColor;
  size?: number;
  unit?: string;
  /** Adds one decimal digit in a smaller size. */
  hasDecimal?: boolean;
}

export function Readout({
  value,
  x,
  y,
  color = 'green',
  size = 22,
  unit,
  hasDecimal = false,
}: ReadoutProps): ReactElement {
  const digits = value.toFixed(hasDecimal ? 1 : 0);
  const decimalSize = size * DECIMAL_SIZE_RATIO;
  const decimalWidth = hasDecimal ? decimalSize * CHARACTER_WIDTH_RATIO : 0;
  return (
    <>
      <Label
        text={hasDecimal ? digits.slice(0, -1) : digits}
        x={x - decimalWidth}
        y={y}
        size={size}
        color={color}
        anchor="end"
      />
      {hasDecimal && (
        <Label text={digits.slice(-1)} x={x} y={y} size={decimalSize} color={color} anchor="end" />
      )}
      {unit && <UnitLabel text={unit} x={x + UNIT_GAP} y={y} anchor="start" />}
    </>
  );
}
