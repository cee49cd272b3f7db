import type { ReactElement } from 'react';

import { projectVisibleItems, type MapProjection } from './mapProjection';
import type { PseudoWaypoint } from './ndProps';
import { createCirclePath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { createTransform, ORIGIN } from '../drawing/angles';
import { Shape } from '../drawing/Shape';

interface PseudoWaypointSymbolsProps {
  pseudoWaypoints: PseudoWaypoint[];
  projection: MapProjection;
}

const SYMBOLS: Record<PseudoWaypoint['kind'], { path: string; stroke: DisplayColor; fill?: DisplayColor }> = {
  levelOff: { path: 'M-30 15L-15 0H8m-7 -6l7 6l-7 6', stroke: 'cyan' },
  topOfDescent: { path: 'M0 0h18l16 16m0 -9v9h-9', stroke: 'white' },

  deceleration: {
    path: `${createCirclePath(ORIGIN, 12)}M-4 -6.5v13h3a6.5 6.5 0 0 0 0 -13Z`,
    stroke: 'magenta',
    fill: 'background',
  },
};

export function PseudoWaypointSymbols({
  pseudoWaypoints,
  projection,
}: PseudoWaypointSymbolsProps): ReactElement {
  return (
    <>
      {projectVisibleItems(pseudoWaypoints, projection).map(({ item, point }, index) => (
        <Shape key={index} {...SYMBOLS[item.kind]} transform={createTransform(point)} />
      ))}
    </>
  );
}
