import { Fragment, useRef, type ReactElement } from 'react';
import { View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';

import type { MemoryLine } from '../../../domain/review/memoryDrill';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';

interface MemoryLineListProps {
  lines: MemoryLine[];
  /** The number of placeholders that follow `lines`. */
  hiddenCount: number;
  /** Receives the frame of the last of `lines`, in the coordinates of the list's parent. */
  onLastLineLayout: (frame: LayoutRectangle) => void;
}

export function MemoryLineList({ lines, hiddenCount, onLastLineLayout }: MemoryLineListProps): ReactElement {
  const styles = useStyles();
  const listYRef = useRef(0);

  function handleLastLineLayout({ nativeEvent: { layout: frame } }: LayoutChangeEvent): void {
    onLastLineLayout({ ...frame, y: listYRef.current + frame.y });
  }

  return (
    <Card style={styles.list} onLayout={({ nativeEvent }) => void (listYRef.current = nativeEvent.layout.y)}>
      {lines.map(({ item, branchLabel }, index) => (
        <Fragment key={item.id}>
          {branchLabel !== lines[index - 1]?.branchLabel && (
            <Text variant="label" color="textSecondary">
              {(branchLabel ?? 'In every case').toUpperCase()}
            </Text>
          )}
          <View
            accessible
            aria-label={`${item.challenge}, ${item.response}`}
            onLayout={index === lines.length - 1 ? handleLastLineLayout : undefined}
            style={styles.line}
          >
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
    </Card>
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
