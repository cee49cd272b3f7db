import { CRUISE_PFD, ILS_APPROACH_PFD } from './pfdSituations';
import type { IsisProps } from '../isis/isisProps';
import type { PfdProps } from '../pfd/pfdProps';

function createStandbyProps({ attitude, speed, altitude, ils }: PfdProps): IsisProps {
  return {
    ...attitude,
    airspeedKt: speed.airspeedKt,
    mach: speed.mach,
    altitudeFt: altitude.altitudeFt,
    baroSetting: altitude.baroSetting,
    ils,
  };
}

export const CRUISE_ISIS = createStandbyProps(CRUISE_PFD);
export const ILS_APPROACH_ISIS: IsisProps = { ...createStandbyProps(ILS_APPROACH_PFD), speedBugsKt: [130] };
