import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MemoryLine } from '../../../domain/review/memoryDrill';
import { layout } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

/** `lines` are shown, followed by `hiddenCount` placeholders. */
export function MemoryLineList({
  lines,
  hiddenCount,
}: {
  lines: MemoryLine[];
  hiddenCount: number;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {lines.map(({ item, branchLabel }, index) => (
        <Fragment key={item.id}>
          {branchLabel !== lines[index - 1]?.branchLabel && (
            <Text variant="label" color="textSecondary">
              {(branchLabel ?? 'In every case').toUpperCase()}
            </Text>
          )}
          <View accessible aria-label={`${item.challenge}, ${item.response}`} style={styles.line}>
            <Text variant="bodyStrong" style={layout.shrink}>
              {item.challenge}
            </Text>
            <Readout text={item.response} color="accent" style={styles.response} />
          </View>
        </Fragment>
      ))}
      {Array.from({ length: hiddenCount }, (_, index) => (
        <View key={index} style={styles.placeholder} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, typography }) => ({
  list: { gap: SPACING.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  response: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
  placeholder: {
    height: typography.body.lineHeight,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceRaised,
  },
}));
