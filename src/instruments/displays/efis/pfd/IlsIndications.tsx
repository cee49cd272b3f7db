import type { ReactElement } from 'react';

import { PFD_CENTER } from './pfdLayout';
import type { IlsSignal } from './pfdProps';
import { DisplayText } from '../../DisplayText';
import { DeviationScale } from '../drawing/DeviationScale';
import { createDecimalSpans, createDistanceSpans } from '../drawing/readouts';
import { TextRun } from '../drawing/TextRun';

const DOT_SPACING = 57;
const TEXT_SIZE = 21;

export function IlsIndications({
  ident,
  frequencyMhz,
  distanceNm,
  localizerDots,
  glideslopeDots,
}: IlsSignal): ReactElement {
  return (
    <>
      <DeviationScale
        center={{ x: PFD_CENTER.x, y: 490 }}
        orientation="horizontal"
        deviationDots={localizerDots}
        dotSpacing={DOT_SPACING}
      />
      <DeviationScale
        center={{ x: 417, y: PFD_CENTER.y }}
        orientation="vertical"
        deviationDots={glideslopeDots}
        dotSpacing={DOT_SPACING}
      />
      <DisplayText text={ident} x={7} y={543} size={TEXT_SIZE} color="magenta" />
      <TextRun spans={createDecimalSpans(frequencyMhz.toFixed(2), TEXT_SIZE, 'magenta')} x={7} y={567} />
      {distanceNm !== undefined && (
        <TextRun spans={createDistanceSpans(distanceNm, TEXT_SIZE, 'magenta')} x={7} y={591} />
      )}
    </>
  );
}
