import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Key, type KeyGroupProps } from './Key';
import type { McduKey } from '../../domain/mcdu/keys';
import { layout } from '../../ui/layout';

/** A null leaves its cell empty. */
export type KeyRows = (McduKey | null)[][];

interface KeyGridProps extends KeyGroupProps {
  rows: KeyRows;
  fontSize: number;
  isRound?: boolean;
  /** The share of its parent that the grid takes. */
  flex?: number;
}

export const KeyGrid = memo(function KeyGrid({
  rows,
  highlightedKeys,
  flex = 1,
  ...keyProps
}: KeyGridProps): ReactElement {
  return (
    <View style={{ flex }}>
      {rows.map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((key, columnIndex) =>
            key ? (
              <Key key={key} mcduKey={key} isHighlighted={highlightedKeys.includes(key)} {...keyProps} />
            ) : (
              <View key={columnIndex} style={[layout.fill, styles.gap]} />
            ),
          )}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ row: { flex: 1, flexDirection: 'row' }, gap: { padding: 2 } });
