import { drawBrakeIndicator, drawDdrmi } from './drawGauges';
import { drawGravityCrank, drawParkingBrake } from './drawHandles';
import { drawKey, drawKeypad } from './drawKeys';
import { drawEngineMaster, drawGearLever, drawSlotLever } from './drawLevers';
import { drawAttentionLight, drawGearIndicator, drawPriorityLight } from './drawLights';
import { drawOxygenMask } from './drawOxygenMask';
import { drawAudioKnobs, drawDimmer, drawPushPullKnob } from './drawRoundKnobs';
import { drawScreen } from './drawScreen';
import { drawSegmentWindow } from './drawSegmentWindow';
import { drawSidestick, drawTakeoverButton } from './drawSidestick';
import { drawPedals, drawTiller } from './drawSteering';
import { drawThrustLever } from './drawThrustLever';
import { drawTrimWheel } from './drawTrimWheel';
import type { ConsoleAppearance } from '../../../domain/flightDeck/consoleAppearance';
import type { ControlState } from '../controlState';
import type { PanelShape } from '../shapes';

export function drawConsoleControl(appearance: ConsoleAppearance, state: ControlState): PanelShape[] {
  switch (appearance.type) {
    case 'screen':
      return drawScreen(appearance, state);
    case 'key':
      return drawKey(appearance, state);
    case 'keypad':
      return drawKeypad(appearance, state);
    case 'segmentWindow':
      return drawSegmentWindow(appearance, state);
    case 'pushPullKnob':
      return drawPushPullKnob(appearance, state);
    case 'dimmer':
      return drawDimmer(appearance, state);
    case 'audioKnobs':
      return drawAudioKnobs(appearance, state);
    case 'slotLever':
      return drawSlotLever(appearance, state);
    case 'thrustLever':
      return drawThrustLever(appearance, state);
    case 'trimWheel':
      return drawTrimWheel(appearance, state);
    case 'engineMaster':
      return drawEngineMaster(appearance, state);
    case 'pedals':
      return drawPedals(appearance, state);
    case 'attentionLight':
      return drawAttentionLight(state);
    case 'priorityLight':
      return drawPriorityLight(state);
    case 'gearIndicator':
      return drawGearIndicator(state);
    case 'gearLever':
      return drawGearLever(state);
    case 'brakeIndicator':
      return drawBrakeIndicator(state);
    case 'ddrmi':
      return drawDdrmi(state);
    case 'parkingBrake':
      return drawParkingBrake(state);
    case 'gravityCrank':
      return drawGravityCrank(state);
    case 'sidestick':
      return drawSidestick(state);
    case 'takeoverButton':
      return drawTakeoverButton(state);
    case 'tiller':
      return drawTiller(state);
    case 'oxygenMask':
      return drawOxygenMask(state);
  }
}
