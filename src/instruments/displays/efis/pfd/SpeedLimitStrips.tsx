import type { ReactElement } from 'react';

import { clampToTape, getSpeedY, TAPE_BOTTOM, TAPE_TOP } from './pfdLayout';
import type { SpeedProps } from './pfdProps';
import { createRectPath } from '../../../paths';
import { Shape } from '../drawing/Shape';

const STRIP_LEFT = 72;
const STRIP_WIDTH = 11;

/** Blocks that start at `startY` and repeat towards `endY`, cut off at the ends of the tape. */
function createBarberPolePath(startY: number, endY: number, blockHeight: number): string[] {
  const direction = Math.sign(endY - startY);
  const blockCount = Math.ceil(Math.abs(endY - startY) / (2 * blockHeight));
  return Array.from({ length: blockCount }, (_, index) => {
    const y = startY + direction * index * 2 * blockHeight;
    return createStripPath(y, y + direction * blockHeight);
  });
}

function createStripPath(startY: number, endY: number): string {
  const y = clampToTape(startY);
  const height = clampToTape(endY) - y;
  return height === 0 ? '' : createRectPath({ x: STRIP_LEFT, y, width: STRIP_WIDTH, height });
}

export function SpeedLimitStrips({
  airspeedKt,
  marks,
}: Pick<SpeedProps, 'airspeedKt' | 'marks'>): ReactElement {
  const getLowLimitY = (speedKt = -Infinity): number => Math.min(getSpeedY(speedKt, airspeedKt), TAPE_BOTTOM);
  const vlsY = getLowLimitY(marks.vlsKt);
  const alphaProtectionY = getLowLimitY(marks.alphaProtectionKt);
  const alphaMaxY = getLowLimitY(marks.alphaMaxKt);
  const stallWarningY = getLowLimitY(marks.stallWarningKt);
  const vmaxY = Math.max(getSpeedY(marks.vmaxKt ?? Infinity, airspeedKt), TAPE_TOP);
  const vlsEndY = clampToTape(Math.min(alphaProtectionY, stallWarningY));
  // Off the top of the tape, the hook of the VLS strip lies under the tape's cover.
  const vlsStrip = vlsY < TAPE_BOTTOM ? `M${STRIP_LEFT} ${Math.max(vlsY, TAPE_TOP - 4)}h7V${vlsEndY}` : '';

  return (
    <>
      <Shape
        path={[vlsStrip, createStripPath(alphaProtectionY, alphaMaxY)]}
        stroke="amber"
        strokeWidth={2.4}
      />
      <Shape path={createBarberPolePath(alphaProtectionY, alphaMaxY, 5.5)} fill="amber" />
      <Shape
        path={[
          createStripPath(alphaMaxY, TAPE_BOTTOM),
          ...createBarberPolePath(stallWarningY, TAPE_BOTTOM, 9.5),
          ...createBarberPolePath(vmaxY, TAPE_TOP, 9.5),
        ]}
        fill="red"
      />
      <Shape
        path={[createStripPath(stallWarningY, TAPE_BOTTOM), createStripPath(vmaxY, TAPE_TOP)]}
        stroke="red"
        strokeWidth={1.2}
      />
    </>
  );
}
