import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface FigureProps {
  label: string;
  value: string;
  /** Shown before the value. */
  symbol?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A value under its label, read as one element. */
export function Figure({ label, value, symbol, style }: FigureProps): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Text variant="label" color="textSecondary">
        {label.toUpperCase()}
      </Text>
      <View style={styles.valueRow}>
        {symbol}
        <Text variant="control" style={[layout.shrink, styles.value]}>
          {value}
        </Text>
      </View>
    </View>
  );
}

/** Spreads figures over the width, and wraps them where they do not fit. */
export function FigureRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.figureRow}>{children}</View>;
}

const styles = StyleSheet.create({
  figureRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.md },
  valueRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  value: { fontVariant: ['tabular-nums'] },
});
