import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Approach, ApproachMinimum } from '../../domain/content/approach';
import { formatQuantity } from '../../domain/units/formatNumber';
import { ListCard } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

function formatHeight({ type, heightFt }: ApproachMinimum, isVisual: boolean): string {
  if (heightFt === undefined) return isVisual ? 'No minimum height' : 'No DH';
  return `${type === 'ceiling' ? 'Ceiling' : type} ${formatQuantity(heightFt, 'ft')}`;
}

export function MinimumsTable({
  approach: { minimums, minimumsNote, category },
}: {
  approach: Approach;
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      <SectionTitle title="Minimums" />
      <ListCard>
        {minimums.map((minimum, index) => (
          <View key={index} accessible style={styles.row}>
            <View style={styles.rule}>
              <Text variant="bodyStrong">{minimum.label}</Text>
              {minimum.condition && (
                <Text variant="caption" color="textSecondary">
                  {minimum.condition}
                </Text>
              )}
            </View>
            <View style={styles.values}>
              <Text variant="bodyStrong" color="accent" style={styles.value}>
                {formatHeight(minimum, category === 'visual')}
              </Text>
              <Text style={styles.value}>{minimum.visibility}</Text>
            </View>
          </View>
        ))}
      </ListCard>
      <Text variant="caption" color="textSecondary">
        {minimumsNote}
      </Text>
    </>
  );
}

const useStyles = createStylesHook(({ isNarrow }) => ({
  row: {
    flexDirection: isNarrow ? 'column' : 'row',
    gap: isNarrow ? SPACING.xs : SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  rule: isNarrow ? {} : { flex: 1 },
  values: isNarrow ? {} : { maxWidth: '50%' },
  value: { textAlign: isNarrow ? 'left' : 'right' },
}));
