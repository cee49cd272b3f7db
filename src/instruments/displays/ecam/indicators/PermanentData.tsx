import type { ReactElement } from 'react';

import { Label, UnitLabel } from './Label';
import { Stroke } from './Stroke';

const ROW_YS = [551, 573, 595] as const;

export interface PermanentDataProps {
  totalAirTemperatureCelsius: number;
  staticAirTemperatureCelsius: number;
  /** Null unless the altimeter reference is STD. */
  isaDeviationCelsius: number | null;
  utc: { hours: number; minutes: number };
  /** Null until the first engine has started. */
  grossWeightKg: number | null;
}

function TemperatureRow({ name, celsius, y }: { name: string; celsius: number; y: number }): ReactElement {
  return (
    <>
      <Label text={name} x={46} y={y} />
      <Label text={`${celsius < 0 ? '' : '+'}${celsius}`} x={130} y={y} color="green" anchor="end" />
      <UnitLabel text="°C" x={156} y={y} />
    </>
  );
}

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function PermanentData({
  totalAirTemperatureCelsius,
  staticAirTemperatureCelsius,
  isaDeviationCelsius,
  utc,
  grossWeightKg,
}: PermanentDataProps): ReactElement {
  return (
    <>
      <Stroke path="M4 528H596M200 528V596M400 528V596" color="grey" width={3} />
      <TemperatureRow name="TAT" celsius={totalAirTemperatureCelsius} y={ROW_YS[0]} />
      <TemperatureRow name="SAT" celsius={staticAirTemperatureCelsius} y={ROW_YS[1]} />
      {isaDeviationCelsius !== null && (
        <TemperatureRow name="ISA" celsius={isaDeviationCelsius} y={ROW_YS[2]} />
      )}
      <Label text={formatTwoDigits(utc.hours)} x={271} y={ROW_YS[1]} size={22} color="green" />
      <UnitLabel text="H" x={300} y={ROW_YS[1]} />
      <Label text={formatTwoDigits(utc.minutes)} x={327} y={ROW_YS[1]} color="green" />
      <Label text="GW" x={430} y={ROW_YS[0]} />
      <Label
        text={String(grossWeightKg ?? '--')}
        x={546}
        y={ROW_YS[0]}
        color={grossWeightKg === null ? 'cyan' : 'green'}
        anchor="end"
      />
      <UnitLabel text="KG" x={568} y={ROW_YS[0]} />
    </>
  );
}
