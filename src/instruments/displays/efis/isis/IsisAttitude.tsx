import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { ISIS_BOUNDS, ISIS_CENTER } from './isisLayout';
import { DISPLAY_SIZE } from '../../../../domain/content/displayGuide';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { convertToDegrees, getPolarPoint } from '../../../../domain/geometry/polar';
import { createArcPath, createLinePath, createPolygonPath, createRadialPath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { createTransform } from '../drawing/angles';
import { getPitchMarkHalfWidth, getSideslipOffset } from '../drawing/attitudeMarks';
import { clipPolygon, clipPolyline, type ClipWindow } from '../drawing/clipping';
import { getCenteredBaseline } from '../drawing/readouts';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';
import type { AttitudeProps } from '../pfd/pfdProps';

const UNITS_PER_PITCH_DEG = 9.4;
const LABEL_SIZE = 34;
const ROLL_SCALE_RADIUS = 172;
const MAX_HORIZON_OFFSET = 165;
const WINDOW_CURVE_RADIUS = 640;

/** The window's top and bottom edges are shallow arcs. */
const WINDOW: ClipWindow = [0, 180].flatMap((sideDeg) => {
  const arcCenter = getPolarPoint(ISIS_CENTER, 218 - WINDOW_CURVE_RADIUS, sideDeg);
  const halfAngleDeg = convertToDegrees(Math.asin((ISIS_BOUNDS.right - ISIS_CENTER.x) / WINDOW_CURVE_RADIUS));
  return listTickValues(0, 6, 1).map((step) =>
    getPolarPoint(arcCenter, WINDOW_CURVE_RADIUS, sideDeg + (step / 6) * halfAngleDeg),
  );
});
const ROLL_SCALE = [
  createArcPath(ISIS_CENTER, ROLL_SCALE_RADIUS, -30, 30),
  ...[10, 20, 30, 45, 60].flatMap((bankDeg) =>
    [-bankDeg, bankDeg].map((angleDeg) =>
      createRadialPath(
        ISIS_CENTER,
        angleDeg,
        ROLL_SCALE_RADIUS,
        ROLL_SCALE_RADIUS + (bankDeg < 30 ? 18 : 28),
      ),
    ),
  ),
];
const ZERO_MARK = `M0 ${-ROLL_SCALE_RADIUS - 2}l-16 -27h32Z`;
const AIRCRAFT = 'M-106 -7h66v24h-13v-10h-53ZM106 -7h-66v24h13v-10h53ZM-8 -8h16v16h-16Z';

export function IsisAttitude({ pitchDeg, rollDeg, lateralAccelerationG = 0 }: AttitudeProps): ReactElement {
  const horizonOffset = clampValue(pitchDeg * UNITS_PER_PITCH_DEG, -MAX_HORIZON_OFFSET, MAX_HORIZON_OFFSET);
  const horizonCenter = getPolarPoint(ISIS_CENTER, horizonOffset, 180 - rollDeg);
  const horizon = [-90, 90].map((sideDeg) => getPolarPoint(horizonCenter, DISPLAY_SIZE, sideDeg - rollDeg));
  const ground = [...horizon, getPolarPoint(horizonCenter, 2 * DISPLAY_SIZE, 180 - rollDeg)];
  const marks = listTickValues(pitchDeg - 2, 14, 2.5)
    .filter((markDeg) => markDeg !== 0 && Math.abs(markDeg) <= 90)
    .map((markDeg) => ({
      markDeg,
      y: (pitchDeg - markDeg) * UNITS_PER_PITCH_DEG,
      halfWidth: getPitchMarkHalfWidth(markDeg),
    }));
  const rollIndex = [
    `M0 ${3 - ROLL_SCALE_RADIUS}l15 24h-30Z`,
    `M${getSideslipOffset(lateralAccelerationG) - 18} ${32 - ROLL_SCALE_RADIUS}h36l6 10h-48Z`,
  ];

  return (
    <>
      <Shape path={createPolygonPath(WINDOW)} fill="sky" />
      <Shape path={createPolygonPath(clipPolygon(ground, WINDOW))} fill="ground" />
      <Shape
        path={[...ROLL_SCALE, ...clipPolyline(horizon, WINDOW).map(createLinePath)]}
        stroke="white"
        strokeWidth={4}
      />
      <G transform={createTransform(ISIS_CENTER, -rollDeg)}>
        <Shape
          path={marks.map(({ y, halfWidth }) => `M${-halfWidth} ${y}H${halfWidth}`)}
          stroke="white"
          strokeWidth={4}
        />
        {marks
          .filter(({ markDeg }) => markDeg % 10 === 0)
          .map(({ markDeg, y }) => (
            <DisplayText
              key={markDeg}
              text={String(Math.abs(markDeg))}
              x={-46}
              y={getCenteredBaseline(y, LABEL_SIZE)}
              size={LABEL_SIZE}
              color="white"
              anchor="end"
            />
          ))}
        <Shape path={rollIndex} fill="background" stroke="white" strokeWidth={3} />
      </G>
      <G transform={createTransform(ISIS_CENTER)}>
        <Shape path={ZERO_MARK} fill="yellow" />
        <Shape path={AIRCRAFT} fill="background" stroke="yellow" strokeWidth={3.4} />
      </G>
    </>
  );
}
