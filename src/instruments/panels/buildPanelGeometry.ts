import { getCurrentPosition } from './controlState';
import { drawControl } from './drawControl';
import { drawMarking } from './drawMarking';
import { drawPlate } from './drawPlate';
import { placeMarking } from './placeMarking';
import { mergePaths, type PathShape, type TextShape } from './shapes';
import { getControlRect } from '../../domain/flightDeck/deckGeometry';
import type { ControlPositions, Panel, PanelPlacement } from '../../domain/flightDeck/panel';

/** In deck coordinates, with one path for each layer and paint. */
export interface PanelGeometry {
  paths: PathShape[];
  texts: TextShape[];
}

export function buildPanelGeometry(
  panel: Panel,
  placement: PanelPlacement,
  positions: ControlPositions,
): PanelGeometry {
  const shapes = [
    ...drawPlate(panel, placement),
    ...panel.markings.flatMap((marking) => drawMarking(placeMarking(marking, panel, placement))),
    ...panel.controls.flatMap((control) =>
      drawControl({
        control,
        frame: getControlRect(panel, control, placement),
        isMirrored: placement.isMirrored ?? false,
        position: getCurrentPosition(control, positions),
      }),
    ),
  ];
  return {
    paths: mergePaths(shapes.filter((shape) => 'path' in shape).filter(({ path }) => path !== '')),
    texts: shapes.filter((shape) => 'text' in shape),
  };
}
