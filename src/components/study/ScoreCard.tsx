import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PASS_PERCENT } from '../../domain/quiz/quiz';
import { Card } from '../../ui/Card';
import { PercentRing } from '../../ui/PercentRing';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface ScoreCardProps {
  percent: number;
  title: string;
  detail: string;
}

export function ScoreCard({ percent, title, detail }: ScoreCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card accessible aria-label={`${percent}%, ${title}, ${detail}`} style={styles.card}>
      <PercentRing percent={percent} color={percent >= PASS_PERCENT ? 'success' : 'accent'} />
      <View style={styles.texts}>
        <Text variant="title" style={styles.text}>
          {title}
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {detail}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(({ isNarrow }) => ({
  card: { flexDirection: isNarrow ? 'column' : 'row', alignItems: 'center', gap: SPACING.lg },
  texts: { flexShrink: 1, gap: SPACING.xs },
  text: { textAlign: isNarrow ? 'center' : 'left' },
}));
