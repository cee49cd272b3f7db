import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { GamepadState } from './gamepadState';
import type { MappingRow } from './mappingRows';
import { ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

const Row = memo(function Row({ row, percent }: { row: MappingRow; percent: number }): ReactElement {
  const styles = useStyles();
  const { legend, elements, action, detail } = row;
  const isActive = percent > 0;
  const isAnalog = elements.some((element) => /Stick|Trigger/.test(element));
  return (
    <View accessible style={styles.row}>
      <View style={[styles.keyCap, isActive && styles.activeKeyCap]}>
        <Text variant="control" color={isActive ? 'onFill' : 'text'}>
          {legend}
        </Text>
      </View>
      <View style={layout.fill}>
        <Text variant="bodyStrong">{action}</Text>
        {detail && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {/* The width is reserved, so that live input does not reflow the texts. */}
      <Text variant="readoutSmall" color="accent" style={styles.value}>
        {isActive && (isAnalog ? `${percent}%` : 'ON')}
      </Text>
    </View>
  );
});

function getPercent({ elements }: MappingRow, state: GamepadState): number {
  return Math.round(100 * Math.max(...elements.map((element) => Math.abs(state[element] ?? 0))));
}

export function MappingList({ rows, state }: { rows: MappingRow[]; state: GamepadState }): ReactElement {
  return (
    <ListCard>
      {rows.map((row) => (
        <Row key={row.action} row={row} percent={getPercent(row, state)} />
      ))}
    </ListCard>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  keyCap: {
    width: 40,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
  activeKeyCap: { backgroundColor: colors.accent },
  value: { width: 2.8 * typography.readoutSmall.fontSize, textAlign: 'right' },
}));
