import type { ReactElement } from 'react';

import { createRectPath } from '../../../paths';
import { getStatusColor, isInRange } from '../colorRules';
import { EngineNumber } from '../indicators/EngineNumber';
import { Label, UnitLabel } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';
import { Valve, type ValveState } from '../indicators/Valve';
import { getSideX, type Side } from '../sides';

const NORMAL_PRESSURE_PSI = { min: 4, max: 57 };
const NORMAL_TEMPERATURE_CELSIUS = { min: 150, max: 257 };

export const BLEED_OFFSET_X = 170;

export interface EngineBleedState {
  isEngineRunning: boolean;
  pressurePsi: number;
  temperatureCelsius: number;
  bleedValve: ValveState;
  highPressureValve: ValveState;
}

/** A low temperature is abnormal only while the engine supplies the duct. */
function isTemperatureNormal({ temperatureCelsius, bleedValve }: EngineBleedState): boolean {
  return bleedValve.isOpen
    ? isInRange(temperatureCelsius, NORMAL_TEMPERATURE_CELSIUS)
    : temperatureCelsius <= NORMAL_TEMPERATURE_CELSIUS.max;
}

export function EngineBleed({ side, bleed }: { side: Side; bleed: EngineBleedState }): ReactElement {
  const x = getSideX(side, BLEED_OFFSET_X);
  const highPressureValveX = getSideX(side, 126);
  const highPressurePortX = getSideX(side, 84);
  const pipePaths = [
    `M${x} 268V326M${x} 414V492M${highPressureValveX} 462H${highPressurePortX}V492`,
    bleed.bleedValve.isOpen ? `M${x} 380V414` : '',
    bleed.highPressureValve.isOpen ? `M${x} 462H${highPressureValveX}` : '',
  ];
  return (
    <>
      <Stroke path={pipePaths.join('')} color="green" />
      <Stroke path={createRectPath({ x: x - 29, y: 326, width: 58, height: 54 })} color="grey" />
      <Label
        text={bleed.pressurePsi.toFixed(0)}
        x={x}
        y={349}
        color={getStatusColor(isInRange(bleed.pressurePsi, NORMAL_PRESSURE_PSI))}
      />
      <Label
        text={bleed.temperatureCelsius.toFixed(0)}
        x={x}
        y={372}
        color={getStatusColor(isTemperatureNormal(bleed))}
      />
      <UnitLabel text="PSI" x={getSideX(side, 116)} y={349} />
      <UnitLabel text="°C" x={getSideX(side, 116)} y={372} />
      <Valve x={x} y={414} {...bleed.bleedValve} />
      <Valve x={highPressureValveX} y={462} pipe="horizontal" {...bleed.highPressureValve} />
      <EngineNumber x={getSideX(side, 226)} y={423} side={side} isRunning={bleed.isEngineRunning} />
      <Label text="IP" x={x} y={515} />
      <Label text="HP" x={highPressurePortX} y={515} />
    </>
  );
}
