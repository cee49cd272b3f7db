import type { ReactElement } from 'react';

import { isBelowBaroMinimum } from './pfdAlerts';
import {
  getOffTapeBaseline,
  getTapeCovers,
  isOnTape,
  PFD_CENTER,
  TAPE_BOTTOM,
  TAPE_HALF_HEIGHT,
  TAPE_TOP,
  TARGET_COLORS,
} from './pfdLayout';
import type { AltitudeProps, PfdProps } from './pfdProps';
import { createRectPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText, measureTextWidth } from '../../DisplayText';
import { AltitudeWindow } from '../drawing/AltitudeWindow';
import { Cover } from '../drawing/Cover';
import { formatAltitudeLabel, getCenteredBaseline } from '../drawing/readouts';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

type AltitudeTapeProps = AltitudeProps & Pick<PfdProps, 'radioHeightFt' | 'minimum'>;

const TAPE_LEFT = 445;
const TAPE_RIGHT = 496;
const UNITS_PER_FT = 0.277;
const LABEL_SIZE = 20;
const TAPE = createRectPath({
  x: TAPE_LEFT,
  y: TAPE_TOP,
  width: TAPE_RIGHT - TAPE_LEFT,
  height: 2 * TAPE_HALF_HEIGHT,
});

function getAltitudeY(heightAboveAircraftFt: number): number {
  return PFD_CENTER.y - heightAboveAircraftFt * UNITS_PER_FT;
}

export function AltitudeTape({
  altitudeFt,
  target,
  baroSetting,
  radioHeightFt = Infinity,
  minimum,
}: AltitudeTapeProps): ReactElement {
  const ticks = listTickValues(altitudeFt, 600, 100).map((tickFt) => ({
    tickFt,
    y: getAltitudeY(tickFt - altitudeFt),
  }));
  const labels = ticks.filter(({ tickFt }) => tickFt % 500 === 0);
  const groundY = getAltitudeY(-radioHeightFt);
  const targetY = getAltitudeY(target.altitudeFt - altitudeFt);
  const targetColor = TARGET_COLORS[target.source];
  const isFlightLevel = baroSetting === 'STD';
  const targetText = isFlightLevel ? formatAltitudeLabel(target.altitudeFt) : String(target.altitudeFt);
  const isTargetOnTape = isOnTape(targetY);

  return (
    <>
      <Shape path={TAPE} fill="grey" />
      <Shape
        path={[
          `M${TAPE_RIGHT} ${TAPE_TOP}V${TAPE_BOTTOM}`,
          ...ticks.map(({ y }) => `M${TAPE_RIGHT} ${y}h-8`),
          ...labels.map(({ y }) => `M${TAPE_LEFT - 8} ${y - 5}l7 5l-7 5`),
        ]}
        stroke="white"
        strokeWidth={2.2}
      />
      {labels.map(({ tickFt, y }) => (
        <DisplayText
          key={tickFt}
          text={formatAltitudeLabel(tickFt)}
          x={TAPE_LEFT + 2}
          y={getCenteredBaseline(y, LABEL_SIZE)}
          size={LABEL_SIZE}
          color="white"
        />
      ))}
      {isTargetOnTape && <TargetBox y={targetY} text={targetText} color={targetColor} />}
      <Cover rects={getTapeCovers(430, 90)} />
      <Shape path={`M${TAPE_LEFT} ${TAPE_TOP}h68M${TAPE_LEFT} ${TAPE_BOTTOM}h68`} stroke="white" />
      {!isTargetOnTape && (
        <DisplayText
          text={isFlightLevel ? `FL${targetText}` : targetText}
          x={513}
          y={getOffTapeBaseline(targetY)}
          size={21}
          color={targetColor}
          anchor="end"
        />
      )}
      <AltitudeWindow
        altitudeFt={altitudeFt}
        color={isBelowBaroMinimum(altitudeFt, minimum) ? 'amber' : 'green'}
        origin={{ x: TAPE_RIGHT, y: PFD_CENTER.y }}
        scale={1}
      />
      {groundY < TAPE_BOTTOM && (
        <Shape path={`M${TAPE_RIGHT + 4.5} ${groundY}V${TAPE_BOTTOM - 1}`} stroke="red" strokeWidth={7} />
      )}
      <Shape path={`M403 ${PFD_CENTER.y}h32`} stroke="yellow" strokeWidth={5} />
    </>
  );
}

function TargetBox({ y, text, color }: { y: number; text: string; color: DisplayColor }): ReactElement {
  const width = Math.max(measureTextWidth(text, LABEL_SIZE) + 3, TAPE_RIGHT - TAPE_LEFT - 2);
  return (
    <>
      <Shape path={`M440 ${y - 36}h27v72h-27v-29l6 -7l-6 -7Z`} stroke={color} />
      <Cover rects={[{ x: TAPE_LEFT + 2, y: y - 11, width, height: 22 }]} />
      <DisplayText
        text={text}
        x={TAPE_LEFT + 4}
        y={getCenteredBaseline(y, LABEL_SIZE)}
        size={LABEL_SIZE}
        color={color}
      />
    </>
  );
}
