import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { createTransform } from './angles';
import { Shape } from './Shape';
import { clampValue } from '../../../../domain/geometry/clampValue';
import type { Point } from '../../../../domain/geometry/rect';
import { createCirclePath, createDiamondPath } from '../../../paths';

/** Each deviation is positive where the beam lies right of, or above, the aircraft. */
export interface IlsDeviation {
  localizerDots: number;
  glideslopeDots: number;
}

interface DeviationScaleProps {
  center: Point;
  orientation: 'horizontal' | 'vertical';
  deviationDots: number;
  dotSpacing: number;
}

const FULL_SCALE_DOTS = 2;

export function createDeviationDotsPath(dotSpacing: number): string[] {
  return [-2, -1, 1, 2].map((dots) => createCirclePath({ x: dots * dotSpacing, y: 0 }, 4));
}

export function getDeviationOffset(deviationDots: number, dotSpacing: number): number {
  return clampValue(deviationDots, -FULL_SCALE_DOTS, FULL_SCALE_DOTS) * dotSpacing;
}

export function DeviationScale({
  center,
  orientation,
  deviationDots,
  dotSpacing,
}: DeviationScaleProps): ReactElement {
  const x = getDeviationOffset(deviationDots, dotSpacing);
  const diamond =
    Math.abs(deviationDots) > FULL_SCALE_DOTS
      ? `M${x} -9l${15 * Math.sign(x)} 9L${x} 9`
      : createDiamondPath({ x, y: 0 }, 15, 9);

  return (
    <G transform={createTransform(center, orientation === 'vertical' ? -90 : 0)}>
      <Shape path={createDeviationDotsPath(dotSpacing)} stroke="white" />
      <Shape path={diamond} stroke="magenta" strokeWidth={2.8} />
      <Shape path="M0 -14V14" stroke="yellow" strokeWidth={5} />
    </G>
  );
}
