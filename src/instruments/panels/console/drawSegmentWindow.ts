import type { SegmentWindowAppearance } from '../../../domain/flightDeck/consoleAppearance';
import { getCenter, type Point, type Rect } from '../../../domain/geometry/rect';
import { createCirclePath, createPolygonPath, createRectPath } from '../../paths';
import { drawPrintedLabels } from '../controls/drawPrintedLabels';
import type { ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { fillPath, LAYERS, type PanelShape, type PathShape } from '../shapes';
import { drawText } from '../text';

export const SEGMENT_COLOR = '#FFC56B';
const CAPTION_HEIGHT = 4.6;
const PADDING = 2.2;

// Ratios to the height of a digit.
const DIGIT_WIDTH = 0.5;
const DIGIT_ADVANCE = 0.9;
const HALF_THICKNESS = 0.06;
const SLANT = 0.08;

/** Each segment's centre, and whether it is horizontal, by its conventional letter. */
const SEGMENTS: Record<string, [x: number, y: number, isHorizontal: boolean]> = {
  a: [0, -0.5, true],
  b: [0.25, -0.25, false],
  c: [0.25, 0.25, false],
  d: [0, 0.5, true],
  e: [-0.25, 0.25, false],
  f: [-0.25, -0.25, false],
  g: [0, 0, true],
};

const CHARACTER_SEGMENTS: Record<string, string> = {
  '0': 'abcdef',
  '1': 'bc',
  '2': 'abdeg',
  '3': 'abcdg',
  '4': 'bcfg',
  '5': 'acdfg',
  '6': 'acdefg',
  '7': 'abc',
  '8': 'abcdefg',
  '9': 'abcdfg',
  L: 'def',
  '-': 'g',
};

/** Punctuation takes no cell: it is drawn in the gap after the preceding digit, at these heights. */
const PUNCTUATION_DOTS: Record<string, number[]> = { '.': [0.5], ':': [-0.2, 0.2] };

function createCharacterPath(character: string, center: Point, height: number): string {
  const toPoint = (x: number, y: number): Point => ({
    x: center.x + (x - y * SLANT) * height,
    y: center.y + y * height,
  });
  if (character === '*') {
    return createCirclePath(center, height * 0.3);
  }
  const dots = PUNCTUATION_DOTS[character];
  if (dots) {
    return dots.map((y) => createCirclePath(toPoint(DIGIT_ADVANCE / 2, y), height * 0.08)).join('');
  }
  const tip = DIGIT_WIDTH / 2 - 0.02;
  const shoulder = tip - HALF_THICKNESS;
  const outline = [
    [-tip, 0],
    [-shoulder, -HALF_THICKNESS],
    [shoulder, -HALF_THICKNESS],
    [tip, 0],
    [shoulder, HALF_THICKNESS],
    [-shoulder, HALF_THICKNESS],
  ] as const;
  return Object.entries(SEGMENTS)
    .filter(([letter]) => CHARACTER_SEGMENTS[character]?.includes(letter))
    .map(([, [x, y, isHorizontal]]) =>
      createPolygonPath(
        outline.map(([along, across]) =>
          isHorizontal ? toPoint(x + along, y + across) : toPoint(x + across, y + along),
        ),
      ),
    )
    .join('');
}

/** Fits `value` into `rect`, centred. */
export function drawSegments(value: string, rect: Rect): PathShape {
  const cellCount = [...value].filter((character) => !PUNCTUATION_DOTS[character]).length;
  const height = Math.min(rect.height, rect.width / (cellCount * DIGIT_ADVANCE));
  const center = getCenter(rect);
  let cellIndex = -1;
  let path = '';
  for (const character of value) {
    cellIndex += PUNCTUATION_DOTS[character] ? 0 : 1;
    const x = center.x + (cellIndex - (cellCount - 1) / 2) * DIGIT_ADVANCE * height;
    path += createCharacterPath(character, { x, y: center.y }, height);
  }
  return fillPath(LAYERS.detail, SEGMENT_COLOR, path);
}

export function drawSegmentWindow(appearance: SegmentWindowAppearance, state: ControlState): PanelShape[] {
  const { value, caption = '' } = appearance;
  const { frame } = state;
  const top = PADDING + (caption === '' ? 0 : CAPTION_HEIGHT);
  const digitsRect = {
    x: frame.x + PADDING / 2,
    y: frame.y + top,
    width: frame.width - PADDING,
    height: frame.height - top - PADDING,
  };
  const captionCenter = value === '' ? getCenter(frame) : { x: getCenter(frame).x, y: frame.y + 3.2 };
  return [
    fillPath(LAYERS.base, PANEL_COLORS.black, createRectPath(frame, 1.2)),
    drawSegments(value, digitsRect),
    ...drawText(caption, captionCenter, { layer: LAYERS.detail, color: SEGMENT_COLOR }),
    ...drawPrintedLabels(appearance, state),
  ];
}
