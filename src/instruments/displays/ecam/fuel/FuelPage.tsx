import type { ReactElement } from 'react';

import { getLabelColor, getStatusColor } from '../colorRules';
import { Heading, Label, SMALL_LABEL_SIZE } from '../indicators/Label';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { TotalFuelUsed } from '../indicators/TotalFuelUsed';
import { Triangle } from '../indicators/Triangle';
import { Valve, type ValveState } from '../indicators/Valve';
import { CENTER_X, SIDES, type Pair } from '../sides';
import { CROSSFEED_Y, FuelFeed, type FuelFeedState } from './FuelFeed';
import { FuelTanks, type WingTanksState } from './FuelTanks';
import { createRectPath } from '../../../paths';

export interface FuelPageProps {
  feeds: Pair<FuelFeedState>;
  wings: Pair<WingTanksState>;
  centerQuantityKg: number;
  crossfeedValve: ValveState;
  apuValve: ValveState;
  totalFuelFlowKgPerMin: number;
}

function getFuelOnBoardKg({ wings, centerQuantityKg }: FuelPageProps): number {
  return wings.reduce(
    (totalKg, { inner, outer }) => totalKg + inner.quantityKg + outer.quantityKg,
    centerQuantityKg,
  );
}

/** The centre tank has no gravity feed, so its fuel needs at least one serviceable pump. */
function isCenterFuelTrapped({ feeds, centerQuantityKg }: FuelPageProps): boolean {
  return (
    centerQuantityKg > 0 &&
    feeds.every(({ centerPump }) => centerPump === 'off' || centerPump === 'lowPressure')
  );
}

function ApuFeed({ isOpen, isAbnormal = false }: ValveState): ReactElement {
  const color = isOpen ? getStatusColor(!isAbnormal) : getLabelColor(!isAbnormal);
  return (
    <>
      {isOpen && <Stroke path={`M124 ${CROSSFEED_Y}H150`} color={color} />}
      <Triangle x={124} y={CROSSFEED_Y} direction="left" color={color} />
      <Label text="APU" x={88} y={CROSSFEED_Y + 7} color={getLabelColor(!isAbnormal)} />
    </>
  );
}

export function FuelPage(props: FuelPageProps): ReactElement {
  const { feeds, crossfeedValve } = props;
  const isCenterFuelUnusable = isCenterFuelTrapped(props);
  return (
    <>
      <Heading text="FUEL" x={44} y={28} />
      <TotalFuelUsed y={26} fuelUsedKg={[feeds[0].fuelUsedKg, feeds[1].fuelUsedKg]} />
      <FuelTanks
        wings={props.wings}
        centerQuantityKg={props.centerQuantityKg}
        isCenterFuelUnusable={isCenterFuelUnusable}
      />
      {SIDES.map((side) => (
        <FuelFeed key={side} side={side} feed={feeds[side]} />
      ))}
      <ApuFeed {...props.apuValve} />
      <Stroke
        path={crossfeedValve.isOpen ? `M150 ${CROSSFEED_Y}H450` : `M274 ${CROSSFEED_Y}H326`}
        color="green"
      />
      <Valve x={CENTER_X} y={CROSSFEED_Y} pipe="horizontal" {...crossfeedValve} />
      <Label text="F.FLOW" x={20} y={436} size={SMALL_LABEL_SIZE} anchor="start" />
      <Label text="1+2  :" x={20} y={458} size={SMALL_LABEL_SIZE} anchor="start" />
      <Readout value={props.totalFuelFlowKgPerMin} unit="KG/MIN" x={190} y={458} />
      <Stroke path={createRectPath({ x: 8, y: 474, width: 236, height: 40 })} color="white" />
      <Label text="FOB :" x={20} y={502} size={22} anchor="start" />
      <Readout value={getFuelOnBoardKg(props)} unit="KG" x={190} y={503} size={24} />
      {isCenterFuelUnusable && <Stroke path="M106 494v15h87v-15" color="amber" />}
    </>
  );
}
