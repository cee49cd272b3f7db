import type { ReactElement } from 'react';

import { ArcCompass } from './ArcCompass';
import { BearingPointer } from './BearingPointer';
import { IlsCourseAndGlideslope, VorCourse } from './CourseDeviation';
import { FlightPlanMap } from './FlightPlanMap';
import { HeadingMarks } from './HeadingMarks';
import { createMapProjection, type MapProjection } from './mapProjection';
import { NavaidData } from './NavaidData';
import type { NdProps } from './ndProps';
import { NdReadouts } from './NdReadouts';
import { OwnAircraft, PlanAircraft } from './OwnAircraft';
import { PlanRings } from './PlanRings';
import { RoseCompass } from './RoseCompass';
import { TrafficSymbols } from './TrafficSymbols';
import { WeatherReturns } from './WeatherReturns';
import { ScreenBackground } from '../drawing/Cover';

type LayersProps = NdProps & { projection: MapProjection };

export function Nd(props: NdProps): ReactElement {
  const { view, rangeNm, headingDeg, weather, selectedHeadingDeg } = props;
  const projection = createMapProjection(view.mode, rangeNm, headingDeg);

  return (
    <>
      <ScreenBackground />
      {weather && view.mode !== 'plan' && <WeatherReturns {...weather} projection={projection} />}
      {view.mode === 'plan' && <PlanRings projection={projection} />}
      {view.mode === 'arc' && <ArcCompass projection={projection} />}
      {view.mode.startsWith('rose') && <RoseCompass projection={projection} />}
      {'flightPlan' in view && (
        <FlightPlanMap
          {...view.flightPlan}
          projection={projection}
          isActivePathDashed={selectedHeadingDeg !== undefined}
        />
      )}
      {view.mode === 'plan' ? (
        view.aircraftPosition && (
          <PlanAircraft position={view.aircraftPosition} trackDeg={props.trackDeg} projection={projection} />
        )
      ) : (
        <HeadingUpLayers {...props} projection={projection} />
      )}
      <NdReadouts {...props} upBearingDeg={projection.upBearingDeg} />
    </>
  );
}

/** The symbols that need the aircraft at the centre, which PLAN lacks. */
function HeadingUpLayers({
  view,
  trackDeg,
  selectedHeadingDeg,
  traffic,
  navaids = [],
  projection,
}: LayersProps): ReactElement {
  return (
    <>
      {navaids.map((navaid) => (
        <BearingPointer key={navaid.receiver} {...navaid} projection={projection} />
      ))}
      {view.mode === 'roseVor' && <VorCourse {...view.vor} projection={projection} />}
      {view.mode === 'roseIls' && <IlsCourseAndGlideslope {...view.ils} projection={projection} />}
      <HeadingMarks
        trackDeg={trackDeg}
        selectedHeadingDeg={selectedHeadingDeg}
        projection={projection}
        mode={view.mode}
      />
      <OwnAircraft point={projection.center} angleDeg={0} />
      {traffic && <TrafficSymbols traffic={traffic} projection={projection} />}
      {navaids.map((navaid) => (
        <NavaidData key={navaid.receiver} {...navaid} />
      ))}
    </>
  );
}
