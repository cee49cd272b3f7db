import type { ControlAppearance } from '../../../src/domain/flightDeck/appearance';
import type { ControlPositions, Panel, PanelPlacement } from '../../../src/domain/flightDeck/panel';
import { buildPanelGeometry } from '../../../src/instruments/panels/buildPanelGeometry';
import { LAYERS, type PanelShape } from '../../../src/instruments/panels/shapes';

/** The scene adds the handles and pictures of these controls, so the texture ends at the layer below them. */
const TOP_LAYERS: Partial<Record<ControlAppearance['type'], number>> = {
  thrustLever: LAYERS.body,
  tiller: LAYERS.detail,
  sidestick: LAYERS.handleShadow,
  screen: LAYERS.body,
};

/** Returns every shape of one copy of `panel`, in paint order. */
export function listPanelShapes(
  panel: Panel,
  placement: PanelPlacement,
  positions: ControlPositions,
): PanelShape[] {
  function listShapes(parts: Partial<Panel>): PanelShape[] {
    const { paths, texts } = buildPanelGeometry({ ...panel, ...parts }, placement, positions);
    return [...paths, ...texts];
  }

  const flatControls = panel.controls.filter(({ appearance }) => !(appearance.type in TOP_LAYERS));
  const baseShapes = panel.controls.flatMap((control) => {
    const topLayer = TOP_LAYERS[control.appearance.type];
    if (topLayer === undefined) return [];
    return listShapes({ controls: [control], markings: [] }).filter(
      ({ layer }) => layer >= LAYERS.print && layer <= topLayer,
    );
  });
  return [...listShapes({ controls: flatControls }), ...baseShapes].sort(
    (first, second) => first.layer - second.layer,
  );
}
