import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ControlDetails } from '../../components/flightDeck/ControlDetails';
import { getContextRect, isReadableWhole, MAX_PIXELS_PER_MM } from '../../components/flightDeck/deckAreas';
import { DeckLocator } from '../../components/flightDeck/DeckLocator';
import { GuideView } from '../../components/guide/GuideView';
import { getPlacementRects, getPrimaryRect } from '../../domain/flightDeck/flightDeck';
import { AREA_TITLES, type ControlPositions, type Panel } from '../../domain/flightDeck/panel';
import { DeckOverviewDrawing } from '../../instruments/panels/DeckOverviewDrawing';
import { PanelDrawing } from '../../instruments/panels/PanelDrawing';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

function PanelIntro({ panel }: { panel: Panel }): ReactElement {
  const { isNarrow } = useTheme();
  const { panels } = useAppContext().content.getFlightDeck();
  return (
    <View style={{ flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.md }}>
      <View style={[!isNarrow && layout.fill, { gap: SPACING.xs }]}>
        <Text variant="label" color="accent">
          {AREA_TITLES[panel.area].toUpperCase()}
        </Text>
        <Text>{useResolvedContent(panel.summary)}</Text>
      </View>
      <DeckLocator
        panelRects={getPlacementRects(panels)}
        markedRects={getPlacementRects([panel])}
        size={96}
      />
    </View>
  );
}

export function PanelGuideScreen({ route: { params } }: ScreenProps<'PanelGuide'>): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const panel = deck.panels.find(({ id }) => id === params.panelId);
  if (!panel) throw new Error(`Unknown panelId "${params.panelId}"`);

  const [positions, setPositions] = useState<ControlPositions>({});
  const drawnPanels = useMemo((): Panel[] => [{ ...panel, placements: [panel.placements[0]] }], [panel]);
  const drawingRect = useMemo(() => getPrimaryRect(panel), [panel]);
  const renderOverview = useCallback(() => <DeckOverviewDrawing panels={drawnPanels} />, [drawnPanels]);
  const callouts = useResolvedContent(
    useMemo(
      () =>
        panel.controls.map(({ id, name, description }) => ({
          id,
          title: name,
          text: description,
          target: deck.getControl(id).rect,
        })),
      [deck, panel],
    ),
  );

  return (
    <GuideView
      contentRef={{ kind: 'panel', id: panel.id, itemId: params.controlId ?? null }}
      title={panel.title}
      drawingLabel={`Drawing of the ${panel.title} panel`}
      drawingRect={drawingRect}
      callouts={callouts}
      maxScale={MAX_PIXELS_PER_MM}
      render={(visibleRect, scale) => (
        <PanelDrawing
          panels={drawnPanels}
          positions={positions}
          visibleRect={visibleRect}
          pixelsPerMm={scale}
        />
      )}
      renderOverview={renderOverview}
      getFocusRect={(target) => (isReadableWhole(panel) ? undefined : getContextRect(target))}
      intro={<PanelIntro panel={panel} />}
      renderDetails={(controlId) => (
        <ControlDetails
          control={deck.getControl(controlId).control}
          deckPositions={positions}
          onPositionsChange={setPositions}
        />
      )}
    />
  );
}
