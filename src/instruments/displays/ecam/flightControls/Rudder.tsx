import type { ReactElement } from 'react';

import { getPolarPoint } from '../../../../domain/geometry/polar';
import { createArcPath, createRadialPath } from '../../../paths';
import { getStatusColor } from '../colorRules';
import {
  hasHydraulicSupply,
  HydraulicSupply,
  type HydraulicAvailability,
  type HydraulicLetter,
} from '../indicators/HydraulicSupply';
import { Label } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';

const PIVOT = { x: 300, y: 432 };
const SCALE_RADIUS = 72;
const FULL_TRAVEL_DEG = 30;
const SUPPLIES: HydraulicLetter[] = ['G', 'B', 'Y'];

/** Positive angles are to the right. */
export interface RudderState {
  deflectionDeg: number;
  trimDeg: number;
  travelLimitDeg: number;
}

/** The rudder points down the screen, so a deflection to the right turns it anticlockwise. */
function getScreenAngleDeg(deflectionDeg: number): number {
  return 180 - deflectionDeg;
}

function getRudderPath(deflectionDeg: number): string {
  const angleDeg = getScreenAngleDeg(deflectionDeg);
  const tip = getPolarPoint(PIVOT, SCALE_RADIUS - 4, angleDeg);
  return `${createArcPath(PIVOT, 9, angleDeg + 90, angleDeg + 270)}L${tip.x} ${tip.y}Z`;
}

function getScaleMarkPath(deflectionDeg: number, length: number): string {
  return createRadialPath(
    PIVOT,
    getScreenAngleDeg(deflectionDeg),
    SCALE_RADIUS + 3,
    SCALE_RADIUS + 3 + length,
  );
}

export function Rudder({
  rudder,
  hydraulics,
}: {
  rudder: RudderState;
  hydraulics: HydraulicAvailability;
}): ReactElement {
  const { deflectionDeg, trimDeg, travelLimitDeg } = rudder;
  return (
    <>
      <Label text="RUD" x={PIVOT.x} y={378} />
      <HydraulicSupply x={PIVOT.x} y={408} letters={SUPPLIES} hydraulics={hydraulics} />
      <Stroke
        path={createArcPath(PIVOT, SCALE_RADIUS, 176 - FULL_TRAVEL_DEG, 184 + FULL_TRAVEL_DEG)}
        color="white"
      />
      <Stroke
        path={getScaleMarkPath(-travelLimitDeg, 11) + getScaleMarkPath(travelLimitDeg, 11)}
        color="green"
        width={3}
      />
      <Stroke path={getScaleMarkPath(trimDeg, 11)} color="cyan" width={3.4} />
      <Stroke
        path={getRudderPath(deflectionDeg)}
        color={getStatusColor(hasHydraulicSupply(SUPPLIES, hydraulics))}
      />
    </>
  );
}
