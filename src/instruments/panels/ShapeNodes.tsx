import { memo, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import type { PathShape, TextShape } from './shapes';
import { CAP_HEIGHT, LINE_HEIGHT, measureTextWidth } from './text';
import { FONTS } from '../../ui/tokens';

export const PathNode = memo(function PathNode({ color, strokeWidth, path }: PathShape): ReactElement {
  if (strokeWidth === undefined) {
    return <Path d={path} fill={color} />;
  }
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

/** Native renderers anchor a text as a whole, so each letter of a column is centred by its own `x`. */
function getColumnCoordinates({ x, y, text, size }: TextShape): { x: string; y: string } {
  const letters = [...text].flatMap((letter, index) =>
    letter === ' ' ? [] : [{ letter, row: index - (text.length - 1) / 2 }],
  );
  return {
    x: letters.map(({ letter }) => (x - measureTextWidth(letter, size) / 2).toFixed(2)).join(' '),
    y: letters.map(({ row }) => (y + (row * LINE_HEIGHT + CAP_HEIGHT / 2) * size).toFixed(2)).join(' '),
  };
}

export const TextNode = memo(function TextNode(shape: TextShape): ReactElement {
  const { x, y, text, size, color, anchor = 'middle', isMonospace, isVertical } = shape;
  const font = { fill: color, fontSize: size, fontFamily: isMonospace ? FONTS.mono : FONTS.semibold };
  if (isVertical) {
    return (
      <Text {...font} {...getColumnCoordinates(shape)}>
        {text.replaceAll(' ', '')}
      </Text>
    );
  }
  return (
    <Text {...font} x={x} y={y + (CAP_HEIGHT * size) / 2} textAnchor={anchor}>
      {text}
    </Text>
  );
});
