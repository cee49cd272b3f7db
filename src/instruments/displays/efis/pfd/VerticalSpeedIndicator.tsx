import type { ReactElement } from 'react';

import { isVerticalSpeedExcessive } from './pfdAlerts';
import { getVerticalSpeedY, PFD_CENTER } from './pfdLayout';
import type { PfdProps, VerticalSpeedBand } from './pfdProps';
import { createRectPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText } from '../../DisplayText';
import { Cover } from '../drawing/Cover';
import { getCenteredBaseline } from '../drawing/readouts';
import { Shape } from '../drawing/Shape';

type VerticalSpeedIndicatorProps = Pick<
  PfdProps,
  'verticalSpeedFpm' | 'radioHeightFt' | 'resolutionAdvisory'
>;

const BACKGROUND = 'M551 116h23l16 58v262l-16 58h-23Z';
const SCALE_X = 571;
const POINTER_END_X = 597;
/** The pointer turns about a pivot beyond the edge of the screen. */
const POINTER_END_RATIO = 0.42;
const MIN_READOUT_FPM = 200;
const LABELLED_MARKS_FPM = [-6000, -2000, -1000, 1000, 2000, 6000];
const MINOR_MARKS_FPM = [-4000, -1500, -500, 500, 1500, 4000];

function createMarkPath(markFpm: number): string {
  return `M${SCALE_X + 2} ${getVerticalSpeedY(markFpm)}h-8`;
}

function createBandPath({ minFpm, maxFpm }: VerticalSpeedBand, width: number): string {
  const y = getVerticalSpeedY(maxFpm);
  return createRectPath({ x: SCALE_X + 2, y, width, height: getVerticalSpeedY(minFpm) - y });
}

/** The readout sits beyond the tip of the pointer, or beyond the green band that it would hide. */
function getReadoutY(verticalSpeedFpm: number, flyTo: VerticalSpeedBand | undefined): number {
  const isInBand = flyTo && verticalSpeedFpm >= flyTo.minFpm && verticalSpeedFpm <= flyTo.maxFpm;
  const direction = Math.sign(verticalSpeedFpm);
  const outerEdge = direction > 0 ? 'maxFpm' : 'minFpm';
  return getVerticalSpeedY(isInBand ? flyTo[outerEdge] : verticalSpeedFpm) - 12 * direction;
}

function getPointerColor({
  verticalSpeedFpm,
  radioHeightFt,
  resolutionAdvisory,
}: VerticalSpeedIndicatorProps): DisplayColor {
  if (resolutionAdvisory) return 'white';
  return isVerticalSpeedExcessive(verticalSpeedFpm, radioHeightFt) ? 'amber' : 'green';
}

export function VerticalSpeedIndicator(props: VerticalSpeedIndicatorProps): ReactElement {
  const { verticalSpeedFpm, resolutionAdvisory } = props;
  const tipY = getVerticalSpeedY(verticalSpeedFpm);
  const endY = PFD_CENTER.y + (tipY - PFD_CENTER.y) * POINTER_END_RATIO;
  const readoutY = getReadoutY(verticalSpeedFpm, resolutionAdvisory?.flyTo);
  const color = getPointerColor(props);

  return (
    <>
      <Shape path={BACKGROUND} fill="grey" />
      {resolutionAdvisory && <Shape path={createBandPath(resolutionAdvisory.avoid, 17)} fill="red" />}
      {resolutionAdvisory?.flyTo && (
        <Shape path={createBandPath(resolutionAdvisory.flyTo, 24)} fill="green" />
      )}
      <Shape path={MINOR_MARKS_FPM.map(createMarkPath)} stroke="white" strokeWidth={2} />
      <Shape path={LABELLED_MARKS_FPM.map(createMarkPath)} stroke="white" strokeWidth={5} />
      {LABELLED_MARKS_FPM.map((markFpm) => (
        <DisplayText
          key={markFpm}
          text={String(Math.abs(markFpm) / 1000)}
          x={553}
          y={getCenteredBaseline(getVerticalSpeedY(markFpm), 16)}
          size={16}
          color="white"
        />
      ))}
      <Shape path={`M551 ${PFD_CENTER.y}h23`} stroke="yellow" strokeWidth={5} />
      <Shape path={`M${SCALE_X} ${tipY}L${POINTER_END_X} ${endY}`} stroke={color} strokeWidth={4} />
      {Math.abs(verticalSpeedFpm) >= MIN_READOUT_FPM && (
        <>
          <Cover rects={[{ x: 574, y: readoutY - 9, width: 25, height: 18 }]} />
          <DisplayText
            text={String(Math.round(Math.abs(verticalSpeedFpm) / 100)).padStart(2, '0')}
            x={598}
            y={getCenteredBaseline(readoutY, 17)}
            size={17}
            color={color === 'white' ? 'green' : color}
            anchor="end"
          />
        </>
      )}
    </>
  );
}
