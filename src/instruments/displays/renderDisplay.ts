import type { ReactElement } from 'react';

import { ECAM_DRAWINGS } from './ecam/ecamDrawings';
import { EFIS_DRAWINGS } from './efis/efisDrawings';
import type { DisplayGuide } from '../../domain/content/displayGuide';

export function renderDisplay({ id, group }: DisplayGuide, situationId: string): ReactElement {
  const renderSituation = (group === 'ecam' ? ECAM_DRAWINGS : EFIS_DRAWINGS)[id]?.[situationId];
  if (!renderSituation) throw new Error(`No drawing for situationId "${situationId}" of displayId "${id}"`);
  return renderSituation();
}
