import type { ReactElement } from 'react';

import { IsisAltitudeScale } from './IsisAltitudeScale';
import { IsisAttitude } from './IsisAttitude';
import { IsisLandingSystem } from './IsisLandingSystem';
import { ISIS_CENTER } from './isisLayout';
import type { IsisProps } from './isisProps';
import { IsisSpeedScale } from './IsisSpeedScale';
import { DisplayText } from '../../DisplayText';
import { ScreenBackground } from '../drawing/Cover';
import { formatMach } from '../drawing/readouts';

const READOUT_SIZE = 42;
const READOUT_BASELINE = 574;

export function Isis(props: IsisProps): ReactElement {
  const { pitchDeg, rollDeg, lateralAccelerationG, airspeedKt, speedBugsKt, altitudeFt, baroSetting, ils } =
    props;
  const machText = formatMach(props.mach, 2);

  return (
    <>
      <ScreenBackground />
      <IsisAttitude pitchDeg={pitchDeg} rollDeg={rollDeg} lateralAccelerationG={lateralAccelerationG} />
      {ils && <IsisLandingSystem {...ils} />}
      <IsisSpeedScale airspeedKt={airspeedKt} speedBugsKt={speedBugsKt} />
      <IsisAltitudeScale altitudeFt={altitudeFt} />
      {machText && (
        <DisplayText text={machText} x={24} y={READOUT_BASELINE} size={READOUT_SIZE} color="green" />
      )}
      <DisplayText
        text={baroSetting === 'STD' ? 'STD' : String(baroSetting.qnhHpa)}
        x={ISIS_CENTER.x}
        y={READOUT_BASELINE}
        size={READOUT_SIZE}
        color="cyan"
        anchor="middle"
      />
    </>
  );
}
