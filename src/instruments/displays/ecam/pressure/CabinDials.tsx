import type { ReactElement } from 'react';

import {
  CABIN_ALTITUDE_WARNING_FT,
  getCabinAltitudeColor,
  getDifferentialColor,
  type CabinPressure,
} from './cabinPressure';
import { Dial, type DialScale } from '../indicators/Dial';
import { ParameterName } from '../indicators/ParameterName';
import { Readout } from '../indicators/Readout';

const DIAL_Y = 186;
const NAME_Y = 88;
const RADIUS = 56;

const DIFFERENTIAL_SCALE: DialScale = {
  radius: RADIUS,
  min: -1,
  max: 9,
  startAngleDeg: -155,
  endAngleDeg: 40,
  ticks: [0, 4, 8],
  labels: { 0: '0', 8: '8' },
};
const VERTICAL_SPEED_SCALE: DialScale = {
  radius: RADIUS,
  min: -2000,
  max: 2000,
  startAngleDeg: -180,
  endAngleDeg: 0,
  ticks: [-2000, -1000, 0, 1000, 2000],
  labels: { [-2000]: '2', 0: '0', 2000: '2' },
};
const ALTITUDE_SCALE: DialScale = {
  radius: RADIUS,
  min: -1000,
  max: 11500,
  startAngleDeg: -155,
  endAngleDeg: 50,
  ticks: [0, 5000, 10000],
  labels: { 0: '0', 10000: '10' },
};

export function CabinDials({ cabin }: { cabin: CabinPressure }): ReactElement {
  const differentialColor = getDifferentialColor(cabin);
  const altitudeColor = getCabinAltitudeColor(cabin);
  return (
    <>
      <ParameterName name="ΔP" unit="PSI" x={100} y={NAME_Y} />
      <Dial
        center={{ x: 100, y: DIAL_Y }}
        scale={DIFFERENTIAL_SCALE}
        value={cabin.differentialPsi}
        color={differentialColor}
      />
      <Readout value={cabin.differentialPsi} x={164} y={224} size={26} color={differentialColor} hasDecimal />
      <ParameterName name="V/S" unit="FT/MIN" x={286} y={NAME_Y} />
      <Dial center={{ x: 286, y: DIAL_Y }} scale={VERTICAL_SPEED_SCALE} value={cabin.verticalSpeedFtPerMin} />
      <Readout value={cabin.verticalSpeedFtPerMin} x={372} y={196} size={26} />
      <ParameterName name="CAB ALT" unit="FT" x={476} y={NAME_Y} />
      <Dial
        center={{ x: 476, y: DIAL_Y }}
        scale={ALTITUDE_SCALE}
        value={cabin.altitudeFt}
        color={altitudeColor}
        redRange={{ min: CABIN_ALTITUDE_WARNING_FT, max: ALTITUDE_SCALE.max }}
      />
      <Readout value={cabin.altitudeFt} x={570} y={224} size={26} color={altitudeColor} />
    </>
  );
}
