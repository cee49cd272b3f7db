import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PART_LABELS } from './backupTexts';
import { CountFigure } from './CountFigure';
import { useDeferredData } from '../../components/useDeferredData';
import { useUserData } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function StoredCounts(): ReactElement {
  const { isNarrow } = useTheme();
  const data = useUserData((userData) => userData);
  const quiz = useDeferredData('quiz');
  const review = useDeferredData('review');
  const recordsByPart = [
    ['notes', data.notes],
    ['bookmarks', data.bookmarks],
    ['runs', data.runs],
    ['practiceResults', data.practiceResults],
    ['quizAttempts', quiz?.attempts],
    ['reviewCards', review?.cards],
  ] as const;

  return (
    <Card style={styles.grid}>
      {recordsByPart.map(([part, records]) => (
        <View key={part} style={styles.cell}>
          {!isNarrow && <IconBadge icon={PART_LABELS[part].icon} color="accent" fill="accentTint" />}
          <CountFigure
            label={PART_LABELS[part].title}
            count={records && Object.keys(records).length}
            style={layout.fill}
          />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 0, rowGap: SPACING.lg },
  cell: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
