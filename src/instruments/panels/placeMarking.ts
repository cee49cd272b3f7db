import type { Coordinates, PanelMarking } from '../../domain/flightDeck/appearance';
import type { Panel, PanelPlacement } from '../../domain/flightDeck/panel';

const OPPOSITE_ANCHORS = { start: 'end', end: 'start' } as const;

/** Returns `marking` in deck coordinates. */
export function placeMarking(marking: PanelMarking, panel: Panel, placement: PanelPlacement): PanelMarking {
  const { isMirrored } = placement;
  const placeX = (x: number, width = 0): number => placement.x + (isMirrored ? panel.width - x - width : x);
  if ('points' in marking) {
    return { ...marking, points: marking.points.map(([x, y]): Coordinates => [placeX(x), placement.y + y]) };
  }

  const y = placement.y + marking.y;
  switch (marking.type) {
    case 'label': {
      const anchor = isMirrored && marking.anchor ? OPPOSITE_ANCHORS[marking.anchor] : marking.anchor;
      return { ...marking, x: placeX(marking.x), y, anchor };
    }
    case 'bracket':
    case 'lamp':
      return { ...marking, x: placeX(marking.x), y };
    case 'box':
      return { ...marking, x: placeX(marking.x, marking.width), y };
    case 'breakers':
      return { ...marking, x: placeX(marking.x), y, pitch: isMirrored ? -marking.pitch : marking.pitch };
  }
}
