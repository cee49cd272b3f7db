import { useState, type ReactElement } from 'react';

import { AREA_OPTIONS } from './deckAreas';
import { getGuidePanels, type LocatedControl } from '../../domain/flightDeck/flightDeck';
import { AREA_TITLES, type DeckArea, type Panel } from '../../domain/flightDeck/panel';
import { useAppContext } from '../../state/hooks';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface ControlPickerProps {
  onSelect: (located: LocatedControl) => void;
  onClose: () => void;
}

/** Selects a control by area, panel and name: the alternative to the drawing for a screen reader. */
export function ControlPicker({ onSelect, onClose }: ControlPickerProps): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const [area, setArea] = useState<DeckArea>();
  const [panel, setPanel] = useState<Panel>();
  const title = panel?.title ?? (area ? AREA_TITLES[area] : 'Choose a control');
  useAnnouncement(title);

  function getRows(): { title: string; onPress: () => void }[] {
    if (panel)
      return panel.controls.map(({ id, name }) => ({
        title: name,
        onPress: () => onSelect(deck.getControl(id)),
      }));
    if (area)
      return getGuidePanels(deck.panels, area).map((areaPanel) => ({
        title: areaPanel.title,
        onPress: () => setPanel(areaPanel),
      }));
    return AREA_OPTIONS.map(({ value, label }) => ({ title: label, onPress: () => setArea(value) }));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {area && (
          <ListRow
            icon="arrow-left"
            color="accent"
            title={panel ? 'Other panels' : 'Other areas'}
            accessory={null}
            onPress={() => (panel ? setPanel(undefined) : setArea(undefined))}
          />
        )}
        {getRows().map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </ListCard>
    </Sheet>
  );
}
