import type { GuardType } from '../../../domain/flightDeck/appearance';
import { createCenteredRect, offsetPoint } from '../../../domain/geometry/offsets';
import { expandRect, getCenter, type Rect } from '../../../domain/geometry/rect';
import { createCirclePath, createLinePath, createPolygonPath, createRectPath } from '../../paths';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, strokePath, type PanelShape } from '../shapes';

/** How far a closed guard extends beyond the frame of its button. */
export const GUARD_MARGIN = 0.6;

interface GuardColors {
  shade: string;
  body: string;
  highlight: string;
}

const RED: GuardColors = {
  shade: PANEL_COLORS.redShade,
  body: PANEL_COLORS.red,
  highlight: PANEL_COLORS.redHighlight,
};
const BLACK: GuardColors = { shade: PANEL_COLORS.black, body: '#292D32', highlight: '#565D65' };

function drawSlab(rect: Rect, colors: GuardColors): PanelShape[] {
  const top = { x: rect.x + 0.5, y: rect.y + 0.3, width: rect.width - 1, height: rect.height - 1.3 };
  return [
    fillPath(LAYERS.handleShadow, PANEL_COLORS.shadow, createRectPath(offsetPoint(rect, 0.7, 1.3), 1)),
    fillPath(LAYERS.handleBase, colors.shade, createRectPath(rect, 1)),
    fillPath(LAYERS.handleBody, colors.body, createRectPath(top, 0.7)),
  ];
}

/** `hingeY` is the top edge of the closed guard. */
function drawHinge(centerX: number, hingeY: number, width: number): PanelShape[] {
  const pin = createCenteredRect({ x: centerX, y: hingeY + 1.1 }, width, 2.2);
  const glint = { x: pin.x + 0.8, y: pin.y + 0.5, width: pin.width - 1.6, height: 0.45 };
  return [
    fillPath(LAYERS.handleFace, PANEL_COLORS.black, createRectPath(pin, 0.6)),
    fillPath(LAYERS.handleDetail, PANEL_COLORS.metalShade, createRectPath(glint)),
  ];
}

function drawFlap(outline: Rect, colors: GuardColors): PanelShape[] {
  const creases = [4.2, outline.height - 2.2].map((deltaY) =>
    createRectPath({ x: outline.x + 1.6, y: outline.y + deltaY, width: outline.width - 3.2, height: 0.45 }),
  );
  return [...drawSlab(outline, colors), fillPath(LAYERS.handleFace, colors.highlight, creases.join(''))];
}

function drawCage(outline: Rect, colors: GuardColors): PanelShape[] {
  const rim = expandRect(outline, -0.9);
  const barY = getCenter(rim).y;
  const path = createRectPath(rim, 0.8);
  const barPath = createLinePath([
    { x: rim.x, y: barY },
    { x: rim.x + rim.width, y: barY },
  ]);
  return [
    strokePath(LAYERS.handleBase, colors.shade, 2.2, path),
    strokePath(LAYERS.handleBody, colors.body, 1.4, path),
    strokePath(
      LAYERS.handleFace,
      colors.highlight,
      0.35,
      createRectPath(expandRect(outline, -0.6), 0.8) + barPath,
    ),
  ];
}

/** The closed guard of a FIRE pushbutton: a heavy red frame with a finger loop. */
export function drawFireGuard(frame: Rect): PanelShape[] {
  const rimPath = createRectPath(expandRect(frame, -1.4), 1.5);
  const bottom = { x: getCenter(frame).x, y: frame.y + frame.height };
  const loopCenter = offsetPoint(bottom, 0, 2.4);
  const loopPath =
    createPolygonPath([
      offsetPoint(bottom, -8, -1),
      offsetPoint(bottom, 8, -1),
      offsetPoint(loopCenter, 3, 2),
      offsetPoint(loopCenter, -3, 2),
    ]) + createCirclePath(loopCenter, 3.6);
  return [
    strokePath(LAYERS.handleBase, RED.shade, 4, rimPath),
    strokePath(LAYERS.handleBody, RED.body, 3, rimPath),
    fillPath(LAYERS.handleBody, RED.body, loopPath),
    strokePath(LAYERS.handleFace, RED.highlight, 0.35, createRectPath(expandRect(frame, -0.4), 2.2)),
    fillPath(LAYERS.handleFace, PANEL_COLORS.black, createCirclePath(loopCenter, 1.8)),
    ...drawHinge(bottom.x, frame.y + 0.3, frame.width * 0.5),
  ];
}

/** An open guard stands on its hinge, so it is seen edge-on along the top of `frame`. */
export function drawGuard(guard: GuardType, frame: Rect, isOpen: boolean): PanelShape[] {
  const colors = guard === 'redFlap' || guard === 'redCage' ? RED : BLACK;
  const outline = expandRect(frame, GUARD_MARGIN);
  const centerX = getCenter(frame).x;
  if (isOpen) {
    const edge = { x: outline.x - 0.5, y: frame.y - 1.1, width: outline.width + 1, height: 3.6 };
    const tab = createCenteredRect(getCenter(edge), 8, 1.1);
    return [
      ...drawSlab(edge, colors),
      fillPath(LAYERS.handleFace, colors.highlight, createRectPath(tab, 0.5)),
    ];
  }
  const isFlap = guard === 'redFlap' || guard === 'blackFlap';
  return [
    ...(isFlap ? drawFlap(outline, colors) : drawCage(outline, colors)),
    ...drawSlab(createCenteredRect({ x: centerX, y: outline.y + outline.height + 0.6 }, 8, 3.8), colors),
    ...drawHinge(centerX, outline.y, frame.width * 0.6),
  ];
}

/** The breakable wire and seal at the lower right corner of a closed guard. */
export function drawLockWire(frame: Rect): PanelShape[] {
  const corner = { x: frame.x + frame.width, y: frame.y + frame.height };
  const seal = offsetPoint(corner, 0.6, 2.2);
  const wirePath = createLinePath([
    offsetPoint(corner, 1 - frame.width / 2, 1.4),
    offsetPoint(corner, -3, 2.6),
    seal,
  ]);
  return [
    strokePath(LAYERS.handleFace, PANEL_COLORS.copper, 0.35, wirePath),
    fillPath(LAYERS.handleDetail, PANEL_COLORS.metal, createCirclePath(seal, 0.9)),
  ];
}
