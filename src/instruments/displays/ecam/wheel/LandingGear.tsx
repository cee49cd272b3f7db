import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { createRadialPath } from '../../../paths';
import { getStatusColor } from '../colorRules';
import { Hinge } from '../indicators/Hinge';
import { Stroke } from '../indicators/Stroke';
import type { Side } from '../sides';

const DOOR_HALF_SPAN = 50;

export type GearPosition = 'up' | 'inTransit' | 'down';

export interface GearState {
  position: GearPosition;
  isDoorOpen: boolean;
}

/** `x` is the centre of the bay and `y` is the line of its doors. */
interface LandingGearProps extends Point {
  gear: GearState;
  /** The sides of the bay on which a door is hinged. */
  hingeSides: Side[];
}

/** Each LGCIU draws one hatched triangle. */
function getTrianglePath(x: number, y: number, sign: number): string {
  const hatchPaths = [1, 2, 3].map((index) => `M${x + sign * (4 + index * 7)} ${y}v${36 - index * 9}`);
  return `M${x + sign * 4} ${y}h${sign * 28}l${-sign * 28} 36Z${hatchPaths.join('')}`;
}

function GearDoor({
  hinge,
  sign,
  length,
  isOpen,
}: {
  hinge: Point;
  sign: number;
  length: number;
  isOpen: boolean;
}): ReactElement {
  return (
    <>
      <Stroke
        path={createRadialPath(hinge, isOpen ? 180 : -sign * 90, 0, isOpen ? 46 : length)}
        color={getStatusColor(!isOpen)}
        width={3}
      />
      <Hinge point={hinge} />
    </>
  );
}

export function LandingGear({ x, y, gear, hingeSides }: LandingGearProps): ReactElement {
  const doorLength = (2 * DOOR_HALF_SPAN) / hingeSides.length - 8;
  return (
    <>
      <Stroke path={`M${x - DOOR_HALF_SPAN} ${y}h-22M${x + DOOR_HALF_SPAN} ${y}h22`} color="white" />
      {hingeSides.map((side) => {
        const sign = side === 0 ? -1 : 1;
        return (
          <GearDoor
            key={side}
            hinge={{ x: x + sign * DOOR_HALF_SPAN, y }}
            sign={sign}
            length={doorLength}
            isOpen={gear.isDoorOpen}
          />
        );
      })}
      {gear.position !== 'up' && (
        <Stroke
          path={getTrianglePath(x, y + 9, -1) + getTrianglePath(x, y + 9, 1)}
          color={gear.position === 'down' ? 'green' : 'red'}
          width={2}
        />
      )}
    </>
  );
}
