import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import type { ColorToken } from './tokens';

interface MeterProps {
  fraction: number;
  color?: ColorToken;
  height?: number;
}

/** A decorative bar that fills its row's free width. */
export function Meter({ fraction, color = 'accent', height = 4 }: MeterProps): ReactElement {
  const { colors } = useTheme();
  const shape = { height, borderRadius: height / 2 };
  return (
    <View style={{ ...shape, flexGrow: 1, backgroundColor: colors.border }}>
      <View style={{ ...shape, width: `${100 * fraction}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
