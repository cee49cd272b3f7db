import type { ReactElement } from 'react';

import { PFD_CENTER, SPHERE_HALF_WIDTH, UNITS_PER_HEADING_DEG } from './pfdLayout';
import type { HeadingProps } from './pfdProps';
import { clampValue } from '../../../../domain/geometry/clampValue';
import { getTurnAngleDeg } from '../../../../domain/geometry/polar';
import { createDiamondPath, createRectPath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { formatBearing, formatCompassLabel } from '../drawing/angles';
import { Cover } from '../drawing/Cover';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

interface HeadingTapeProps extends HeadingProps {
  ilsCourseDeg?: number;
}

const TOP = 545;
const HEIGHT = 42;
const LEFT = PFD_CENTER.x - SPHERE_HALF_WIDTH;
const RIGHT = PFD_CENTER.x + SPHERE_HALF_WIDTH;
const SIDE_COVERS = [LEFT - 30, RIGHT].map((x) => ({ x, y: TOP - 2, width: 30, height: HEIGHT + 4 }));

function getBearingX(bearingDeg: number, headingDeg: number): number {
  return PFD_CENTER.x + getTurnAngleDeg(headingDeg, bearingDeg) * UNITS_PER_HEADING_DEG;
}

function isOnScale(x: number): boolean {
  return x >= LEFT && x <= RIGHT;
}

function SelectedHeading({ x, bearingDeg }: { x: number; bearingDeg: number }): ReactElement {
  if (isOnScale(x)) return <Shape path={`M${x} ${TOP - 1}l-9 -20h18Z`} stroke="cyan" strokeWidth={2.8} />;
  return (
    <DisplayText
      text={formatBearing(bearingDeg)}
      x={clampValue(x, LEFT + 18, RIGHT - 18)}
      y={TOP - 6}
      size={19}
      color="cyan"
      anchor="middle"
    />
  );
}

function IlsCourse({ x, bearingDeg }: { x: number; bearingDeg: number }): ReactElement {
  if (isOnScale(x))
    return <Shape path={`M${x} ${TOP + 4}v38m-9 -11h18`} stroke="magenta" strokeWidth={3.2} />;
  const edgeX = clampValue(x, LEFT, RIGHT);
  return (
    <>
      <Shape
        path={createRectPath({ x: edgeX - 23, y: TOP + 12, width: 46, height: 26 })}
        fill="background"
        stroke="white"
      />
      <DisplayText
        text={formatBearing(bearingDeg)}
        x={edgeX}
        y={TOP + 32}
        size={19}
        color="magenta"
        anchor="middle"
      />
    </>
  );
}

export function HeadingTape({
  headingDeg,
  trackDeg,
  selectedHeadingDeg,
  ilsCourseDeg,
}: HeadingTapeProps): ReactElement {
  const ticks = listTickValues(headingDeg, 26, 5).map((tickDeg) => ({
    tickDeg,
    x: getBearingX(tickDeg, headingDeg),
  }));
  const trackX = getBearingX(trackDeg, headingDeg);

  return (
    <>
      <Shape path={createRectPath({ x: LEFT, y: TOP, width: RIGHT - LEFT, height: HEIGHT })} fill="grey" />
      <Shape
        path={ticks.map(({ tickDeg, x }) => `M${x} ${TOP}v${tickDeg % 10 === 0 ? 14 : 7}`)}
        stroke="white"
      />
      {ticks
        .filter(({ tickDeg }) => tickDeg % 10 === 0)
        .map(({ tickDeg, x }) => (
          <DisplayText
            key={tickDeg}
            text={formatCompassLabel(tickDeg)}
            x={x}
            y={TOP + 36}
            size={tickDeg % 30 === 0 ? 22 : 17}
            color="white"
            anchor="middle"
          />
        ))}
      <Cover rects={SIDE_COVERS} />
      <Shape path={`M${LEFT} ${TOP + HEIGHT}V${TOP}H${RIGHT}v${HEIGHT}`} stroke="white" />
      <Shape path={`M${PFD_CENTER.x} ${TOP - 23}v27`} stroke="yellow" strokeWidth={5} />
      {ilsCourseDeg !== undefined && (
        <IlsCourse x={getBearingX(ilsCourseDeg, headingDeg)} bearingDeg={ilsCourseDeg} />
      )}
      {selectedHeadingDeg !== undefined && (
        <SelectedHeading x={getBearingX(selectedHeadingDeg, headingDeg)} bearingDeg={selectedHeadingDeg} />
      )}
      {isOnScale(trackX) && (
        <Shape path={createDiamondPath({ x: trackX, y: TOP + 10 }, 6, 8)} stroke="green" strokeWidth={2.8} />
      )}
    </>
  );
}
