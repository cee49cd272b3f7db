import type { DisplayDrawings } from '../displayDrawing';
import { Pfd } from './pfd/Pfd';
import {
  ALTERNATE_LAW_PFD,
  CLIMB_PFD,
  CRUISE_PFD,
  ILS_APPROACH_PFD,
  TAKEOFF_PFD,
  TCAS_RA_PFD,
} from './situations/pfdSituations';

export const EFIS_DRAWINGS: DisplayDrawings = {
  pfd: {
    takeoff: () => <Pfd {...TAKEOFF_PFD} />,
    climb: () => <Pfd {...CLIMB_PFD} />,
    cruise: () => <Pfd {...CRUISE_PFD} />,
    'ils-approach': () => <Pfd {...ILS_APPROACH_PFD} />,
    'tcas-ra': () => <Pfd {...TCAS_RA_PFD} />,
    'alternate-law': () => <Pfd {...ALTERNATE_LAW_PFD} />,
  },
};
