import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Point } from '../../../../domain/geometry/rect';
import { getStatusColor } from '../colorRules';
import { Label } from './Label';

/** Darker than the grey of the lines, so that amber text keeps a contrast of 4.5. */
const FILL = '#3C3F44';
const HEIGHT = 26;

/** `x` is the centre of the plate and `y` is its top edge. */
interface PlateProps extends Point {
  text: string;
  width: number;
  isAvailable: boolean;
}

/** The name of a supply, such as a busbar or a hydraulic system, on a grey ground. */
export function Plate({ x, y, text, width, isAvailable }: PlateProps): ReactElement {
  return (
    <>
      <Rect x={x - width / 2} y={y} width={width} height={HEIGHT} fill={FILL} />
      <Label text={text} x={x} y={y + 20.5} color={getStatusColor(isAvailable)} />
    </>
  );
}
