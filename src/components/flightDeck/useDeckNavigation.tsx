import { useState, type ReactElement } from 'react';

import { ControlPicker } from './ControlPicker';
import { AREA_OPTIONS, getContextRect } from './deckAreas';
import { getAreaRect, type LocatedControl } from '../../domain/flightDeck/flightDeck';
import { expandRect, type Rect } from '../../domain/geometry/rect';
import { useAppContext } from '../../state/hooks';
import { ChipRow } from '../../ui/ChipRow';
import { IconButton } from '../../ui/IconButton';

const AREA_MARGIN_MM = 16;
const ZOOM_OPTIONS = AREA_OPTIONS.map((option) => ({
  ...option,
  accessibilityLabel: `Zoom to ${option.label}`,
}));

interface DeckNavigation {
  selection: LocatedControl | undefined;
  setSelection: (located: LocatedControl | undefined) => void;
  focusRect: Rect | undefined;
  setFocusRect: (rect: Rect) => void;
  /** Buttons that move the camera to each area. */
  areaChips: ReactElement;
  /** A header button that selects a control from a list. */
  pickerButton: ReactElement;
}

/** The selected control and the camera's focus for a `DeckView`, with the controls that change them. */
export function useDeckNavigation(initialFocusRect?: Rect): DeckNavigation {
  const { panels } = useAppContext().content.getFlightDeck();
  const [selection, setSelection] = useState<LocatedControl>();
  const [focusRect, setFocusRect] = useState(initialFocusRect);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function pickControl(located: LocatedControl): void {
    setIsPickerOpen(false);
    setSelection(located);
    setFocusRect(getContextRect(located.rect));
  }

  const areaChips = (
    <ChipRow
      label="Areas"
      options={ZOOM_OPTIONS}
      onChange={(area) => setFocusRect(expandRect(getAreaRect(panels, area), AREA_MARGIN_MM))}
    />
  );
  const pickerButton = (
    <>
      <IconButton icon="list" label="Choose a control from a list" onPress={() => setIsPickerOpen(true)} />
      {isPickerOpen && <ControlPicker onSelect={pickControl} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
  return { selection, setSelection, focusRect, setFocusRect, areaChips, pickerButton };
}
