import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './theme';
import { SPACING } from './tokens';

const MAX_SEGMENT_COUNT = 20;

interface ProgressBarProps {
  doneCount: number;
  totalCount: number;
}

const Segment = memo(function Segment({ isDone }: { isDone: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={isDone ? styles.doneSegment : styles.segment} />;
});

/** One segment for each unit of `totalCount`, or a continuous bar above MAX_SEGMENT_COUNT. */
export function ProgressBar({ doneCount, totalCount }: ProgressBarProps): ReactElement {
  const styles = useStyles();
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
        <View style={styles.segment}>
          <View style={[styles.fill, { width: `${(100 * doneCount) / totalCount}%` }]} />
        </View>
      ) : (
        Array.from({ length: totalCount }, (_, index) => <Segment key={index} isDone={index < doneCount} />)
      )}
    </View>
  );
}

const SEGMENT_SHAPE = { height: 4, borderRadius: 2 };

const useStyles = createStylesHook(({ colors }) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { ...SEGMENT_SHAPE, flex: 1, backgroundColor: colors.border },
  doneSegment: { ...SEGMENT_SHAPE, flex: 1, backgroundColor: colors.success },
  fill: { ...SEGMENT_SHAPE, backgroundColor: colors.success },
}));
