import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ControlDetails } from '../../components/flightDeck/ControlDetails';
import { DeckView } from '../../components/flightDeck/DeckView';
import { useDeckNavigation } from '../../components/flightDeck/useDeckNavigation';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOpenContent } from '../../components/useOpenContent';
import { AREA_TITLES, type ControlPositions } from '../../domain/flightDeck/panel';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { PillButton } from '../../ui/PillButton';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const HINT = 'Tap or pinch to zoom in, then tap a control.';

/** In landscape the hint has a pane of its own to fill. */
function DeckHint(): ReactElement {
  return useTheme().isLandscape ? (
    <EmptyState icon="pointer" title="Find a control" message={HINT} />
  ) : (
    <Text variant="caption" color="textSecondary" style={layout.centeredText}>
      {HINT}
    </Text>
  );
}

export function DeckMapScreen(): ReactElement {
  const openContent = useOpenContent();
  const [positions, setPositions] = useState<ControlPositions>({});
  const { selection, setSelection, focusRect, setFocusRect, areaChips, pickerButton } = useDeckNavigation();
  useAnnouncement(selection?.control.name);

  const drawing = (
    <DeckView
      positions={positions}
      focusRect={focusRect}
      highlights={selection ? [selection] : []}
      onFocusChange={setFocusRect}
      onSelectControl={setSelection}
    />
  );

  return (
    <Screen header={<ScreenHeader title="Flight deck map" isCompact actions={pickerButton} />}>
      <SplitView
        toolbar={areaChips}
        drawing={drawing}
        textKey={selection?.control.id ?? ''}
        drawingSize={selection ? 'medium' : 'full'}
      >
        {selection ? (
          <>
            <View style={layout.row}>
              <View style={layout.fill}>
                <Text variant="label" color="accent">
                  {`${AREA_TITLES[selection.panel.area]} · ${selection.panel.title}`.toUpperCase()}
                </Text>
                <Text variant="title" role="heading">
                  {selection.control.name}
                </Text>
              </View>
              <IconButton
                icon="x"
                label="Close"
                fill="surfaceRaised"
                onPress={() => setSelection(undefined)}
              />
            </View>
            <ControlDetails
              control={selection.control}
              deckPositions={positions}
              onPositionsChange={setPositions}
            />
            <PillButton
              icon="book-open"
              label="Open the panel guide"
              onPress={() =>
                openContent({ kind: 'panel', id: selection.panel.id, itemId: selection.control.id })
              }
            />
          </>
        ) : (
          <DeckHint />
        )}
      </SplitView>
    </Screen>
  );
}
