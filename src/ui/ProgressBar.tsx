import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Meter } from './Meter';
import { useTheme } from './theme';
import { SPACING, type ColorToken } from './tokens';

const MAX_SEGMENT_COUNT = 20;
const SEGMENT_SHAPE = { height: 4, borderRadius: 2 };

interface ProgressBarProps {
  doneCount: number;
  totalCount: number;
  /** Colours a done segment. By default all are 'success'. */
  getDoneColor?: (index: number) => ColorToken;
}

const Segment = memo(function Segment({ color }: { color: ColorToken }): ReactElement {
  return <View style={{ ...SEGMENT_SHAPE, flex: 1, backgroundColor: useTheme().colors[color] }} />;
});

/** One segment for each unit of `totalCount`, or a continuous bar above MAX_SEGMENT_COUNT. */
export function ProgressBar({ doneCount, totalCount, getDoneColor }: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${doneCount} of ${totalCount} done`}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={doneCount}
      style={styles.bar}
    >
      {totalCount > MAX_SEGMENT_COUNT ? (
        <Meter fraction={doneCount / totalCount} color={getDoneColor ? 'accent' : 'success'} />
      ) : (
        Array.from({ length: totalCount }, (_, index) => (
          <Segment key={index} color={index < doneCount ? (getDoneColor?.(index) ?? 'success') : 'border'} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: SPACING.xs } });
