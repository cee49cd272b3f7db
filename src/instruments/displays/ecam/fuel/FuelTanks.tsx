import { Fragment, type ReactElement } from 'react';

import { createRectPath } from '../../../paths';
import { getStatusColor, isInRange, type ValueRange } from '../colorRules';
import { Label } from '../indicators/Label';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { Triangle } from '../indicators/Triangle';
import { CENTER_X, getSideX, SIDES, type Pair } from '../sides';

const OUTLINE_PATH =
  'M8 268L236 222H364L592 268V344H8ZM88 252V344M512 252V344M238 222L226 344M362 222L374 344';
const QUANTITY_Y = 304;
const TEMPERATURE_Y = 370;
const INNER_TEMPERATURE_CELSIUS = { min: -43, max: 54 };
const OUTER_TEMPERATURE_CELSIUS = { min: -43, max: 60 };

export interface TankState {
  quantityKg: number;
  temperatureCelsius: number;
}

export interface WingTanksState {
  outer: TankState;
  inner: TankState;
  isTransferValveOpen: boolean;
}

interface FuelTanksProps {
  wings: Pair<WingTanksState>;
  centerQuantityKg: number;
  isCenterFuelUnusable: boolean;
}

function WingTank({
  x,
  tank,
  normalCelsius,
}: {
  x: number;
  tank: TankState;
  normalCelsius: ValueRange;
}): ReactElement {
  return (
    <>
      <Label text={tank.quantityKg.toFixed(0)} x={x} y={QUANTITY_Y} size={22} color="green" />
      {tank.quantityKg > 0 && (
        <Readout
          value={tank.temperatureCelsius}
          unit="°C"
          x={x + 4}
          y={TEMPERATURE_Y}
          size={19}
          color={getStatusColor(isInRange(tank.temperatureCelsius, normalCelsius))}
        />
      )}
    </>
  );
}

export function FuelTanks({ wings, centerQuantityKg, isCenterFuelUnusable }: FuelTanksProps): ReactElement {
  return (
    <>
      <Stroke path={OUTLINE_PATH} color="white" />
      {SIDES.map((side) => (
        <Fragment key={side}>
          <WingTank
            x={getSideX(side, 252)}
            tank={wings[side].outer}
            normalCelsius={OUTER_TEMPERATURE_CELSIUS}
          />
          <WingTank
            x={getSideX(side, 142)}
            tank={wings[side].inner}
            normalCelsius={INNER_TEMPERATURE_CELSIUS}
          />
          {wings[side].isTransferValveOpen && (
            <Triangle
              x={getSideX(side, 206)}
              y={326}
              direction={side === 0 ? 'right' : 'left'}
              color="green"
            />
          )}
        </Fragment>
      ))}
      <Label text={centerQuantityKg.toFixed(0)} x={CENTER_X} y={QUANTITY_Y} size={22} color="green" />
      {isCenterFuelUnusable && (
        <Stroke path={createRectPath({ x: 262, y: 281, width: 76, height: 30 })} color="amber" />
      )}
    </>
  );
}
