import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { useCardStyles } from '../../ui/Card';
import { useScrollContentStyle } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface CreditListProps<Item> {
  introduction: string;
  items: Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
}

/** A virtualised list that looks like one `ListCard`. */
export function CreditList<Item>({
  introduction,
  items,
  getKey,
  renderRow,
}: CreditListProps<Item>): ReactElement {
  const styles = useStyles();
  const { separator } = useCardStyles();
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={useScrollContentStyle()}
      ListHeaderComponent={
        <Text variant="caption" color="textSecondary" style={styles.introduction}>
          {introduction}
        </Text>
      }
      renderItem={({ item, index }) => (
        <View
          style={[styles.row, index === 0 && styles.firstRow, index === items.length - 1 && styles.lastRow]}
        >
          {index > 0 && <View style={separator} />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  introduction: { marginBottom: SPACING.md },
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  lastRow: { borderBottomLeftRadius: RADIUS.lg, borderBottomRightRadius: RADIUS.lg },
}));
