import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { expandRect, getBoundingRect, getCenter, growRect } from '../../domain/geometry/rect';
import type { FlowPractice } from '../../domain/practice/flowPractice';
import { DeckOverviewDrawing } from '../../instruments/panels/DeckOverviewDrawing';
import { StaticDrawing } from '../../instruments/viewer/DrawingFrame';
import { OVERLAY_COLORS } from '../../instruments/viewer/Highlight';
import { useAppContext } from '../../state/hooks';

const MIN_VIEW_SIZE_MM = 700;
const VIEW_MARGIN_MM = 120;

/** The order in which the controls were operated, over the deck: a ring at the start, a cross at each error. */
export function ScanPathDrawing({
  practice: { scanPath, errors },
}: {
  practice: FlowPractice;
}): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const pathControls = scanPath.map(deck.getControl);
  const errorRects = errors.flatMap(({ actualAction }) =>
    actualAction ? deck.getControl(actualAction.controlId).rect : [],
  );
  const pathRects = pathControls.map(({ rect }) => rect);
  const points = pathRects.map(getCenter);
  const [startPoint] = points;
  const linePath = points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
  const dotsPath = points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
  const shownRect = startPoint ? getBoundingRect([...pathRects, ...errorRects]) : deck.bounds;
  const panelTitles = [...new Set(pathControls.map(({ panel }) => panel.title))];

  function getCrossesPath(size: number): string {
    return errorRects
      .map(getCenter)
      .map(
        ({ x, y }) =>
          `M${x - size} ${y - size}l${2 * size} ${2 * size}m0 ${-2 * size}l${-2 * size} ${2 * size}`,
      )
      .join('');
  }

  return (
    <StaticDrawing
      label={`Scan path: ${panelTitles.join(', ')}`}
      rect={growRect(expandRect(shownRect, VIEW_MARGIN_MM), MIN_VIEW_SIZE_MM)}
      style={{ width: '100%', aspectRatio: 0.95, maxHeight: 480 }}
      render={(visibleRect, scale) => (
        <>
          <DeckOverviewDrawing panels={deck.panels} />
          <Rect {...visibleRect} fill="rgba(11,17,25,0.45)" />
          <Path
            d={linePath}
            fill="none"
            stroke={OVERLAY_COLORS.accent}
            strokeWidth={2 / scale}
            strokeLinejoin="round"
          />
          <Path d={dotsPath} stroke={OVERLAY_COLORS.text} strokeWidth={6 / scale} strokeLinecap="round" />
          {startPoint && (
            <Circle
              cx={startPoint.x}
              cy={startPoint.y}
              r={8 / scale}
              fill="none"
              stroke={OVERLAY_COLORS.success}
              strokeWidth={3 / scale}
            />
          )}
          <Path
            d={getCrossesPath(6 / scale)}
            stroke={OVERLAY_COLORS.warning}
            strokeWidth={3 / scale}
            strokeLinecap="round"
          />
        </>
      )}
    />
  );
}
