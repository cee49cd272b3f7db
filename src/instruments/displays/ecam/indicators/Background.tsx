import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { DISPLAY_SIZE } from '../../../../domain/content/displayGuide';
import { DISPLAY_COLORS } from '../../displayDrawing';

export function Background(): ReactElement {
  return <Rect width={DISPLAY_SIZE} height={DISPLAY_SIZE} fill={DISPLAY_COLORS.background} />;
}
