import type { ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { Dial, type DialScale } from '../indicators/Dial';
import { EngineParameterRow } from '../indicators/EngineParameterRow';
import { Heading, Label, UnitLabel } from '../indicators/Label';
import { ParameterName } from '../indicators/ParameterName';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { Valve } from '../indicators/Valve';
import { VibrationRows, type Vibration } from '../indicators/VibrationRows';
import { CENTER_X, getSideX, SIDES, type Pair } from '../sides';

const OFFSET_X = 125;
const MIN_OIL_PRESSURE_PSI = 13;
const MAX_OIL_TEMPERATURE_CELSIUS = 155;

const OIL_DIAL = { radius: 52, min: 0, startAngleDeg: -90, endAngleDeg: 90, needleStartRadius: 32 };
const QUANTITY_SCALE: DialScale = { ...OIL_DIAL, max: 22, ticks: [0, 11, 22] };
const PRESSURE_SCALE: DialScale = { ...OIL_DIAL, max: 100, ticks: [50, 100] };

export interface StarterState {
  igniters: 'A' | 'B' | 'AB' | null;
  isValveOpen: boolean;
  airPressurePsi: number;
}

export interface EnginePageProps {
  fuelUsedKg: Pair<number>;
  oilQuantityQt: Pair<number>;
  oilPressurePsi: Pair<number>;
  oilTemperatureCelsius: Pair<number>;
  vibration: Vibration;
  /** Null outside the start sequence. */
  starters: Pair<StarterState> | null;
}

function OilDials({
  x,
  quantityQt,
  pressurePsi,
}: {
  x: number;
  quantityQt: number;
  pressurePsi: number;
}): ReactElement {
  const pressureColor = pressurePsi < MIN_OIL_PRESSURE_PSI ? 'red' : 'green';
  return (
    <>
      <Dial center={{ x, y: 166 }} scale={QUANTITY_SCALE} value={quantityQt} />
      <Readout value={quantityQt} x={x + 26} y={174} size={24} hasDecimal />
      <Dial
        center={{ x, y: 256 }}
        scale={PRESSURE_SCALE}
        value={pressurePsi}
        color={pressureColor}
        redRange={{ min: 0, max: MIN_OIL_PRESSURE_PSI }}
      />
      <Label text={pressurePsi.toFixed(0)} x={x} y={264} size={24} color={pressureColor} />
    </>
  );
}

function Starter({ x, igniters, isValveOpen, airPressurePsi }: StarterState & { x: number }): ReactElement {
  return (
    <>
      {igniters && <Label text={igniters} x={x} y={428} size={22} color="green" />}
      <Stroke path={`M${x} ${isValveOpen ? 438 : 462}V488`} color="green" />
      <Valve x={x} y={462} isOpen={isValveOpen} />
      <Label text={airPressurePsi.toFixed(0)} x={x} y={513} size={22} color="green" />
    </>
  );
}

export function EnginePage({
  fuelUsedKg,
  oilQuantityQt,
  oilPressurePsi,
  oilTemperatureCelsius,
  vibration,
  starters,
}: EnginePageProps): ReactElement {
  return (
    <>
      <Heading text="ENGINE" x={60} y={28} />
      <ParameterName name="F.USED" unit="KG" x={CENTER_X} y={68} />
      <EngineParameterRow y={80} values={fuelUsedKg} />
      <ParameterName name="OIL" unit="QT" x={CENTER_X} y={140} />
      <UnitLabel text="PSI" x={CENTER_X} y={246} />
      {SIDES.map((side) => (
        <OilDials
          key={side}
          x={getSideX(side, OFFSET_X)}
          quantityQt={oilQuantityQt[side]}
          pressurePsi={oilPressurePsi[side]}
        />
      ))}
      <UnitLabel text="°C" x={CENTER_X} y={304} />
      <EngineParameterRow
        y={312}
        values={oilTemperatureCelsius}
        getColor={(celsius) => getStatusColor(celsius <= MAX_OIL_TEMPERATURE_CELSIUS)}
      />
      <VibrationRows y={358} {...vibration} />
      {starters && (
        <>
          <Label text="IGN" x={CENTER_X} y={428} />
          <UnitLabel text="PSI" x={CENTER_X} y={513} />
          {SIDES.map((side) => (
            <Starter key={side} x={getSideX(side, OFFSET_X)} {...starters[side]} />
          ))}
        </>
      )}
    </>
  );
}
