import type { ReactElement } from 'react';

import { getPitchOffset, PITCH_WINDOW_HALF_HEIGHT } from './pfdLayout';
import type { AttitudeProps, PfdProps } from './pfdProps';
import { ProtectionMarks } from './ProtectionMarks';
import { DisplayText } from '../../DisplayText';
import { getPitchMarkHalfWidth } from '../drawing/attitudeMarks';
import { getCenteredBaseline } from '../drawing/readouts';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

const MARKS_DEG = [-80, -50, -30, -20, -15, ...listTickValues(10, 20, 2.5), 50, 80].filter(
  (markDeg) => markDeg !== 0,
);
const PITCH_LIMITS_DEG = [-15, 30];
const LABEL_SIZE = 18;

/** Drawn in the sphere's rolled axes, with the origin at the aircraft symbol. */
export function PitchScale({
  pitchDeg,
  law,
}: Pick<AttitudeProps, 'pitchDeg'> & Pick<PfdProps, 'law'>): ReactElement {
  const marks = MARKS_DEG.map((markDeg) => ({
    markDeg,
    y: getPitchOffset(pitchDeg) - getPitchOffset(markDeg),
    halfWidth: getPitchMarkHalfWidth(markDeg),
  })).filter(({ y }) => Math.abs(y) < PITCH_WINDOW_HALF_HEIGHT + LABEL_SIZE / 2);
  const limitPoints = marks
    .filter(({ markDeg }) => PITCH_LIMITS_DEG.includes(markDeg))
    .flatMap(({ y, halfWidth }) => [-1, 1].map((side) => ({ x: side * (halfWidth + 8), y })));

  return (
    <>
      <Shape
        path={marks.map(({ y, halfWidth }) => `M${-halfWidth} ${y}H${halfWidth}`)}
        stroke="white"
        strokeWidth={2}
      />
      {marks
        .filter(({ markDeg }) => markDeg % 10 === 0)
        .flatMap(({ markDeg, y }) =>
          [-65, 65].map((x) => (
            <DisplayText
              key={`${markDeg} ${x}`}
              text={String(Math.abs(markDeg))}
              x={x}
              y={getCenteredBaseline(y, LABEL_SIZE)}
              size={LABEL_SIZE}
              color="white"
              anchor="middle"
            />
          )),
        )}
      <ProtectionMarks points={limitPoints} law={law} />
    </>
  );
}
