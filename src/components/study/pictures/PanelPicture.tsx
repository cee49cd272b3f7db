import type { ReactElement } from 'react';

import { getPrimaryRect } from '../../../domain/flightDeck/flightDeck';
import { expandRect } from '../../../domain/geometry/rect';
import { PanelDrawing } from '../../../instruments/panels/PanelDrawing';
import { StaticDrawing } from '../../../instruments/viewer/DrawingFrame';
import { Highlight } from '../../../instruments/viewer/Highlight';
import { useAppContext } from '../../../state/hooks';
import { getContextRect, isReadableWhole } from '../../flightDeck/deckAreas';

const PANEL_MARGIN_MM = 6;
const MIN_ASPECT_RATIO = 4 / 3;

export function PanelPicture({ panelId, controlId }: { panelId: string; controlId?: string }): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const panel = deck.panels.find(({ id }) => id === panelId);
  if (!panel) throw new Error(`Unknown panelId "${panelId}"`);
  const located = controlId === undefined ? undefined : deck.getControl(controlId);
  const isZoomed = located !== undefined && !isReadableWhole(panel);
  const rect = isZoomed ? getContextRect(located.rect) : expandRect(getPrimaryRect(panel), PANEL_MARGIN_MM);

  return (
    <StaticDrawing
      label={`The ${panel.title} panel${located ? `, with ${located.control.name} outlined` : ''}`}
      rect={rect}
      style={{ aspectRatio: Math.max(MIN_ASPECT_RATIO, rect.width / rect.height) }}
      render={(visibleRect, scale) => (
        <>
          <PanelDrawing
            panels={isZoomed ? deck.panels : [{ ...panel, placements: [panel.placements[0]] }]}
            positions={{}}
            visibleRect={visibleRect}
            pixelsPerMm={scale}
          />
          {located && <Highlight rect={located.rect} scale={scale} />}
        </>
      )}
    />
  );
}
