import type { ReactElement } from 'react';

import type { Point } from '../../../../domain/geometry/rect';
import { getLabelColor, getStatusColor } from '../colorRules';
import { PowerTransferUnit } from './PowerTransferUnit';
import { Heading, Label, UnitLabel } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { CENTER_X } from '../sides';
import {
  EngineCircuit,
  HydraulicCircuit,
  isPressurized,
  type CircuitState,
  type EngineCircuitState,
} from './HydraulicCircuit';
import type { PtuState } from '../../../../domain/systems/hydraulic/solveHydraulics';

const BACKUP_PUMP_Y = 246;

export interface ElectricPumpState {
  isPowered: boolean;
  isOverheated: boolean;
}

export interface HydraulicPageProps {
  green: EngineCircuitState;
  blue: CircuitState;
  yellow: EngineCircuitState;
  ptu: PtuState;
  rat: 'stowed' | 'running' | 'fault';
  blueElectricPump: ElectricPumpState;
  yellowElectricPump: ElectricPumpState & { isOn: boolean };
}

function ElectricPumpLabel({ x, y, isPowered, isOverheated }: Point & ElectricPumpState): ReactElement {
  return (
    <>
      <Label text="ELEC" x={x} y={y} color={getLabelColor(isPowered)} />
      {isOverheated && <Label text="OVHT" x={x} y={y + 24} color="amber" />}
    </>
  );
}

interface BackupPumpArrowProps {
  pipeX: number;
  direction: 'left' | 'right';
  isOn: boolean;
  isDelivering: boolean;
}

function BackupPumpArrow({ pipeX, direction, isOn, isDelivering }: BackupPumpArrowProps): ReactElement {
  const x = direction === 'right' ? pipeX - 22 : pipeX + 22;
  const color = isOn ? getStatusColor(isDelivering) : 'white';
  return (
    <>
      {isOn && <Stroke path={`M${x} ${BACKUP_PUMP_Y}H${pipeX}`} color={color} />}
      <Triangle x={x} y={BACKUP_PUMP_Y} direction={direction} color={color} isFilled={isOn} />
    </>
  );
}

export function HydraulicPage({
  green,
  blue,
  yellow,
  ptu,
  rat,
  blueElectricPump,
  yellowElectricPump,
}: HydraulicPageProps): ReactElement {
  return (
    <>
      <Heading text="HYD" x={CENTER_X} y={28} />
      <UnitLabel text="PSI" x={205} y={126} />
      <UnitLabel text="PSI" x={395} y={126} />
      <EngineCircuit side={0} circuit={green} />
      <HydraulicCircuit name="BLUE" x={CENTER_X} pumpY={334} circuit={blue} />
      <EngineCircuit side={1} circuit={yellow} />
      <PowerTransferUnit state={ptu} />
      <Label text="RAT" x={246} y={BACKUP_PUMP_Y + 7} />
      <BackupPumpArrow
        pipeX={CENTER_X}
        direction="right"
        isOn={rat !== 'stowed'}
        isDelivering={rat === 'running'}
      />
      <ElectricPumpLabel x={354} y={318} {...blueElectricPump} />
      <BackupPumpArrow
        pipeX={490}
        direction="left"
        isOn={yellowElectricPump.isOn}
        isDelivering={isPressurized(yellow)}
      />
      <ElectricPumpLabel x={552} y={BACKUP_PUMP_Y + 7} {...yellowElectricPump} />
    </>
  );
}
