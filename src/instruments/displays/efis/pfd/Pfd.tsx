import type { ReactElement } from 'react';

import { AircraftSymbol } from './AircraftSymbol';
import { AltitudeTape } from './AltitudeTape';
import { AttitudeSphere } from './AttitudeSphere';
import { BankScale } from './BankScale';
import { BaroReference } from './BaroReference';
import { FlightDirector } from './FlightDirector';
import { FlightModeAnnunciator } from './FlightModeAnnunciator';
import { FlightPathVector } from './FlightPathVector';
import { HeadingTape } from './HeadingTape';
import { IlsIndications } from './IlsIndications';
import type { PfdProps } from './pfdProps';
import { SidestickOrder } from './SidestickOrder';
import { SpeedTape } from './SpeedTape';
import { VerticalSpeedIndicator } from './VerticalSpeedIndicator';
import { getTurnAngleDeg } from '../../../../domain/geometry/polar';
import { ScreenBackground } from '../drawing/Cover';

export function Pfd(props: PfdProps): ReactElement {
  const { modes, attitude, speed, altitude, law, headingDeg, trackDeg, radioHeightFt, minimum } = props;
  const { flightDirector, flightPathAngleDeg, sidestick, ils } = props;

  return (
    <>
      <ScreenBackground />
      <AttitudeSphere
        {...attitude}
        headingDeg={headingDeg}
        law={law}
        radioHeightFt={radioHeightFt}
        minimum={minimum}
      />
      <BankScale law={law} />
      {flightDirector && <FlightDirector {...flightDirector} />}
      <AircraftSymbol />
      {flightPathAngleDeg !== undefined && (
        <FlightPathVector
          {...attitude}
          flightPathAngleDeg={flightPathAngleDeg}
          driftDeg={getTurnAngleDeg(headingDeg, trackDeg)}
        />
      )}
      {sidestick && <SidestickOrder {...sidestick} />}
      <SpeedTape {...speed} />
      <AltitudeTape {...altitude} radioHeightFt={radioHeightFt} minimum={minimum} />
      <BaroReference baroSetting={altitude.baroSetting} />
      <VerticalSpeedIndicator
        verticalSpeedFpm={props.verticalSpeedFpm}
        radioHeightFt={radioHeightFt}
        resolutionAdvisory={props.resolutionAdvisory}
      />
      <HeadingTape
        headingDeg={headingDeg}
        trackDeg={trackDeg}
        selectedHeadingDeg={props.selectedHeadingDeg}
        ilsCourseDeg={ils?.courseDeg}
      />
      {ils && <IlsIndications {...ils} />}
      <FlightModeAnnunciator
        modes={modes}
        minimum={minimum}
        isFlightDirectorOn={flightDirector !== undefined}
      />
    </>
  );
}
