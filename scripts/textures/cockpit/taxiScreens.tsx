import type { ReactElement } from 'react';

import type { Mcdu } from '../../../src/domain/mcdu/createMcdu';
import { createSetupState } from '../../../src/domain/mcdu/replay';
import { EngineWarningDisplay } from '../../../src/instruments/displays/ecam/engineWarning/EngineWarningDisplay';
import { EWD_TAKEOFF_MEMO } from '../../../src/instruments/displays/ecam/situations/engineWarning';
import { TAXI_DATA } from '../../../src/instruments/displays/ecam/situations/permanentData';
import { WHEEL_ROLLOUT } from '../../../src/instruments/displays/ecam/situations/wheel';
import { SystemDisplay } from '../../../src/instruments/displays/ecam/SystemDisplay';
import { WheelPage } from '../../../src/instruments/displays/ecam/wheel/WheelPage';
import { ScreenBackground } from '../../../src/instruments/displays/efis/drawing/Cover';
import { Shape } from '../../../src/instruments/displays/efis/drawing/Shape';
import { Isis } from '../../../src/instruments/displays/efis/isis/Isis';
import { ArcCompass } from '../../../src/instruments/displays/efis/nd/ArcCompass';
import { HeadingMarks } from '../../../src/instruments/displays/efis/nd/HeadingMarks';
import { createMapProjection } from '../../../src/instruments/displays/efis/nd/mapProjection';
import { NdReadouts } from '../../../src/instruments/displays/efis/nd/NdReadouts';
import { OwnAircraft } from '../../../src/instruments/displays/efis/nd/OwnAircraft';
import { FlightModeAnnunciator } from '../../../src/instruments/displays/efis/pfd/FlightModeAnnunciator';
import { Pfd } from '../../../src/instruments/displays/efis/pfd/Pfd';
import type { PfdProps } from '../../../src/instruments/displays/efis/pfd/pfdProps';
import { TAKEOFF_PFD } from '../../../src/instruments/displays/efis/situations/pfdSituations';
import { McduDisplay } from '../../../src/instruments/mcdu/McduDisplay';
import { createArcPath } from '../../../src/instruments/paths';
import type { ScreenId } from '../../../src/scene/cockpit/displayAtlas';

const ND_RANGE_NM = 10;
const MCDU_ROW_HEIGHT = 36;
const COMPASS_SCALE_DEPTH = 44;

export const ND_PROJECTION = createMapProjection('arc', ND_RANGE_NM, 0);

const TAXI_PFD: PfdProps = {
  ...TAKEOFF_PFD,
  modes: {},
  speed: { ...TAKEOFF_PFD.speed, airspeedKt: 0, trendKt: undefined },
  // The setting that the EFIS control panel's window shows.
  altitude: { ...TAKEOFF_PFD.altitude, baroSetting: { qnhHpa: 1013 } },
  headingDeg: 0,
  trackDeg: 0,
  // The flight directors are on, but their bars appear only when the takeoff modes engage.
  flightDirector: undefined,
};

/** The ND in ARC mode, with its compass scale covered because the scene turns that as a layer. */
function FixedNd(): ReactElement {
  const { center, radius } = ND_PROJECTION;
  return (
    <>
      <ScreenBackground />
      <ArcCompass projection={ND_PROJECTION} />
      <Shape
        path={createArcPath(center, radius + 1 + COMPASS_SCALE_DEPTH / 2, -60, 60)}
        stroke="background"
        strokeWidth={COMPASS_SCALE_DEPTH}
      />
      <HeadingMarks trackDeg={0} projection={ND_PROJECTION} mode="arc" />
      <OwnAircraft point={center} angleDeg={0} />
      <NdReadouts
        view={{ mode: 'arc', flightPlan: { paths: [] } }}
        rangeNm={ND_RANGE_NM}
        groundSpeedKt={0}
        headingDeg={0}
        trackDeg={0}
        upBearingDeg={0}
      />
    </>
  );
}

export function renderTaxiScreens(mcdu: Mcdu): Record<ScreenId, ReactElement> {
  const { attitude, altitude } = TAXI_PFD;
  const mcduState = createSetupState(mcdu, { scenario: 'preflightRoute', keys: ['F_PLN'] });
  return {
    pfd: (
      <>
        <Pfd {...TAXI_PFD} />
        <FlightModeAnnunciator
          modes={{ armedVerticalMode: 'CLB', armedLateralMode: 'NAV' }}
          isFlightDirectorOn
        />
      </>
    ),
    nd: <FixedNd />,
    ewd: <EngineWarningDisplay {...EWD_TAKEOFF_MEMO} rightMessages={[]} />,
    sd: (
      <SystemDisplay permanentData={TAXI_DATA}>
        <WheelPage
          {...WHEEL_ROLLOUT}
          brakeTemperaturesCelsius={[45, 50, 50, 45]}
          autobrakeMode="MAX"
          extendedSpoilers={[[], []]}
        />
      </SystemDisplay>
    ),
    isis: (
      <Isis
        {...attitude}
        airspeedKt={0}
        altitudeFt={altitude.altitudeFt}
        baroSetting={altitude.baroSetting}
      />
    ),
    mcdu: <McduDisplay screen={mcdu.renderMcduScreen(mcduState)} rowHeight={MCDU_ROW_HEIGHT} />,
  };
}
