import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getContextRect, isReadableWhole } from '../../../components/flightDeck/deckAreas';
import { DeckLocator } from '../../../components/flightDeck/DeckLocator';
import { useOpenContent } from '../../../components/useOpenContent';
import { getInitialPositions } from '../../../content/procedureControls';
import type { ControlAction, ItemStep } from '../../../domain/content/procedure';
import {
  applyItems,
  findPosition,
  getPositionsAtAction,
  formatAction,
  formatPositions,
} from '../../../domain/flightDeck/controlPositions';
import { getPlacementRects, getPrimaryRect } from '../../../domain/flightDeck/flightDeck';
import { AREA_TITLES } from '../../../domain/flightDeck/panel';
import { growRect } from '../../../domain/geometry/rect';
import { PanelDrawing } from '../../../instruments/panels/PanelDrawing';
import { StaticDrawing } from '../../../instruments/viewer/DrawingFrame';
import { Highlight, Spotlight } from '../../../instruments/viewer/Highlight';
import { useAppContext, useResolvedContent } from '../../../state/hooks';
import { ChipRow } from '../../../ui/ChipRow';
import { layout } from '../../../ui/layout';
import { PillButton } from '../../../ui/PillButton';
import { Readout } from '../../../ui/Readout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { SPACING } from '../../../ui/tokens';
import { useRun } from '../runContext';

const MIN_VIEW_SIZE_MM = 100;

interface PanelSheetProps {
  item: ItemStep;
  onClose: () => void;
}

function ActionView({ action, item, onClose }: PanelSheetProps & { action: ControlAction }): ReactElement {
  const { content } = useAppContext();
  const { procedure, store } = useRun();
  const { isShort, isNarrow } = useTheme();
  const openContent = useOpenContent();
  const deck = content.getFlightDeck();
  const { panel, control, rect } = deck.getControl(action.controlId);
  const position = findPosition(control, action.positionId);
  const meaning = useResolvedContent(position?.meaning ?? control.description);
  const runItems = store.getState().tasks.filter((task) => task.type === 'item');
  const positionsBeforeItem = applyItems(
    deck,
    getInitialPositions(content, procedure),
    runItems.slice(0, runItems.indexOf(item)),
  );
  const positions = getPositionsAtAction(deck, positionsBeforeItem, item, action);

  function openGuide(): void {
    onClose();
    openContent({ kind: 'panel', id: panel.id, itemId: control.id });
  }

  return (
    <>
      <StaticDrawing
        label={`${formatAction(deck, action)}, highlighted on the ${panel.title} panel`}
        rect={
          isReadableWhole(panel) ? growRect(getPrimaryRect(panel), MIN_VIEW_SIZE_MM) : getContextRect(rect)
        }
        style={{ height: isShort ? 180 : 280 }}
        render={(visibleRect, scale) => (
          <>
            <PanelDrawing
              panels={deck.panels}
              positions={positions}
              visibleRect={visibleRect}
              pixelsPerMm={scale}
            />
            <Spotlight rect={rect} visibleRect={visibleRect} />
            <Highlight rect={rect} scale={scale} />
          </>
        )}
      />
      <View style={styles.summary}>
        <View style={styles.texts}>
          <Text variant="label" color="textSecondary">
            {`${AREA_TITLES[panel.area]} · ${panel.title}`.toUpperCase()}
          </Text>
          <Text variant="heading">{control.name}</Text>
          <Readout text={formatPositions(control, action) || item.response.toUpperCase()} color="accent" />
        </View>
        <DeckLocator
          panelRects={getPlacementRects(deck.panels)}
          markedRects={[getPrimaryRect(panel)]}
          size={isNarrow ? 64 : 96}
        />
      </View>
      <Text color="textSecondary">{meaning}</Text>
      {procedure.type === 'abnormal' && procedure.panelAssumption && (
        <Text variant="caption" color="textSecondary">
          {procedure.panelAssumption}
        </Text>
      )}
      <View style={layout.row}>
        <PillButton icon="book-open" label="Open the panel guide" onPress={openGuide} />
      </View>
    </>
  );
}

export function PanelSheet({ item, onClose }: PanelSheetProps): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const [action, setAction] = useState(item.controls[0]);
  const options = item.controls.map((value) => ({ value, label: formatAction(deck, value) }));
  return (
    <Sheet title={item.challenge} onClose={onClose}>
      {options.length > 1 && (
        <View style={styles.chips}>
          <ChipRow label="Controls of this item" options={options} value={action} onChange={setAction} />
        </View>
      )}
      {action && <ActionView action={action} item={item} onClose={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { marginHorizontal: -SPACING.lg, marginBottom: -SPACING.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: SPACING.xs },
});
