import type { ReactElement } from 'react';

import { DISPLAY_RECT } from '../../../domain/content/displayGuide';
import { replaySteps } from '../../../domain/mcdu/replay';
import { getDisplayHeight, McduDisplay } from '../../../instruments/mcdu/McduDisplay';
import { StaticDrawing } from '../../../instruments/viewer/DrawingFrame';
import { useAppContext } from '../../../state/hooks';

const ROW_HEIGHT = 34;
const SCREEN_RECT = { ...DISPLAY_RECT, height: getDisplayHeight(ROW_HEIGHT) };

interface McduPictureProps {
  walkthroughId: string;
  stepId: string;
  /** Shows the screen before the step's keys instead of after them. */
  isBeforeStep?: boolean;
}

export function McduPicture({ walkthroughId, stepId, isBeforeStep = false }: McduPictureProps): ReactElement {
  const { content } = useAppContext();
  const walkthrough = content.getWalkthroughs().find(({ id }) => id === walkthroughId);
  if (!walkthrough) throw new Error(`Unknown walkthroughId "${walkthroughId}"`);
  const stepIndex = walkthrough.steps.findIndex(({ id }) => id === stepId);
  const mcdu = content.getMcdu();
  const screen = mcdu.renderMcduScreen(replaySteps(mcdu, walkthrough, stepIndex + (isBeforeStep ? 0 : 1)));
  const screenText = screen.flatMap((runs) => runs.map((run) => run.text)).join(', ');

  return (
    <StaticDrawing
      label={`MCDU screen: ${screenText}`}
      rect={SCREEN_RECT}
      style={{ aspectRatio: SCREEN_RECT.width / SCREEN_RECT.height }}
      render={() => <McduDisplay screen={screen} rowHeight={ROW_HEIGHT} />}
    />
  );
}
