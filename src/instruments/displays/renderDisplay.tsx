import type { ReactElement } from 'react';

import { ECAM_DRAWINGS } from './ecam/ecamDrawings';
import { EFIS_DRAWINGS } from './efis/efisDrawings';
import type { DisplayGuide, DisplaySituation } from '../../domain/content/displayGuide';
import type { Mcdu } from '../../domain/mcdu/createMcdu';
import { createSetupState } from '../../domain/mcdu/replay';
import { McduDisplay } from '../mcdu/McduDisplay';

/** Makes the MCDU's 14 rows fill the square of a display guide. */
const MCDU_ROW_HEIGHT = 42;

export function renderDisplay(
  guide: DisplayGuide,
  { id, mcduSetup }: DisplaySituation,
  getMcdu: () => Mcdu,
): ReactElement {
  if (mcduSetup) {
    const mcdu = getMcdu();
    return (
      <McduDisplay
        screen={mcdu.renderMcduScreen(createSetupState(mcdu, mcduSetup))}
        rowHeight={MCDU_ROW_HEIGHT}
      />
    );
  }
  const renderSituation = (guide.group === 'ecam' ? ECAM_DRAWINGS : EFIS_DRAWINGS)[guide.id]?.[id];
  if (!renderSituation) throw new Error(`No drawing for situationId "${id}" of displayId "${guide.id}"`);
  return renderSituation();
}
