import type { ReactElement } from 'react';

import { ANCHOR_FRACTIONS, DisplayText, measureTextWidth, type DisplayTextProps } from '../../DisplayText';

export type TextSpan = Pick<DisplayTextProps, 'text' | 'size' | 'color'>;

interface TextRunProps extends Pick<DisplayTextProps, 'x' | 'y' | 'anchor'> {
  spans: TextSpan[];
}

function measureSpans(spans: TextSpan[]): number {
  return spans.reduce((width, { text, size }) => width + measureTextWidth(text, size), 0);
}

/** Sets spans of different sizes and colours on one baseline. */
export function TextRun({ spans, x, y, anchor = 'start' }: TextRunProps): ReactElement {
  const left = x - measureSpans(spans) * ANCHOR_FRACTIONS[anchor];

  return (
    <>
      {spans.map((span, index) => (
        <DisplayText key={index} {...span} x={left + measureSpans(spans.slice(0, index))} y={y} />
      ))}
    </>
  );
}
