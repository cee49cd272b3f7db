import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuizSession } from '../../domain/quiz/quiz';
import { formatDuration } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useCardStyles } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export function ResumeQuizCard({ session }: { session: QuizSession }): ReactElement {
  const navigation = useAppNavigation();
  const { title, questionIds, answers, remainingSeconds } = session;
  const timeText = remainingSeconds === null ? '' : ` · ${formatDuration(remainingSeconds)} left`;
  const detail = `${Object.keys(answers).length} of ${questionIds.length} answered${timeText}`;
  return (
    <Touchable
      aria-label={`Resume: ${title}, ${detail}`}
      onPress={() => navigation.navigate('QuizRun')}
      style={[useCardStyles().card, layout.row]}
    >
      <View style={layout.fill}>
        <Text variant="label" color="accent">
          RESUME
        </Text>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      <IconBadge icon="arrow-right" color="onFill" fill="accent" size={48} isRound />
    </Touchable>
  );
}
