import { Fragment, type ReactElement } from 'react';

import { ZONE_NAMES, type ZoneName, type ZoneState } from '../conditioning/ConditioningPage';
import { EngineParameterRow } from '../indicators/EngineParameterRow';
import { Heading, Label, UnitLabel } from '../indicators/Label';
import { LandingElevation, type LandingElevationState } from '../indicators/LandingElevation';
import { ParameterName } from '../indicators/ParameterName';
import { Readout } from '../indicators/Readout';
import { Stroke } from '../indicators/Stroke';
import { TotalFuelUsed } from '../indicators/TotalFuelUsed';
import { VibrationRows, type Vibration } from '../indicators/VibrationRows';
import { getCabinAltitudeColor, getDifferentialColor, type CabinPressure } from '../pressure/cabinPressure';
import { CENTER_X, type Pair } from '../sides';

const FUSELAGE_PATH =
  'M40 462Q8 478 20 490Q34 502 70 502H300V428H84Q66 428 58 436M122 428V502M212 484V502M300 428l12 8';
const ZONE_XS: Record<ZoneName, number> = { CKPT: 82, FWD: 168, AFT: 256 };

export interface CruisePageProps {
  fuelUsedKg: Pair<number>;
  oilQuantityQt: Pair<number>;
  vibration: Vibration;
  landingElevation: LandingElevationState;
  cabin: CabinPressure;
  zones: Record<ZoneName, Pick<ZoneState, 'temperatureCelsius'>>;
}

function AirSection({ landingElevation, cabin, zones }: CruisePageProps): ReactElement {
  return (
    <>
      <Heading text="AIR" x={40} y={326} size={22} />
      <LandingElevation y={336} {...landingElevation} />
      <Label text="ΔP" x={206} y={380} />
      <Readout
        value={cabin.differentialPsi}
        unit="PSI"
        x={278}
        y={380}
        color={getDifferentialColor(cabin)}
        hasDecimal
      />
      <Label text="CAB V/S" x={490} y={388} />
      <Readout value={cabin.verticalSpeedFtPerMin} unit="FT/MIN" x={506} y={414} />
      <Label text="CAB ALT" x={490} y={470} />
      <Readout value={cabin.altitudeFt} unit="FT" x={506} y={496} color={getCabinAltitudeColor(cabin)} />
      <Stroke path={FUSELAGE_PATH} color="grey" width={3} />
      {ZONE_NAMES.map((name) => (
        <Fragment key={name}>
          <Label text={name} x={ZONE_XS[name]} y={460} />
          <Label
            text={zones[name].temperatureCelsius.toFixed(0)}
            x={ZONE_XS[name]}
            y={490}
            size={22}
            color="green"
          />
        </Fragment>
      ))}
      <UnitLabel text="°C" x={326} y={490} />
    </>
  );
}

export function CruisePage(props: CruisePageProps): ReactElement {
  return (
    <>
      <Heading text="CRUISE" x={CENTER_X} y={28} />
      <Heading text="ENG" x={40} y={66} size={22} />
      <TotalFuelUsed y={78} fuelUsedKg={props.fuelUsedKg} />
      <EngineParameterRow y={98} values={props.fuelUsedKg} />
      <ParameterName name="OIL" unit="QT" x={CENTER_X} y={184} />
      <EngineParameterRow y={196} values={props.oilQuantityQt} hasDecimal />
      <VibrationRows y={248} {...props.vibration} />
      <AirSection {...props} />
    </>
  );
}
