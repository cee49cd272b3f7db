import type { ReactElement } from 'react';

import { Stroke } from './Stroke';
import { CHARACTER_WIDTH_RATIO, DisplayText, type DisplayTextProps } from '../../DisplayText';

export const LABEL_SIZE = 20;
export const SMALL_LABEL_SIZE = 17;

type LabelProps = Pick<DisplayTextProps, 'text' | 'x' | 'y'> & Partial<DisplayTextProps>;

/** Text that is white and centred unless the props differ. */
export function Label({
  size = LABEL_SIZE,
  color = 'white',
  anchor = 'middle',
  ...props
}: LabelProps): ReactElement {
  return <DisplayText {...props} size={size} color={color} anchor={anchor} />;
}

export function UnitLabel(props: Omit<LabelProps, 'size' | 'color'>): ReactElement {
  return <Label {...props} size={SMALL_LABEL_SIZE} color="cyan" />;
}

/** Centred, underlined text. */
export function Heading({ text, x, y, size = 24 }: Omit<LabelProps, 'color' | 'anchor'>): ReactElement {
  const width = text.length * size * CHARACTER_WIDTH_RATIO;
  return (
    <>
      <Label text={text} x={x} y={y} size={size} />
      <Stroke path={`M${x - width / 2} ${y + 6}h${width}`} color="white" width={2} />
    </>
  );
}
