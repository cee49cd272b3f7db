import { drawIsisPicture, drawNdPicture, drawPfdPicture } from './drawFlightPictures';
import { drawDcduPicture, drawEwdPicture, drawMcduPicture, drawSdPicture } from './drawSystemPictures';
import { createLocalSpace, type LocalSpace } from './localSpace';
import type { ScreenAppearance, ScreenPicture } from '../../../domain/flightDeck/consoleAppearance';
import { drawBezel } from '../controls/drawButtons';
import type { ControlState } from '../controlState';
import type { PanelShape } from '../shapes';

const PICTURE_DRAWERS: Record<ScreenPicture, (space: LocalSpace) => PanelShape[]> = {
  pfd: drawPfdPicture,
  nd: drawNdPicture,
  ewd: drawEwdPicture,
  sd: drawSdPicture,
  isis: drawIsisPicture,
  mcdu: drawMcduPicture,
  dcdu: drawDcduPicture,
};

export function drawScreen({ picture }: ScreenAppearance, { frame }: ControlState): PanelShape[] {
  return [...drawBezel(frame), ...PICTURE_DRAWERS[picture](createLocalSpace(frame, 100))];
}
