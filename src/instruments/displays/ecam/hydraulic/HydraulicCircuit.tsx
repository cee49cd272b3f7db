import type { ReactElement } from 'react';

import type { PumpState } from '../../../../domain/systems/pumpState';
import { getLabelColor, getStatusColor } from '../colorRules';
import { EngineNumber } from '../indicators/EngineNumber';
import { Label } from '../indicators/Label';
import { Pump } from '../indicators/Pump';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { Valve } from '../indicators/Valve';
import { getSideX, type Side } from '../sides';
import { isReservoirLevelNormal, Reservoir, RESERVOIR_TOP_Y, type ReservoirState } from './Reservoir';

const LOW_PRESSURE_PSI = 1450;
const FIRE_VALVE_Y = 360;

export interface CircuitState {
  pressurePsi: number;
  /** The engine-driven pump for green and yellow, and the electric pump for blue. */
  pump: PumpState;
  reservoir: ReservoirState;
}

export interface EngineCircuitState extends CircuitState {
  isEngineRunning: boolean;
  isFireValveOpen: boolean;
}

export function isPressurized({ pressurePsi }: CircuitState): boolean {
  return pressurePsi > LOW_PRESSURE_PSI;
}

interface HydraulicCircuitProps {
  name: string;
  x: number;
  pumpY: number;
  circuit: CircuitState;
}

export function HydraulicCircuit({ name, x, pumpY, circuit }: HydraulicCircuitProps): ReactElement {
  const pressureColor = getStatusColor(isPressurized(circuit));
  return (
    <>
      <Triangle x={x} y={60} direction="up" color={pressureColor} />
      <Label text={name} x={x} y={94} size={22} color={getLabelColor(isPressurized(circuit))} />
      <Label text={circuit.pressurePsi.toFixed(0)} x={x} y={126} size={24} color={pressureColor} />
      <Stroke path={`M${x} 138V${pumpY}`} color={pressureColor} />
      <Stroke
        path={`M${x} ${pumpY}V${RESERVOIR_TOP_Y}`}
        color={getStatusColor(isReservoirLevelNormal(circuit.reservoir))}
      />
      <Pump x={x} y={pumpY} state={circuit.pump} />
      <Reservoir x={x} reservoir={circuit.reservoir} />
    </>
  );
}

export function EngineCircuit({ side, circuit }: { side: Side; circuit: EngineCircuitState }): ReactElement {
  const x = getSideX(side, 190);
  return (
    <>
      <HydraulicCircuit name={side === 0 ? 'GREEN' : 'YELLOW'} x={x} pumpY={300} circuit={circuit} />
      <EngineNumber x={getSideX(side, 148)} y={322} side={side} isRunning={circuit.isEngineRunning} />
      <Valve x={x} y={FIRE_VALVE_Y} isOpen={circuit.isFireValveOpen} isAbnormal={!circuit.isFireValveOpen} />
    </>
  );
}
