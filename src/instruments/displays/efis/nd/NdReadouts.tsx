import type { ReactElement } from 'react';

import type { MapProjection } from './mapProjection';
import type { NdProps, NdView, VorSignal } from './ndProps';
import { createRectPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText } from '../../DisplayText';
import { createTransform, formatBearing } from '../drawing/angles';
import { createDecimalSpans, createDistanceSpans } from '../drawing/readouts';
import { Shape } from '../drawing/Shape';
import { TextRun, type TextSpan } from '../drawing/TextRun';
import type { IlsSignal } from '../pfd/pfdProps';

const LARGE_SIZE = 21;
const SMALL_SIZE = 16;
const LINE_HEIGHT = 25;
const FIRST_BASELINE = 25;
const WIND_ARROW = 'M0 -14V14m-6 -9l6 9l6 -9';

function createSpan(text: string, color: DisplayColor, size = LARGE_SIZE): TextSpan {
  return { text, color, size };
}

function createBearingSpans(bearingDeg: number, color: DisplayColor): TextSpan[] {
  return [createSpan(formatBearing(bearingDeg), color), createSpan('°', 'cyan')];
}

function getStationLines(
  receiver: string,
  station: VorSignal | IlsSignal,
  color: DisplayColor,
  courseColor: DisplayColor,
): TextSpan[][] {
  return [
    [
      createSpan(`${receiver} `, 'white'),
      ...createDecimalSpans(station.frequencyMhz.toFixed(2), LARGE_SIZE, color),
    ],
    [createSpan('CRS ', 'white'), ...createBearingSpans(station.courseDeg, courseColor)],
    [createSpan(station.ident, color)],
  ];
}

function getTopRightLines(view: NdView): TextSpan[][] {
  if (view.mode === 'roseVor') return getStationLines('VOR1', view.vor, 'white', 'cyan');
  // The captain's ND shows receiver 2, so that it cross-checks the PFD.
  if (view.mode === 'roseIls') return getStationLines('ILS2', view.ils, 'magenta', 'magenta');

  const { toWaypoint } = view.flightPlan;
  if (!toWaypoint) return [];
  return [
    [createSpan(`${toWaypoint.ident} `, 'white'), ...createBearingSpans(toWaypoint.bearingDeg, 'green')],
    createDistanceSpans(toWaypoint.distanceNm, LARGE_SIZE, 'green'),
    toWaypoint.arrivalTime ? [createSpan(toWaypoint.arrivalTime, 'green')] : [],
  ];
}

export function NdReadouts(props: NdProps & Pick<MapProjection, 'upBearingDeg'>): ReactElement {
  const { view, groundSpeedKt, trueAirspeedKt, wind, approachName, message, upBearingDeg } = props;
  const speedSpans = [
    createSpan('GS ', 'white', SMALL_SIZE),
    createSpan(groundSpeedKt.toFixed(0).padStart(3), 'green'),
    createSpan(' TAS ', 'white', SMALL_SIZE),
    createSpan(trueAirspeedKt?.toFixed(0).padStart(3) ?? '---', 'green'),
  ];
  const windSpans = [
    createSpan(wind ? formatBearing(wind.fromDeg) : '---', 'green'),
    createSpan('/', 'white'),
    createSpan(wind?.speedKt.toFixed(0) ?? '---', 'green'),
  ];

  return (
    <>
      <TextRun spans={speedSpans} x={7} y={FIRST_BASELINE} />
      <TextRun spans={windSpans} x={7} y={FIRST_BASELINE + LINE_HEIGHT} />
      {wind && (
        <Shape
          path={WIND_ARROW}
          stroke="green"
          transform={createTransform({ x: 24, y: 74 }, wind.fromDeg - upBearingDeg)}
        />
      )}
      {approachName && (
        <DisplayText
          text={approachName}
          x={300}
          y={FIRST_BASELINE}
          size={LARGE_SIZE}
          color="green"
          anchor="middle"
        />
      )}
      {getTopRightLines(view).map((spans, index) => (
        <TextRun key={index} spans={spans} x={594} y={FIRST_BASELINE + index * LINE_HEIGHT} anchor="end" />
      ))}
      {message && (
        <>
          <Shape
            path={createRectPath({ x: 135, y: 567, width: 330, height: 27 })}
            stroke="white"
            fill="background"
            strokeWidth={1.6}
          />
          <DisplayText text={message} x={300} y={588} size={19} color="white" anchor="middle" />
        </>
      )}
    </>
  );
}
