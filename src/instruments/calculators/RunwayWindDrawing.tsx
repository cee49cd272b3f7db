import type { ReactElement } from 'react';

import type { RunwayWind } from '../../domain/calculators/runwayWind';
import { getPolarPoint } from '../../domain/geometry/polar';
import type { Point, Size } from '../../domain/geometry/rect';
import type { ColorToken } from '../../ui/tokens';
import { ChartLabel, ChartPath } from '../charts/marks';
import {
  createCirclePath,
  createLinePath,
  createPolygonPath,
  createRadialPath,
  createRectPath,
} from '../paths';

const RUNWAY_WIDTH = 28;
const ARROWHEAD_LENGTH = 13;
const MARGIN = 16;
/** The least extent of the drawing from its centre. A stronger wind widens it. */
const MIN_EXTENT_KT = { side: 48, ahead: 34, behind: 20 };

interface WindArrowProps {
  center: Point;
  directionDeg: number;
  steadyLength: number;
  gustLength: number;
  color: ColorToken;
}

/** Points downwind at `center`, with its two components as dashed lines. The gust is the thin part. */
function WindArrow({ center, directionDeg, steadyLength, gustLength, color }: WindArrowProps): ReactElement {
  const tail = getPolarPoint(center, gustLength, directionDeg);
  const headLength = Math.min(ARROWHEAD_LENGTH, gustLength);
  const head = [
    center,
    ...[-24, 24].map((angleDeg) => getPolarPoint(center, headLength, directionDeg + angleDeg)),
  ];
  const shaftStart = 0.8 * headLength;
  return (
    <>
      <ChartPath
        path={createLinePath([{ x: center.x, y: tail.y }, tail, { x: tail.x, y: center.y }, center])}
        stroke="text"
        isDashed
      />
      <ChartPath
        path={createRadialPath(center, directionDeg, shaftStart, gustLength)}
        stroke={color}
        width={2}
      />
      <ChartPath
        path={createRadialPath(center, directionDeg, shaftStart, Math.max(shaftStart, steadyLength))}
        stroke={color}
        width={5}
      />
      <ChartPath path={createPolygonPath(head) + createCirclePath(tail, 3.5)} fill={color} />
    </>
  );
}

/** The runway points up. The wind is within its limits while the tail of its arrow is in the shaded box. */
export function RunwayWindDrawing({
  runwayWind,
  size: { width, height },
}: {
  runwayWind: RunwayWind;
  size: Size;
}): ReactElement {
  const { runway, wind, relativeDirectionDeg, components } = runwayWind;
  const { headwind, tailwind, crosswind } = components;
  const aheadKt = Math.max(MIN_EXTENT_KT.ahead, headwind.gustKt);
  const behindKt = Math.max(MIN_EXTENT_KT.behind, tailwind.gustKt);
  const scale = Math.min(
    (width / 2 - MARGIN) / Math.max(MIN_EXTENT_KT.side, crosswind.gustKt),
    (height - 2 * MARGIN) / (aheadKt + behindKt),
  );
  const center = { x: width / 2, y: height / 2 + (scale * (aheadKt - behindKt)) / 2 };
  const halfWidth = scale * crosswind.limitKt;
  const hasHeadwindLimit = Number.isFinite(headwind.limitKt);
  const top = hasHeadwindLimit ? center.y - scale * headwind.limitKt : 0;
  const bottom = center.y + scale * tailwind.limitKt;
  const [left, right] = [center.x - halfWidth, center.x + halfWidth];
  const limitPath = `M${left} ${top}V${bottom}H${right}V${top}${hasHeadwindLimit ? 'z' : ''}`;
  const color = Object.values(components).some(({ isExceeded }) => isExceeded) ? 'warning' : 'accent';
  const runwayLeft = center.x - RUNWAY_WIDTH / 2;
  const thresholdPath = [4, 9, 19, 24].map((offset) => `M${runwayLeft + offset} ${height - 3}v-9`).join('');
  // The limits are labelled on the side that the wind leaves free.
  const labelSide = runwayWind.crosswindSide === 'left' ? 1 : -1;
  const labelProps = {
    x: center.x + labelSide * (RUNWAY_WIDTH / 2 + 6),
    anchor: labelSide > 0 ? 'start' : 'end',
    color: 'success',
  } as const;

  return (
    <>
      <ChartPath path={limitPath} fill="successTint" />
      <ChartPath path={createRectPath({ x: runwayLeft, y: 0, width: RUNWAY_WIDTH, height })} fill="border" />
      <ChartPath path={`M${center.x} ${height - 32}V0`} stroke="outline" width={1.5} isDashed />
      <ChartPath path={thresholdPath} stroke="textSecondary" width={2.5} />
      <ChartLabel x={center.x} y={height - 22} text={runway.designator} color="text" size={12} isStrong />
      <ChartPath path={limitPath} stroke="success" width={1.5} />
      <ChartLabel {...labelProps} y={bottom + 10} text={`Tail limit ${tailwind.limitKt} kt`} />
      {hasHeadwindLimit && (
        <ChartLabel {...labelProps} y={top - 9} text={`Head limit ${headwind.limitKt} kt`} />
      )}
      {['Cross', 'limit', `${crosswind.limitKt} kt`].map((text, index) => (
        <ChartLabel
          key={index}
          {...labelProps}
          x={center.x + labelSide * (halfWidth + 5)}
          y={center.y + 13 * (index - 2)}
          text={text}
        />
      ))}
      {relativeDirectionDeg === null ? (
        <ChartPath path={createCirclePath(center, scale * wind.gustKt)} stroke={color} width={2.5} />
      ) : (
        <WindArrow
          center={center}
          directionDeg={relativeDirectionDeg}
          steadyLength={scale * wind.speedKt}
          gustLength={scale * wind.gustKt}
          color={color}
        />
      )}
      {wind.gustKt === 0 && (
        <ChartLabel
          x={center.x + RUNWAY_WIDTH}
          y={center.y}
          text="Calm"
          anchor="start"
          color="text"
          size={13}
          isStrong
        />
      )}
    </>
  );
}
