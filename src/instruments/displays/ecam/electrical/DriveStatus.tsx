import type { ReactElement } from 'react';

import { getLabelColor, getStatusColor } from '../colorRules';
import { Label } from '../indicators/Label';
import { Readout } from '../indicators/Readout';
import { getSideX, type Side } from '../sides';

const MAX_OIL_CELSIUS = 180;
const FAULT_LEGENDS = { disconnected: 'DISC', lowPressure: 'LO PR' };

/** An integrated drive generator's (IDG's) constant speed drive. */
export interface DriveState {
  oilTemperatureCelsius: number;
  fault: keyof typeof FAULT_LEGENDS | null;
}

export function DriveStatus({ side, drive }: { side: Side; drive: DriveState }): ReactElement {
  const x = getSideX(side, 256);
  const isTemperatureNormal = drive.oilTemperatureCelsius <= MAX_OIL_CELSIUS;
  return (
    <>
      <Label
        text={`IDG ${side + 1}`}
        x={x}
        y={496}
        size={19}
        color={getLabelColor(isTemperatureNormal && drive.fault === null)}
      />
      <Readout
        value={drive.oilTemperatureCelsius}
        unit="°C"
        x={getSideX(side, 178) + 2}
        y={496}
        size={19}
        color={getStatusColor(isTemperatureNormal)}
      />
      {drive.fault && <Label text={FAULT_LEGENDS[drive.fault]} x={x} y={518} size={19} color="amber" />}
    </>
  );
}
