import { useCallback, useMemo, type ReactElement } from 'react';

import { MAX_PIXELS_PER_MM } from './deckAreas';
import type { LocatedControl } from '../../domain/flightDeck/flightDeck';
import type { ControlPositions } from '../../domain/flightDeck/panel';
import { expandRect, growRect, type Point, type Rect } from '../../domain/geometry/rect';
import { DeckOverviewDrawing } from '../../instruments/panels/DeckOverviewDrawing';
import { PanelDrawing } from '../../instruments/panels/PanelDrawing';
import { Highlight, Spotlight } from '../../instruments/viewer/Highlight';
import { ZoomableDrawing } from '../../instruments/viewer/ZoomableDrawing';
import { useAppContext } from '../../state/hooks';

const DECK_MARGIN_MM = 40;
const TAP_TOLERANCE_PX = 16;
/** Below this zoom a control is too small to aim at, so a tap zooms in. */
const MIN_SELECTION_PIXELS_PER_MM = 0.9;
/** Below this zoom no legend is readable, so the overview is enough. */
const MIN_DETAIL_PIXELS_PER_MM = 0.4;
const TAP_ZOOM_SIZE_MM = 240;

interface DeckViewProps {
  positions: ControlPositions;
  focusRect: Rect | undefined;
  /** Everything else is dimmed. */
  spotlightRect?: Rect;
  highlights: { rect: Rect; color?: string }[];
  onFocusChange: (rect: Rect) => void;
  onSelectControl: (located: LocatedControl) => void;
}

/** The whole unfolded deck, from the overview down to a single control. */
export function DeckView({
  positions,
  focusRect,
  spotlightRect,
  highlights,
  onFocusChange,
  onSelectControl,
}: DeckViewProps): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const bounds = useMemo(() => expandRect(deck.bounds, DECK_MARGIN_MM), [deck]);
  const renderOverview = useCallback(() => <DeckOverviewDrawing panels={deck.panels} />, [deck]);

  function handleTap(point: Point, scale: number): void {
    if (scale < MIN_SELECTION_PIXELS_PER_MM) {
      onFocusChange(growRect({ ...point, width: 0, height: 0 }, TAP_ZOOM_SIZE_MM));
      return;
    }
    const located = deck.findControlAt(point, TAP_TOLERANCE_PX / scale);
    if (located) onSelectControl(located);
  }

  return (
    <ZoomableDrawing
      label="The flight deck, unfolded from the overhead panel down to the pedestal"
      bounds={bounds}
      focusRect={focusRect}
      maxScale={MAX_PIXELS_PER_MM}
      renderOverview={renderOverview}
      onTap={handleTap}
      render={(visibleRect, scale) => (
        <>
          {scale < MIN_DETAIL_PIXELS_PER_MM ? (
            renderOverview()
          ) : (
            <PanelDrawing
              panels={deck.panels}
              positions={positions}
              visibleRect={visibleRect}
              pixelsPerMm={scale}
            />
          )}
          {spotlightRect && <Spotlight rect={spotlightRect} visibleRect={visibleRect} />}
          {highlights.map((highlight, index) => (
            <Highlight key={index} {...highlight} scale={scale} />
          ))}
        </>
      )}
    />
  );
}
