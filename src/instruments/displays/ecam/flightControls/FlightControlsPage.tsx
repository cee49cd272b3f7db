import { Fragment, type ReactElement } from 'react';

import { getStatusColor } from '../colorRules';
import {
  hasHydraulicSupply,
  HydraulicSupply,
  type HydraulicAvailability,
  type HydraulicLetter,
} from '../indicators/HydraulicSupply';
import { Heading, Label } from '../indicators/Label';
import { Readout } from '../indicators/Readout';
import { Spoilers, type SpoilerNumber } from '../indicators/Spoilers';
import { Stroke } from '../indicators/Stroke';
import { CENTER_X, SIDES, type Pair } from '../sides';
import { Computers } from './Computers';
import { Rudder, type RudderState } from './Rudder';
import { SurfaceScale } from './SurfaceScale';

const WING_PATH = 'M100 70v-8L240 38v8M500 70v-8L360 38v8M138 118v8L244 112v-8M462 118v8L356 112v-8';
const STABILIZER_PATH = 'M254 346L212 360V378L262 372M346 346L388 360V378L338 372';
const PITCH_TRIM_SUPPLIES: HydraulicLetter[] = ['G', 'Y'];

export interface FlightControlsPageProps {
  hydraulics: HydraulicAvailability;
  extendedSpoilers: Pair<SpoilerNumber[]>;
  /** 1 is trailing edge fully up and -1 is fully down. */
  aileronRatios: Pair<number>;
  elevatorRatios: Pair<number>;
  areElacsAvailable: [boolean, boolean];
  areSecsAvailable: [boolean, boolean, boolean];
  /** Positive is nose up. */
  pitchTrimDeg: number;
  rudder: RudderState;
}

function PitchTrim({ pitchTrimDeg, hydraulics }: FlightControlsPageProps): ReactElement {
  const color = getStatusColor(hasHydraulicSupply(PITCH_TRIM_SUPPLIES, hydraulics));
  return (
    <>
      <Label text="PITCH TRIM" x={284} y={310} />
      <HydraulicSupply x={382} y={310} letters={PITCH_TRIM_SUPPLIES} hydraulics={hydraulics} />
      <Readout value={Math.abs(pitchTrimDeg)} unit="°" x={292} y={338} color={color} hasDecimal />
      <Label text={pitchTrimDeg < 0 ? 'DN' : 'UP'} x={328} y={338} color={color} />
    </>
  );
}

export function FlightControlsPage(props: FlightControlsPageProps): ReactElement {
  const { hydraulics } = props;
  return (
    <>
      <Heading text="F/CTL" x={52} y={28} />
      <Stroke path={WING_PATH + STABILIZER_PATH} color="grey" width={3} />
      <HydraulicSupply x={CENTER_X} y={38} letters={['G', 'B', 'Y']} hydraulics={hydraulics} />
      <Spoilers y={86} extendedSpoilers={props.extendedSpoilers} hydraulics={hydraulics} />
      <Label text="SPD BRK" x={CENTER_X} y={120} />
      <Computers name="ELAC" x={244} areAvailable={props.areElacsAvailable} />
      <Computers name="SEC" x={392} areAvailable={props.areSecsAvailable} />
      {SIDES.map((side) => (
        <Fragment key={side}>
          <SurfaceScale
            name="AIL"
            side={side}
            deflectionRatio={props.aileronRatios[side]}
            hydraulics={hydraulics}
          />
          <SurfaceScale
            name="ELEV"
            side={side}
            deflectionRatio={props.elevatorRatios[side]}
            hydraulics={hydraulics}
          />
        </Fragment>
      ))}
      <PitchTrim {...props} />
      <Rudder rudder={props.rudder} hydraulics={hydraulics} />
    </>
  );
}
