import { createTicksPath } from './dialPaths';
import { drawDetailPath, STROKE_WIDTHS } from './drawParts';
import type { LocalSpace } from './localSpace';
import { clampValue } from '../../../domain/geometry/clampValue';
import { getPolarPoint } from '../../../domain/geometry/polar';
import type { Point } from '../../../domain/geometry/rect';
import { createSeries } from '../../../domain/geometry/series';
import { DISPLAY_COLORS } from '../../displays/displayDrawing';
import { createArcPath, createPolygonPath } from '../../paths';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';
import { drawText } from '../text';

// Stylised pictures on a screen that is 100 units wide.

const { white, green, cyan, yellow, magenta, grey, sky, ground } = DISPLAY_COLORS;

type ScreenLabel = [text: string, x: number, y: number, color: string, anchor?: 'start' | 'end'];

export function drawScreenLabels(
  { toPoint, scale }: LocalSpace,
  size: number,
  labels: ScreenLabel[],
  isMonospace = false,
): PanelShape[] {
  return labels.flatMap(([text, x, y, color, anchor]) =>
    drawText(text, toPoint(x, y), {
      layer: LAYERS.handleDetail,
      color,
      anchor,
      size: size * scale,
      isMonospace,
    }),
  );
}

export function drawBoldPath(path: string, color: string): PanelShape {
  return strokePath(LAYERS.handleFace, color, STROKE_WIDTHS.bold, path);
}

/** A disc cut to `halfWidth` on each side, with a level horizon, a pitch ladder and the aircraft symbol. */
function drawAttitude(space: LocalSpace, { x, y }: Point, radius: number, halfWidth: number): PanelShape[] {
  const { toPoint, toLinePath, toCirclePath } = space;
  const createHalfPath = (startAngleDeg: number): string =>
    createPolygonPath(
      createSeries(startAngleDeg, startAngleDeg + 180, 25).map((angleDeg) => {
        const point = getPolarPoint({ x: 0, y }, radius, angleDeg);
        return toPoint(x + clampValue(point.x, -halfWidth, halfWidth), point.y);
      }),
    );
  const ladderPath = createSeries(-0.66, 0.66, 7)
    .map((ratio, index) => {
      const halfLength = halfWidth * (index % 2 === 0 ? 0.15 : 0.32);
      return toLinePath([x - halfLength, y + ratio * radius], [x + halfLength, y + ratio * radius]);
    })
    .join('');
  const wingsPath = [-halfWidth, halfWidth]
    .map((span) => toLinePath([x + span * 0.9, y], [x + span * 0.45, y], [x + span * 0.45, y + 3]))
    .join('');
  return [
    fillPath(LAYERS.face, sky, createHalfPath(-90)),
    fillPath(LAYERS.face, ground, createHalfPath(90)),
    drawDetailPath(ladderPath + toLinePath([x - halfWidth, y], [x + halfWidth, y]), white),
    drawBoldPath(wingsPath + toCirclePath(x, y, 0.5), yellow),
  ];
}

export function drawPfdPicture(space: LocalSpace): PanelShape[] {
  const { toRectPath, toLinePath, toPolygonPath } = space;
  const tapeTicksPath = createSeries(29, 77, 9).map(
    (y) => toLinePath([13, y], [16, y]) + toLinePath([83, y], [85, y]),
  );
  const headingTicksPath = createSeries(24, 68, 9).map((x) => toLinePath([x, 90], [x, 93]));
  const fmaColumnsPath = [21, 43, 65, 83].map((x) => toLinePath([x, 3], [x, 15]));
  return [
    ...drawAttitude(space, { x: 46, y: 53 }, 27, 23),
    fillPath(
      LAYERS.face,
      grey,
      toRectPath(4, 26, 12, 54) +
        toRectPath(75, 26, 10, 54) +
        toRectPath(21, 90, 50, 7) +
        toPolygonPath([92, 22], [94, 22], [97, 34], [97, 72], [94, 84], [92, 84]),
    ),
    drawDetailPath([...tapeTicksPath, ...headingTicksPath, ...fmaColumnsPath].join(''), white),
    drawDetailPath(toLinePath([46, 41], [46, 65]) + toLinePath([34, 51], [58, 51]), green),
    drawBoldPath(toLinePath([4, 53], [19, 53]) + toLinePath([46, 87], [46, 92]), yellow),
    fillPath(LAYERS.handleBase, DISPLAY_COLORS.background, toRectPath(73, 49.5, 18, 7)),
    drawDetailPath(toRectPath(72.7, 49.2, 18.6, 7.6), yellow),
    ...drawScreenLabels(space, 4.4, [
      ['SPEED', 11, 6, green],
      ['ALT', 32, 6, green],
      ['NAV', 54, 6, green],
      ['AP1', 91, 6, white],
      ['5000', 82, 53, green],
      ['1013', 83, 90, cyan],
    ]),
  ];
}

export function drawIsisPicture(space: LocalSpace): PanelShape[] {
  const { toLinePath } = space;
  const ticksPath = createSeries(18, 74, 9).map(
    (y) => toLinePath([9, y], [15, y]) + toLinePath([85, y], [91, y]),
  );
  return [
    ...drawAttitude(space, { x: 50, y: 46 }, 38, 32),
    drawDetailPath(ticksPath.join(''), white),
    ...drawScreenLabels(space, 8, [['1013', 50, 92, cyan]]),
  ];
}

export function drawNdPicture(space: LocalSpace): PanelShape[] {
  const { toPoint, toLinePath, toPolygonPath, scale } = space;
  const aircraft = toPoint(50, 84);
  const createDashedArcPath = (radius: number, halfSweepDeg: number, dashCount: number): string =>
    createSeries(-halfSweepDeg, halfSweepDeg, dashCount)
      .map((angleDeg) =>
        createArcPath(aircraft, radius * scale, angleDeg - 50 / radius, angleDeg + 50 / radius),
      )
      .join('');
  const createWaypointPath = (x: number, y: number): string =>
    toPolygonPath([x, y - 2], [x + 2, y], [x, y + 2], [x - 2, y]);
  return [
    drawDetailPath(
      createArcPath(aircraft, 64 * scale, -46, 46) +
        createTicksPath(aircraft, 64 * scale, 66 * scale, createSeries(-45, 45, 19)) +
        createTicksPath(aircraft, 64 * scale, 68 * scale, createSeries(-40, 40, 9)) +
        createDashedArcPath(48, 66, 27) +
        createDashedArcPath(32, 88, 24) +
        createDashedArcPath(16, 88, 12),
      white,
    ),
    drawDetailPath(
      toLinePath([50, 82], [50, 58], [68, 38], [72, 26]) +
        createWaypointPath(50, 58) +
        createWaypointPath(68, 38),
      green,
    ),
    drawDetailPath(createWaypointPath(24, 46), magenta),
    drawBoldPath(
      toLinePath([45, 84], [55, 84]) +
        toLinePath([50, 81], [50, 91]) +
        toLinePath([48, 89.5], [52, 89.5]) +
        toLinePath([50, 15], [50, 22]),
      yellow,
    ),
    ...drawScreenLabels(space, 4.4, [
      ['GS 250', 3, 6, green, 'start'],
      ['12 NM', 97, 6, green, 'end'],
    ]),
  ];
}
