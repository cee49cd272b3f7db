import { createTicksPath } from './dialPaths';
import { drawBoldPath, drawScreenLabels } from './drawFlightPictures';
import { drawDetailPath } from './drawParts';
import type { LocalSpace } from './localSpace';
import { DISPLAY_COLORS } from '../../displays/displayDrawing';
import { createArcPath } from '../../paths';
import type { PanelShape } from '../shapes';

// Stylised pictures on a screen that is 100 units wide.

const { white, green, cyan, red } = DISPLAY_COLORS;

function drawEngineDial({ toPoint, scale }: LocalSpace, x: number, y: number, radius: number): PanelShape[] {
  const center = toPoint(x, y);
  return [
    drawDetailPath(createArcPath(center, radius * scale, -115, 55), white),
    drawBoldPath(createArcPath(center, radius * scale, 55, 75), red),
    drawBoldPath(createTicksPath(center, 0, radius * scale, [25]), green),
  ];
}

export function drawEwdPicture(space: LocalSpace): PanelShape[] {
  const { toLinePath, toPolygonPath } = space;
  return [
    ...[16, 50].flatMap((x) => [...drawEngineDial(space, x, 17, 12), ...drawEngineDial(space, x, 42, 9)]),
    drawDetailPath(
      toLinePath([2, 66], [98, 66]) +
        toLinePath([60, 70], [60, 97]) +
        toPolygonPath([77, 52], [83, 52], [84, 55], [76, 55]) +
        toLinePath([74, 55], [66, 59]) +
        toLinePath([86, 55], [96, 59]),
      white,
    ),
    ...drawScreenLabels(space, 4.4, [
      ['84.2', 20, 23, green],
      ['84.2', 54, 23, green],
      ['620', 18, 48, green],
      ['620', 52, 48, green],
      ['N1', 34, 27, white],
      ['EGT', 34, 44, white],
      ['CLB', 84, 7, cyan],
      ['88.4', 84, 14, green],
      ['FOB 6400', 82, 34, white],
      ['FLAP', 80, 46, white],
      ['92.1', 18, 60, green],
      ['N2', 34, 60, white],
      ['92.3', 52, 60, green],
      ['SEAT BELTS', 4, 73, green, 'start'],
    ]),
  ];
}

export function drawSdPicture(space: LocalSpace): PanelShape[] {
  const { toLinePath } = space;
  const dividersPath =
    toLinePath([2, 85], [98, 85]) + toLinePath([34, 85], [34, 98]) + toLinePath([66, 85], [66, 98]);
  const columnsPath = [20, 30, 40].map((y) => toLinePath([34, y], [39, y]) + toLinePath([61, y], [66, y]));
  const cabinPath = toLinePath(
    [6, 77],
    [9, 71],
    [16, 66],
    [52, 66],
    [58, 58],
    [62, 58],
    [61, 74],
    [52, 77],
    [6, 77],
  );
  return [
    drawDetailPath(dividersPath + columnsPath.join('') + cabinPath + toLinePath([38, 11], [62, 11]), white),
    ...drawScreenLabels(space, 4.4, [
      ['CRUISE', 50, 7, white],
      ['F.USED', 50, 20, white],
      ['OIL', 50, 30, white],
      ['VIB', 50, 40, white],
      ['1540\n\n16.5\n\n0.8', 24, 30, green],
      ['1560\n\n16.0\n\n0.9', 76, 30, green],
      ['22  23  22', 34, 72, green],
      ['CAB ALT', 82, 64, white],
      ['7200', 82, 71, green],
      ['TAT -25', 17, 92, green],
      ['08 H 27', 50, 92, green],
      ['GW 62400', 83, 92, green],
    ]),
  ];
}

export function drawMcduPicture(space: LocalSpace): PanelShape[] {
  return drawScreenLabels(
    space,
    5.6,
    [
      ['A320-200', 50, 6, white],
      ['CFM56-5B4', 3, 17, green, 'start'],
      ['ACTIVE NAV DATA BASE', 3, 29, white, 'start'],
      ['28NOV-25DEC', 3, 36, cyan, 'start'],
      ['CHG CODE', 3, 56, white, 'start'],
      ['[ ]', 3, 63, cyan, 'start'],
    ],
    true,
  );
}

export function drawDcduPicture(space: LocalSpace): PanelShape[] {
  const { toLinePath } = space;
  return [
    drawDetailPath(
      toLinePath([2, 52], [98, 52]) + toLinePath([28, 52], [28, 72]) + toLinePath([72, 52], [72, 72]),
      white,
    ),
    ...drawScreenLabels(space, 5.6, [
      ['CLIMB TO FL350', 5, 14, white, 'start'],
      ['UNABLE', 14, 62, cyan],
      ['WILCO', 86, 62, cyan],
    ]),
  ];
}
