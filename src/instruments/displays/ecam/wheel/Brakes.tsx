import { Fragment, type ReactElement } from 'react';

import type { DisplayColor } from '../../displayDrawing';
import { getStatusColor } from '../colorRules';
import { Label, SMALL_LABEL_SIZE, UnitLabel } from '../indicators/Label';
import { Stroke } from '../indicators/Stroke';

const HOT_BRAKE_CELSIUS = 300;
const HOTTEST_MARK_CELSIUS = 100;
const WHEEL_XS = [52, 148, 452, 548] as const;
const AXLE_XS = [100, 500];

/** Brakes 1 to 4, from left to right. */
export type BrakeTemperatures = [number, number, number, number];

export function getTyreArcPath(x: number, y: number, edge: 'top' | 'bottom'): string {
  return `M${x - 24} ${y}q24 ${edge === 'top' ? -18 : 18} 48 0`;
}

function getArcColor(celsius: number, hottestCelsius: number): DisplayColor {
  if (celsius < hottestCelsius || celsius <= HOTTEST_MARK_CELSIUS) return 'white';
  return getStatusColor(celsius <= HOT_BRAKE_CELSIUS);
}

export function Brakes({ temperaturesCelsius }: { temperaturesCelsius: BrakeTemperatures }): ReactElement {
  const hottestCelsius = Math.max(...temperaturesCelsius);
  return (
    <>
      {([0, 1, 2, 3] as const).map((index) => {
        const x = WHEEL_XS[index];
        const celsius = temperaturesCelsius[index];
        return (
          <Fragment key={x}>
            <Stroke
              path={getTyreArcPath(x, 376, 'top')}
              color={getArcColor(celsius, hottestCelsius)}
              width={3}
            />
            <Label
              text={celsius.toFixed(0)}
              x={x}
              y={404}
              size={22}
              color={getStatusColor(celsius <= HOT_BRAKE_CELSIUS)}
            />
            <Label text={String(index + 1)} x={x} y={432} />
            <Stroke path={getTyreArcPath(x, 448, 'bottom')} color="white" width={3} />
          </Fragment>
        );
      })}
      {AXLE_XS.map((x) => (
        <Fragment key={x}>
          <UnitLabel text="°C" x={x} y={404} />
          <Label text="REL" x={x} y={432} size={SMALL_LABEL_SIZE} />
        </Fragment>
      ))}
    </>
  );
}
