import { memo, type ReactElement } from 'react';

import { buildDeckOverview } from './buildDeckOverview';
import { PathNode } from './ShapeNodes';
import { getPaintKey } from './shapes';
import type { Panel } from '../../domain/flightDeck/panel';

/** SVG content in deck coordinates: the outline of every panel and control, without text. */
export const DeckOverviewDrawing = memo(function DeckOverviewDrawing({
  panels,
}: {
  panels: Panel[];
}): ReactElement {
  return (
    <>
      {buildDeckOverview(panels).map((shape) => (
        <PathNode key={getPaintKey(shape)} {...shape} />
      ))}
    </>
  );
});
