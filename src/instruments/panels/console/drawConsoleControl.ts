import type { ConsoleAppearance } from '../../../domain/flightDeck/consoleAppearance';
import type { ControlState } from '../controlState';
import { PANEL_COLORS } from '../panelColors';
import { createRectPath } from '../paths';
import { fillPath, LAYERS, type PanelShape } from '../shapes';

export function drawConsoleControl(appearance: ConsoleAppearance, { frame }: ControlState): PanelShape[] {
  switch (appearance.type) {
    case 'screen':
      return [fillPath(LAYERS.base, PANEL_COLORS.black, createRectPath(frame, 2))];
  }
}
