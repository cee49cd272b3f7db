import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { ISIS_CENTER } from './isisLayout';
import { createTransform } from '../drawing/angles';
import { Cover } from '../drawing/Cover';
import { DeviationScale, type IlsDeviation } from '../drawing/DeviationScale';

const DOT_SPACING = 36;
const SCALE = 1.4;

export function IsisLandingSystem({ localizerDots, glideslopeDots }: IlsDeviation): ReactElement {
  return (
    <G transform={`${createTransform(ISIS_CENTER)} scale(${SCALE})`}>
      <Cover
        rects={[
          { x: -84, y: 104, width: 168, height: 28 },
          { x: 77.5, y: -84, width: 27, height: 168 },
        ]}
      />
      <DeviationScale
        center={{ x: 0, y: 118 }}
        orientation="horizontal"
        deviationDots={localizerDots}
        dotSpacing={DOT_SPACING}
      />
      <DeviationScale
        center={{ x: 91, y: 0 }}
        orientation="vertical"
        deviationDots={glideslopeDots}
        dotSpacing={DOT_SPACING}
      />
    </G>
  );
}
