import type { ReactElement } from 'react';

import { getLabelX } from './routeGeometry';
import type { Point } from '../../../../domain/geometry/rect';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText, measureTextWidth } from '../../DisplayText';

interface MapLabelProps {
  point: Point;
  lines: { text: string; color: DisplayColor }[];
}

const TEXT_SIZE = 18;
const LINE_HEIGHT = 19;

/** Text beside and below a map symbol at `point`. */
export function MapLabel({ point, lines }: MapLabelProps): ReactElement {
  const x = getLabelX(point.x, Math.max(...lines.map(({ text }) => measureTextWidth(text, TEXT_SIZE))));

  return (
    <>
      {lines.map((line, index) => (
        <DisplayText
          key={index}
          {...line}
          x={x}
          y={point.y + (index + 1) * LINE_HEIGHT + 1}
          size={TEXT_SIZE}
        />
      ))}
    </>
  );
}
