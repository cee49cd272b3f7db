import type { IlsDeviation } from '../drawing/DeviationScale';
import type { AltitudeProps, AttitudeProps } from '../pfd/pfdProps';

export interface IsisProps extends AttitudeProps {
  airspeedKt: number;
  mach?: number;
  altitudeFt: number;
  baroSetting: AltitudeProps['baroSetting'];
  speedBugsKt?: number[];
  /** Given while the LS pushbutton is on. */
  ils?: IlsDeviation;
}
