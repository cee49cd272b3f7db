import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import { getLabelColor, getStatusColor } from '../colorRules';
import { Dial, type DialScale } from '../indicators/Dial';
import { Hinge } from '../indicators/Hinge';
import { Heading, Label } from '../indicators/Label';
import { LandingElevation, type LandingElevationState } from '../indicators/LandingElevation';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { SIDES, type Pair, type Side } from '../sides';
import { CabinDials } from './CabinDials';
import type { CabinPressure } from './cabinPressure';
import { createRadialPath } from '../../../paths';

const HULL_PATH = 'M520 306V272H60V446H124v9M168 455v-9H248v9M292 455v-9h74M434 446h86V380h9';
const OUTFLOW_HINGE = { x: 434, y: 446 };
const OUTFLOW_SCALE: DialScale = {
  radius: 68,
  min: 0,
  max: 1,
  startAngleDeg: -90,
  endAngleDeg: 0,
  ticks: [0.25, 0.5, 0.75, 1],
};
const FLAP_LENGTH = 38;

export interface PressurePageProps {
  landingElevation: LandingElevationState;
  cabin: CabinPressure;
  activeSystem: 1 | 2;
  /** 0 is closed and 1 is fully open. */
  outflowValveRatio: number;
  isSafetyValveOpen: boolean;
  /** The avionics ventilation's skin air inlet and outlet valves. */
  areSkinValvesOpen: boolean;
  arePacksOn: Pair<boolean>;
}

function FlapValve({
  hinge,
  angleDeg,
  color = 'green',
}: {
  hinge: Point;
  angleDeg: number;
  color?: DisplayColor;
}): ReactElement {
  return (
    <>
      <Stroke path={createRadialPath(hinge, angleDeg, 0, FLAP_LENGTH)} color={color} width={3.4} />
      <Hinge point={hinge} />
    </>
  );
}

function PackSupply({ side, isOn }: { side: Side; isOn: boolean }): ReactElement {
  const x = side === 0 ? 84 : 496;
  return (
    <>
      <Triangle x={x} y={472} direction="up" color={getStatusColor(isOn)} />
      <Label text={`PACK ${side + 1}`} x={x} y={506} color={getLabelColor(isOn)} />
    </>
  );
}

export function PressurePage({
  landingElevation,
  cabin,
  activeSystem,
  outflowValveRatio,
  isSafetyValveOpen,
  areSkinValvesOpen,
  arePacksOn,
}: PressurePageProps): ReactElement {
  return (
    <>
      <Heading text="CAB PRESS" x={84} y={28} />
      <LandingElevation y={30} {...landingElevation} />
      <CabinDials cabin={cabin} />
      <Stroke path={HULL_PATH} color="grey" width={3} />
      <Label text={`SYS ${activeSystem}`} x={activeSystem === 1 ? 200 : 360} y={306} color="green" />
      <Label text="SAFETY" x={520} y={328} color={getLabelColor(!isSafetyValveOpen)} />
      <FlapValve
        hinge={{ x: 529, y: 342 }}
        angleDeg={isSafetyValveOpen ? 120 : 180}
        color={getStatusColor(!isSafetyValveOpen)}
      />
      <Label text="VENT" x={206} y={382} />
      <Label text="INLET" x={142} y={408} />
      <FlapValve hinge={{ x: 164, y: 455 }} angleDeg={areSkinValvesOpen ? 0 : -90} />
      <Label text="OUTLET" x={276} y={408} />
      <FlapValve hinge={{ x: 252, y: 455 }} angleDeg={areSkinValvesOpen ? 0 : 90} />
      <Dial center={OUTFLOW_HINGE} scale={OUTFLOW_SCALE} value={outflowValveRatio} />
      <Hinge point={OUTFLOW_HINGE} />
      {SIDES.map((side) => (
        <PackSupply key={side} side={side} isOn={arePacksOn[side]} />
      ))}
    </>
  );
}
