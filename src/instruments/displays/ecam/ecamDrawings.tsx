import type { ReactElement } from 'react';

import type { DisplayDrawings, SituationRenderer } from '../displayDrawing';
import { HydraulicPage } from './hydraulic/HydraulicPage';
import type { PermanentDataProps } from './indicators/PermanentData';
import { HYDRAULIC_GREEN_LEAK, HYDRAULIC_NORMAL, HYDRAULIC_PUMP_FAULT } from './situations/hydraulic';
import { CRUISE_DATA } from './situations/permanentData';
import { SystemDisplay } from './SystemDisplay';

function createPageRenderer(permanentData: PermanentDataProps, page: ReactElement): SituationRenderer {
  return function renderPage() {
    return <SystemDisplay permanentData={permanentData}>{page}</SystemDisplay>;
  };
}

export const ECAM_DRAWINGS: DisplayDrawings = {
  'sd-hydraulic': {
    normal: createPageRenderer(CRUISE_DATA, <HydraulicPage {...HYDRAULIC_NORMAL} />),
    'pump-fault': createPageRenderer(CRUISE_DATA, <HydraulicPage {...HYDRAULIC_PUMP_FAULT} />),
    'green-leak': createPageRenderer(CRUISE_DATA, <HydraulicPage {...HYDRAULIC_GREEN_LEAK} />),
  },
};
