import type { ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import { Dial, type DialScale } from '../indicators/Dial';
import { Label } from '../indicators/Label';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { Valve, type ValveState } from '../indicators/Valve';

const MAX_OUTLET_CELSIUS = 90;
const MAX_COMPRESSOR_CELSIUS = 230;
const SCALE: DialScale = {
  radius: 50,
  min: 0,
  max: 1,
  startAngleDeg: -60,
  endAngleDeg: 60,
  ticks: [0.5],
  needleStartRadius: 20,
};

export interface PackState {
  outletTemperatureCelsius: number;
  /** 0 is cold and 1 is hot. */
  bypassValveRatio: number;
  compressorTemperatureCelsius: number;
  /** 0 is LO and 1 is HI. */
  flowRatio: number;
  flowControlValve: ValveState;
}

export function Pack({ x, pack }: { x: number; pack: PackState }): ReactElement {
  const { outletTemperatureCelsius, compressorTemperatureCelsius, flowControlValve } = pack;
  return (
    <>
      <Stroke path={`M${x - 44} 227V84L${x} 72L${x + 44} 84V227`} color="grey" />
      <Readout
        value={outletTemperatureCelsius}
        unit="°C"
        x={x + 8}
        y={108}
        size={20}
        color={getStatusColor(outletTemperatureCelsius <= MAX_OUTLET_CELSIUS)}
      />
      <Dial center={{ x, y: 172 }} scale={SCALE} value={pack.bypassValveRatio} />
      <Label text="C" x={x - 60} y={150} />
      <Label text="H" x={x + 60} y={150} />
      <Readout
        value={compressorTemperatureCelsius}
        unit="°C"
        x={x + 8}
        y={186}
        size={20}
        color={getStatusColor(compressorTemperatureCelsius <= MAX_COMPRESSOR_CELSIUS)}
      />
      <Dial
        center={{ x, y: 252 }}
        scale={SCALE}
        value={pack.flowRatio}
        color={getStatusColor(flowControlValve.isOpen)}
      />
      <Label text="LO" x={x - 69} y={230} />
      <Label text="HI" x={x + 69} y={230} />
      <Valve x={x} y={252} {...flowControlValve} />
    </>
  );
}
