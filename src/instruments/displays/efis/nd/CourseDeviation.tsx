import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import type { MapProjection } from './mapProjection';
import type { VorSignal } from './ndProps';
import type { DisplayColor } from '../../displayDrawing';
import { createTransform } from '../drawing/angles';
import { createDeviationDotsPath, DeviationScale, getDeviationOffset } from '../drawing/DeviationScale';
import { Shape } from '../drawing/Shape';
import type { IlsSignal } from '../pfd/pfdProps';

interface CoursePointerProps {
  projection: MapProjection;
  courseDeg: number;
  deviationDots: number;
  color: DisplayColor;
  direction?: VorSignal['direction'];
}

const DOT_SPACING = 48;
const BAR_HALF_LENGTH = 92;

function CoursePointer({
  projection,
  courseDeg,
  deviationDots,
  color,
  direction,
}: CoursePointerProps): ReactElement {
  const { center, radius, upBearingDeg } = projection;
  const barX = getDeviationOffset(deviationDots, DOT_SPACING);
  const arrowSide = direction === 'to' ? -1 : 1;
  const path = [
    `M0 ${-radius}V${-radius / 2}m-22 -28h44M0 ${radius / 2}V${radius}`,
    `M${barX} ${-BAR_HALF_LENGTH}V${BAR_HALF_LENGTH}`,
    direction
      ? `M${barX - 12} ${arrowSide * (BAR_HALF_LENGTH - 16)}l12 ${arrowSide * 16}l12 ${-arrowSide * 16}`
      : '',
  ];

  return (
    <G transform={createTransform(center, courseDeg - upBearingDeg)}>
      <Shape path={createDeviationDotsPath(DOT_SPACING)} stroke="white" fill="background" />
      <Shape path={path} stroke={color} strokeWidth={4} />
    </G>
  );
}

export function VorCourse({
  projection,
  courseDeg,
  deviationDots,
  direction,
}: VorSignal & { projection: MapProjection }): ReactElement {
  return (
    <CoursePointer
      projection={projection}
      courseDeg={courseDeg}
      deviationDots={deviationDots}
      color="cyan"
      direction={direction}
    />
  );
}

export function IlsCourseAndGlideslope({
  projection,
  courseDeg,
  localizerDots,
  glideslopeDots,
}: IlsSignal & { projection: MapProjection }): ReactElement {
  return (
    <>
      <CoursePointer
        projection={projection}
        courseDeg={courseDeg}
        deviationDots={localizerDots}
        color="magenta"
      />
      <DeviationScale
        center={{ x: 578, y: projection.center.y }}
        orientation="vertical"
        deviationDots={glideslopeDots}
        dotSpacing={DOT_SPACING}
      />
    </>
  );
}
