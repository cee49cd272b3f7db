import type { ViewStyle } from 'react-native';

import { RADIUS } from '../../../ui/tokens';

/** The translucent plate behind every element that lies over the scene. */
export const HUD_PLATE: ViewStyle = {
  borderRadius: RADIUS.lg,
  borderWidth: 1,
  borderColor: 'rgba(242,246,251,0.16)',
  backgroundColor: 'rgba(11,17,25,0.78)',
};
