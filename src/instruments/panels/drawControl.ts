import { drawConsoleControl } from './console/drawConsoleControl';
import { drawAnnunciator, drawPushbutton, drawRoundButton } from './controls/drawButtons';
import { drawFireButton } from './controls/drawFireButton';
import { drawKnob, drawRotary } from './controls/drawKnobs';
import { drawReadout } from './controls/drawReadout';
import { drawToggle } from './controls/drawToggle';
import type { ControlState } from './controlState';
import type { PanelShape } from './shapes';

export function drawControl(state: ControlState): PanelShape[] {
  const { appearance } = state.control;
  switch (appearance.type) {
    case 'pushbutton':
      return drawPushbutton(appearance, state);
    case 'annunciator':
      return drawAnnunciator(appearance, state);
    case 'roundButton':
      return drawRoundButton(appearance, state);
    case 'fireButton':
      return drawFireButton(appearance, state);
    case 'toggle':
      return drawToggle(appearance, state);
    case 'rotary':
      return drawRotary(appearance, state);
    case 'knob':
      return drawKnob(appearance, state);
    case 'readout':
      return drawReadout(appearance, state);
    case 'markedArea':
      return [];
    default:
      return drawConsoleControl(appearance, state);
  }
}
