import type { ReactElement } from 'react';

import type { PumpState } from '../../../../domain/systems/pumpState';
import { EngineNumber } from '../indicators/EngineNumber';
import { Label } from '../indicators/Label';
import { Pump } from '../indicators/Pump';
import { Stroke } from '../indicators/Stroke';
import { Valve, type ValveState } from '../indicators/Valve';
import { getSideX, SIDES, type Pair, type Side } from '../sides';

const ENGINE_OFFSET_X = 150;
const INBOARD_PUMP_OFFSET_X = 108;
const CENTER_PUMP_OFFSET_X = 34;
const LOW_PRESSURE_VALVE_Y = 104;
const WING_PUMP_Y = 236;

export const CROSSFEED_Y = 152;

export interface FuelFeedState {
  isEngineRunning: boolean;
  fuelUsedKg: number;
  lowPressureValve: ValveState;
  /** In the order drawn, from left to right. */
  wingPumps: Pair<PumpState>;
  centerPump: PumpState;
}

/** The pumps and pipes that feed one engine. */
export function FuelFeed({ side, feed }: { side: Side; feed: FuelFeedState }): ReactElement {
  const x = getSideX(side, ENGINE_OFFSET_X);
  const inboardPumpX = getSideX(side, INBOARD_PUMP_OFFSET_X);
  const centerPumpX = getSideX(side, CENTER_PUMP_OFFSET_X);
  const wingPumpXs: Pair<number> = side === 0 ? [x, inboardPumpX] : [inboardPumpX, x];
  const { isOpen, isAbnormal } = feed.lowPressureValve;
  const wingPipePath = `M${x} ${isOpen ? 78 : LOW_PRESSURE_VALVE_Y}V${WING_PUMP_Y}M${x} 196H${inboardPumpX}V${WING_PUMP_Y}`;
  const centerPipePath = feed.centerPump === 'running' ? `M${centerPumpX} 230V${CROSSFEED_Y}H${x}` : '';
  return (
    <>
      <EngineNumber x={x} y={38} side={side} isRunning={feed.isEngineRunning} />
      <Stroke path={`M${getSideX(side, 54)} 20L${getSideX(side, 116)} 30`} color="grey" />
      <Label text={feed.fuelUsedKg.toFixed(0)} x={x} y={68} size={22} color="green" />
      <Stroke path={wingPipePath + centerPipePath} color="green" />
      <Valve x={x} y={LOW_PRESSURE_VALVE_Y} isOpen={isOpen} isAbnormal={isAbnormal || !isOpen} />
      {SIDES.map((index) => (
        <Pump key={index} x={wingPumpXs[index]} y={WING_PUMP_Y} state={feed.wingPumps[index]} />
      ))}
      <Pump x={centerPumpX} y={230} state={feed.centerPump} />
    </>
  );
}
