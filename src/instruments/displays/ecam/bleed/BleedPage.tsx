import { Fragment, type ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { Heading, Label, SMALL_LABEL_SIZE } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { Valve, type ValveState } from '../indicators/Valve';
import { CENTER_X, getSideX, SIDES, type Pair } from '../sides';
import { BLEED_OFFSET_X, EngineBleed, type EngineBleedState } from './EngineBleed';
import { Pack, type PackState } from './Pack';

const CROSSBLEED_Y = 296;
const USER_ARROW_XS = [180, 300, 420];

export interface BleedPageProps {
  packs: Pair<PackState>;
  engineBleeds: Pair<EngineBleedState>;
  crossbleedValve: ValveState;
  /** Null while the APU master switch is off. */
  apuBleedValve: ValveState | null;
  isRamAirOpen: boolean;
  isOnGround: boolean;
}

function CabinSupply({ packs, isRamAirOpen, isOnGround }: BleedPageProps): ReactElement {
  const color = getStatusColor(isRamAirOpen || packs.some((pack) => pack.flowControlValve.isOpen));
  return (
    <>
      <Stroke path="M130 72V54H470V72" color={color} />
      {USER_ARROW_XS.map((x) => (
        <Triangle key={x} x={x} y={42} direction="up" color={color} />
      ))}
      <Stroke path={`M300 ${isRamAirOpen ? 54 : 94}V128`} color="green" />
      <Valve x={CENTER_X} y={94} isOpen={isRamAirOpen} isAbnormal={isRamAirOpen && isOnGround} />
      <Label text="RAM" x={CENTER_X} y={152} />
      <Label text="AIR" x={CENTER_X} y={174} />
    </>
  );
}

function CrossbleedDuct({ crossbleedValve, apuBleedValve, isOnGround }: BleedPageProps): ReactElement {
  const pipePaths = [
    crossbleedValve.isOpen ? `M130 ${CROSSBLEED_Y}H470` : '',
    apuBleedValve ? 'M300 364V402' : '',
    apuBleedValve?.isOpen ? `M300 364V${CROSSBLEED_Y}H130` : '',
  ];
  return (
    <>
      <Stroke path={`M336 ${CROSSBLEED_Y}h56${pipePaths.join('')}`} color="green" />
      <Valve x={364} y={CROSSBLEED_Y} pipe="horizontal" {...crossbleedValve} />
      {apuBleedValve && (
        <>
          <Valve x={CENTER_X} y={364} {...apuBleedValve} />
          <Label text="APU" x={CENTER_X} y={426} />
        </>
      )}
      {isOnGround && (
        <>
          <Triangle x={246} y={312} direction="up" color="white" />
          <Label text="GND" x={246} y={340} size={SMALL_LABEL_SIZE} />
        </>
      )}
    </>
  );
}

export function BleedPage(props: BleedPageProps): ReactElement {
  return (
    <>
      <Heading text="BLEED" x={52} y={28} />
      <CabinSupply {...props} />
      {SIDES.map((side) => (
        <Fragment key={side}>
          <Pack x={getSideX(side, BLEED_OFFSET_X)} pack={props.packs[side]} />
          <EngineBleed side={side} bleed={props.engineBleeds[side]} />
        </Fragment>
      ))}
      <CrossbleedDuct {...props} />
    </>
  );
}
