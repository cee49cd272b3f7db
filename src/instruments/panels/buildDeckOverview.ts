import { createPlatePath, PLATE_FACE_INSET } from './drawPlate';
import { PANEL_COLORS, PRINT_COLORS } from './panelColors';
import { placeMarking } from './placeMarking';
import { fillPath, LAYERS, mergePaths, strokePath, type PathShape } from './shapes';
import type { ControlAppearance, PanelMarking } from '../../domain/flightDeck/appearance';
import { getControlRect } from '../../domain/flightDeck/deckGeometry';
import type { Panel } from '../../domain/flightDeck/panel';
import { createCenteredRect, offsetPoint } from '../../domain/geometry/offsets';
import { getCenter, type Rect } from '../../domain/geometry/rect';
import { DISPLAY_COLORS } from '../displays/displayDrawing';
import { createCirclePath, createLinePath, createRectPath } from '../paths';

const LINE_WIDTH = 1;
const BREAKER_SIZE = 12;

function drawHorizon(screen: Rect): PathShape[] {
  const ground = {
    ...createCenteredRect(getCenter(screen), screen.width * 0.44, screen.height * 0.25),
    y: getCenter(screen).y,
  };
  return [
    fillPath(LAYERS.face, DISPLAY_COLORS.sky, createRectPath(offsetPoint(ground, 0, -ground.height))),
    fillPath(LAYERS.face, DISPLAY_COLORS.ground, createRectPath(ground)),
  ];
}

function drawControlSilhouette(appearance: ControlAppearance, frame: Rect): PathShape[] {
  const fillRect = (color: string): PathShape[] => [fillPath(LAYERS.base, color, createRectPath(frame))];
  const fillCircle = (color: string): PathShape[] => [
    fillPath(LAYERS.base, color, createCirclePath(getCenter(frame), Math.min(frame.width, frame.height) / 2)),
  ];
  switch (appearance.type) {
    case 'markedArea':
      return [];
    case 'fireButton':
      return fillRect(PANEL_COLORS.red);
    case 'pushbutton':
      return fillRect(appearance.guard?.startsWith('red') ? PANEL_COLORS.red : PANEL_COLORS.black);
    case 'rotary':
    case 'knob':
    case 'dimmer':
    case 'pushPullKnob':
      return fillCircle(PANEL_COLORS.knob);
    case 'toggle':
    case 'roundButton':
    case 'brakeIndicator':
    case 'gravityCrank':
    case 'tiller':
      return fillCircle(PANEL_COLORS.black);
    case 'keypad':
    case 'audioKnobs':
      return fillRect(PANEL_COLORS.blackEdge);
    case 'trimWheel':
      return [0, appearance.secondWheelOffset].map((deltaX) =>
        fillPath(LAYERS.base, PANEL_COLORS.blackEdge, createRectPath(offsetPoint(frame, deltaX, 0))),
      );
    case 'pedals':
    case 'oxygenMask':
      return fillRect(PANEL_COLORS.metalShade);
    case 'sidestick': {
      const grip = createCenteredRect(getCenter(frame), frame.width / 3, frame.height);
      return [fillPath(LAYERS.base, PANEL_COLORS.black, createRectPath(grip, grip.width / 2))];
    }
    case 'screen':
      return [...fillRect(PANEL_COLORS.black), ...(appearance.picture === 'pfd' ? drawHorizon(frame) : [])];
    default:
      return fillRect(PANEL_COLORS.black);
  }
}

/** `marking` is in deck coordinates. */
function drawMarkingSilhouette(marking: PanelMarking): PathShape[] {
  switch (marking.type) {
    case 'line': {
      const path = createLinePath(marking.points.map(([x, y]) => ({ x, y })));
      return [strokePath(LAYERS.print, PRINT_COLORS[marking.color ?? 'white'], LINE_WIDTH, path)];
    }
    case 'box':
      return marking.isFilled
        ? [fillPath(LAYERS.inlay, PRINT_COLORS[marking.color ?? 'white'], createRectPath(marking))]
        : [];
    case 'breakers':
      return [...marking.pattern].flatMap((code, index) => {
        const cap = createCenteredRect(
          offsetPoint(marking, index * marking.pitch, 0),
          BREAKER_SIZE,
          BREAKER_SIZE,
        );
        const color = code === 'g' ? PANEL_COLORS.breakerGreen : PANEL_COLORS.black;
        return code === '.' ? [] : [fillPath(LAYERS.base, color, createRectPath(cap))];
      });
    case 'lamp':
      return [fillPath(LAYERS.base, PANEL_COLORS.black, createCirclePath(marking, marking.radius))];
    default:
      return [];
  }
}

/** Returns the silhouettes of all plates, controls and large markings in paint order, one path for each paint. */
export function buildDeckOverview(panels: Panel[]): PathShape[] {
  const shapes = panels.flatMap((panel) =>
    panel.placements.flatMap((placement) => [
      fillPath(LAYERS.plate, PANEL_COLORS.plate, createPlatePath(panel, placement, PLATE_FACE_INSET)),
      ...panel.markings.flatMap((marking) => drawMarkingSilhouette(placeMarking(marking, panel, placement))),
      ...panel.controls.flatMap((control) =>
        drawControlSilhouette(control.appearance, getControlRect(panel, control, placement)),
      ),
    ]),
  );
  return mergePaths(shapes).sort((first, second) => first.layer - second.layer);
}
