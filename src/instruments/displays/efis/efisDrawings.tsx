import type { DisplayDrawings } from '../displayDrawing';
import { Isis } from './isis/Isis';
import { Nd } from './nd/Nd';
import { Pfd } from './pfd/Pfd';
import { CRUISE_ISIS, ILS_APPROACH_ISIS } from './situations/isisSituations';
import {
  CRUISE_ND,
  ILS_APPROACH_ND,
  PLAN_ND,
  ROSE_NAV_ND,
  ROSE_VOR_ND,
  TAKEOFF_ND,
} from './situations/ndSituations';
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
  nd: {
    takeoff: () => <Nd {...TAKEOFF_ND} />,
    cruise: () => <Nd {...CRUISE_ND} />,
    'ils-approach': () => <Nd {...ILS_APPROACH_ND} />,
    'rose-nav': () => <Nd {...ROSE_NAV_ND} />,
    'rose-vor': () => <Nd {...ROSE_VOR_ND} />,
    plan: () => <Nd {...PLAN_ND} />,
  },
  isis: {
    cruise: () => <Isis {...CRUISE_ISIS} />,
    'ils-approach': () => <Isis {...ILS_APPROACH_ISIS} />,
  },
};
