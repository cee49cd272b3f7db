import type { ReactElement } from 'react';

import type { HydraulicAvailability } from '../indicators/HydraulicSupply';
import { Heading, Label } from '../indicators/Label';
import { Spoilers, type SpoilerNumber } from '../indicators/Spoilers';
import { Stroke } from '../indicators/Stroke';
import { CENTER_X, SIDES, type Pair } from '../sides';
import { Brakes, getTyreArcPath, type BrakeTemperatures } from './Brakes';
import { LandingGear, type GearState } from './LandingGear';

export interface WheelPageProps {
  noseGear: GearState;
  mainGears: Pair<GearState>;
  brakeTemperaturesCelsius: BrakeTemperatures;
  /** Null while the autobrake is not armed. */
  autobrakeMode: 'LO' | 'MED' | 'MAX' | null;
  extendedSpoilers: Pair<SpoilerNumber[]>;
  hydraulics: HydraulicAvailability;
}

export function WheelPage({
  noseGear,
  mainGears,
  brakeTemperaturesCelsius,
  autobrakeMode,
  extendedSpoilers,
  hydraulics,
}: WheelPageProps): ReactElement {
  return (
    <>
      <Spoilers y={50} extendedSpoilers={extendedSpoilers} hydraulics={hydraulics} />
      <Heading text="WHEEL" x={52} y={124} />
      <LandingGear x={CENTER_X} y={124} gear={noseGear} hingeSides={SIDES} />
      <Stroke
        path={getTyreArcPath(258, 192, 'bottom') + getTyreArcPath(342, 192, 'bottom')}
        color="white"
        width={3}
      />
      <LandingGear x={100} y={246} gear={mainGears[0]} hingeSides={[1]} />
      <LandingGear x={500} y={246} gear={mainGears[1]} hingeSides={[0]} />
      <Brakes temperaturesCelsius={brakeTemperaturesCelsius} />
      {autobrakeMode && (
        <>
          <Label text="AUTO BRK" x={CENTER_X} y={466} color="green" />
          <Label text={autobrakeMode} x={CENTER_X} y={492} color="green" />
        </>
      )}
    </>
  );
}
