import type { ReactElement } from 'react';

import { createRectPath } from '../../../paths';
import { getStatusColor } from '../colorRules';
import {
  hasHydraulicSupply,
  HydraulicSupply,
  type HydraulicAvailability,
  type HydraulicLetter,
} from '../indicators/HydraulicSupply';
import { Label } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { getSideX, type Pair, type Side } from '../sides';

const HALF_HEIGHT = 58;

const SURFACES = {
  AIL: {
    offsetX: 226,
    y: 218,
    supplyOffsetX: 172,
    supplies: [
      ['B', 'G'],
      ['G', 'B'],
    ],
  },
  ELEV: {
    offsetX: 132,
    y: 398,
    supplyOffsetX: 176,
    supplies: [
      ['B', 'G'],
      ['Y', 'B'],
    ],
  },
} satisfies Record<string, Record<string, number | Pair<HydraulicLetter[]>>>;

interface SurfaceScaleProps {
  name: keyof typeof SURFACES;
  side: Side;
  /** 1 is trailing edge fully up and -1 is fully down. */
  deflectionRatio: number;
  hydraulics: HydraulicAvailability;
}

/** The position and the actuators of one aileron or elevator. */
export function SurfaceScale({ name, side, deflectionRatio, hydraulics }: SurfaceScaleProps): ReactElement {
  const { offsetX, y, supplyOffsetX, supplies } = SURFACES[name];
  const x = getSideX(side, offsetX);
  const markWidth = side === 0 ? -8 : 8;
  const scalePaths = [
    `M${x} ${y - HALF_HEIGHT}v${2 * HALF_HEIGHT}`,
    createRectPath({ x, y: y - HALF_HEIGHT, width: markWidth, height: 12 }),
    createRectPath({ x, y: y - 3, width: markWidth, height: 6 }),
    createRectPath({ x, y: y + HALF_HEIGHT - 12, width: markWidth, height: 12 }),
  ];
  const labelX = getSideX(side, offsetX + 44);
  return (
    <>
      <Stroke path={scalePaths.join('')} color="white" width={2} />
      <Triangle
        x={getSideX(side, offsetX - 13)}
        y={y - deflectionRatio * HALF_HEIGHT}
        direction={side === 0 ? 'left' : 'right'}
        color={getStatusColor(hasHydraulicSupply(supplies[side], hydraulics))}
      />
      <Label text={side === 0 ? 'L' : 'R'} x={labelX} y={y - 42} />
      <Label text={name} x={labelX} y={y - 19} />
      <HydraulicSupply
        x={getSideX(side, supplyOffsetX)}
        y={y + 52}
        letters={supplies[side]}
        hydraulics={hydraulics}
      />
    </>
  );
}
