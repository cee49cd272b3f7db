import type { ReactElement } from 'react';

import { listPanelShapes } from './listPanelShapes';
import { Viewport } from './Viewport';
import { getPanelRect } from '../../../src/domain/flightDeck/deckGeometry';
import type { ControlPositions, Panel } from '../../../src/domain/flightDeck/panel';
import { doRectsOverlap } from '../../../src/domain/geometry/rect';
import { PANEL_COLORS } from '../../../src/instruments/panels/panelColors';
import { PathNode, TextNode } from '../../../src/instruments/panels/ShapeNodes';
import { getAtlasRect, PANEL_ATLAS_SIZE, PANEL_REGIONS } from '../../../src/scene/cockpit/panelAtlas';

interface PanelAtlasProps {
  panels: Panel[];
  positions: ControlPositions;
  /** Returns the colour in which to paint a shape of `color`. */
  mapColor: (color: string) => string;
}

export function PanelAtlas({ panels, positions, mapColor }: PanelAtlasProps): ReactElement {
  return (
    <>
      <rect {...PANEL_ATLAS_SIZE} fill={mapColor(PANEL_COLORS.plateShade)} />
      {Object.entries(PANEL_REGIONS).map(([regionId, region]) => (
        <Viewport key={regionId} source={region.deckRect} target={getAtlasRect(region)}>
          {panels
            .flatMap((panel) =>
              panel.placements
                .filter((placement) => doRectsOverlap(getPanelRect(panel, placement), region.deckRect))
                .flatMap((placement) => listPanelShapes(panel, placement, positions)),
            )
            .map((shape) => ({ ...shape, color: mapColor(shape.color) }))
            .map((shape, index) =>
              'path' in shape ? <PathNode key={index} {...shape} /> : <TextNode key={index} {...shape} />,
            )}
        </Viewport>
      ))}
    </>
  );
}
