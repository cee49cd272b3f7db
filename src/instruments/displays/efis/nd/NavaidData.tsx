import type { ReactElement } from 'react';

import { NAVAID_COLORS } from './BearingPointer';
import type { Navaid } from './ndProps';
import { DisplayText, measureTextWidth } from '../../DisplayText';
import { Cover } from '../drawing/Cover';
import { createDistanceSpans } from '../drawing/readouts';
import { Shape } from '../drawing/Shape';
import { TextRun } from '../drawing/TextRun';

const TEXT_SIZE = 19;
const LAYOUTS = {
  1: { coverX: 0, textX: 30, symbol: 'M15 568V545M15 531l8 14h-16l8 -14v-9' },
  2: { coverX: 480, textX: 490, symbol: 'M581 568V545h-5l9 -14l9 14h-5v23M585 531v-9' },
};

export function NavaidData({ kind, receiver, ident, distanceNm, isManuallyTuned }: Navaid): ReactElement {
  const { coverX, textX, symbol } = LAYOUTS[receiver];
  const color = NAVAID_COLORS[kind];
  const tuningX = textX + measureTextWidth(`${ident} `, TEXT_SIZE);

  return (
    <>
      <Cover rects={[{ x: coverX, y: 518, width: 120, height: 82 }]} />
      <Shape path={[symbol, isManuallyTuned ? `M${tuningX} 569h10` : '']} stroke={color} strokeWidth={2} />
      <DisplayText text={`${kind}${receiver}`} x={textX} y={542} size={TEXT_SIZE} color={color} />
      <DisplayText text={ident} x={textX} y={566} size={TEXT_SIZE} color={color} />
      {isManuallyTuned && <DisplayText text="M" x={tuningX} y={565} size={15} color="white" />}
      {distanceNm !== undefined && (
        <TextRun spans={createDistanceSpans(distanceNm, TEXT_SIZE, 'green')} x={textX} y={590} />
      )}
    </>
  );
}
