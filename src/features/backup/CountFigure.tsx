import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatNumber } from '../../domain/units/formatNumber';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import type { ColorToken } from '../../ui/tokens';

interface CountFigureProps {
  label: string;
  /** Undefined while it loads. */
  count: number | undefined;
  color?: ColorToken;
  style: StyleProp<ViewStyle>;
}

export function CountFigure({ label, count, color, style }: CountFigureProps): ReactElement {
  const value = count === undefined ? '–' : formatNumber(count);
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Readout text={value} variant="readoutLarge" color={count ? color : 'textSecondary'} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}
