import type { ReactElement } from 'react';

import type { AltitudeProps } from './pfdProps';
import { createRectPath } from '../../../paths';
import { DisplayText } from '../../DisplayText';
import { Shape } from '../drawing/Shape';
import { TextRun, type TextSpan } from '../drawing/TextRun';

const TEXT_SIZE = 21;
const BASELINE = 519;

export function BaroReference({ baroSetting }: Pick<AltitudeProps, 'baroSetting'>): ReactElement {
  if (baroSetting === 'STD') {
    return (
      <>
        <Shape path={createRectPath({ x: 470, y: 497, width: 52, height: 28 })} stroke="yellow" />
        <DisplayText text="STD" x={496} y={BASELINE} size={TEXT_SIZE} color="cyan" anchor="middle" />
      </>
    );
  }

  const spans: TextSpan[] = [
    { text: 'QNH ', size: TEXT_SIZE, color: 'white' },
    { text: String(baroSetting.qnhHpa), size: TEXT_SIZE, color: 'cyan' },
  ];
  return <TextRun spans={spans} x={447} y={BASELINE} />;
}
