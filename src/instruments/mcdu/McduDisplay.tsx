import { memo, type ReactElement } from 'react';
import { Path, Rect, Text } from 'react-native-svg';

import { SYMBOL_PATHS } from './symbolPaths';
import { DISPLAY_SIZE } from '../../domain/content/displayGuide';
import { SCREEN_ROW_COUNT, type McduRun, type McduScreen } from '../../domain/mcdu/screen';
import { FONTS } from '../../ui/tokens';
import { DISPLAY_COLORS } from '../displays/displayDrawing';
import { CHARACTER_WIDTH_RATIO } from '../displays/DisplayText';

const CELL_WIDTH = 24;
const MARGIN_X = 12;
const MARGIN_Y = 6;
const FONT_SIZES = { large: 35, small: 27 };
const CAP_HEIGHT_RATIO = 0.75;
/** B612 Mono draws these at the left of their cell; the unit centres them. */
const LEFT_ALIGNED_CHARACTERS = '.,:';

/** Returns the height of the display, whose width is DISPLAY_SIZE. */
export function getDisplayHeight(rowHeight: number): number {
  return SCREEN_ROW_COUNT * rowHeight + 2 * MARGIN_Y;
}

/** Returns the y of the centre of row `rowIndex`. */
export function getRowCenterY(rowIndex: number, rowHeight: number): number {
  return MARGIN_Y + (rowIndex + 0.5) * rowHeight;
}

function Run({
  run: { column, text, size, color },
  baselineY,
}: {
  run: McduRun;
  baselineY: number;
}): ReactElement {
  const fontSize = FONT_SIZES[size];
  const cells = [...text].map((character, index) => ({
    character,
    centerX: MARGIN_X + (column + index + 0.5) * CELL_WIDTH,
  }));
  const glyphs = cells.filter(({ character }) => character !== ' ' && !SYMBOL_PATHS[character]);
  const symbolPath = cells
    .map(
      ({ character, centerX }) =>
        SYMBOL_PATHS[character]?.(centerX, baselineY, fontSize * CAP_HEIGHT_RATIO) ?? '',
    )
    .join('');
  const glyphWidth = fontSize * CHARACTER_WIDTH_RATIO;
  const xPositions = glyphs.map(
    ({ character, centerX }) =>
      centerX - glyphWidth * (LEFT_ALIGNED_CHARACTERS.includes(character) ? 0.22 : 0.5),
  );

  return (
    <>
      {glyphs.length > 0 && (
        <Text
          x={xPositions}
          y={baselineY}
          fontFamily={FONTS.mono}
          fontSize={fontSize}
          fill={DISPLAY_COLORS[color]}
        >
          {glyphs.map(({ character }) => character).join('')}
        </Text>
      )}
      {symbolPath !== '' && (
        <Path
          d={symbolPath}
          fill="none"
          stroke={DISPLAY_COLORS[color]}
          strokeWidth={2.4}
          strokeLinejoin="round"
        />
      )}
    </>
  );
}

/** The reducer keeps the identity of unchanged rows, so typing re-renders only the scratchpad. */
const Row = memo(function Row({ runs, baselineY }: { runs: McduRun[]; baselineY: number }): ReactElement[] {
  return runs.map((run) => <Run key={run.column} run={run} baselineY={baselineY} />);
});

/** SVG content for the 24 x 14 screen. */
export function McduDisplay({ screen, rowHeight }: { screen: McduScreen; rowHeight: number }): ReactElement {
  const baselineOffset = (FONT_SIZES.large * CAP_HEIGHT_RATIO) / 2;
  return (
    <>
      <Rect width={DISPLAY_SIZE} height={getDisplayHeight(rowHeight)} fill={DISPLAY_COLORS.background} />
      {screen.map((runs, rowIndex) => (
        <Row key={rowIndex} runs={runs} baselineY={getRowCenterY(rowIndex, rowHeight) + baselineOffset} />
      ))}
    </>
  );
}
