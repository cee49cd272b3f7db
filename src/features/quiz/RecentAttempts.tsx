import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AttemptRow } from './AttemptRow';
import { TrendChart } from './TrendChart';
import { sortLatestFirst, type QuizData } from '../../domain/quiz/quiz';
import { formatCount } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Card, ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

const RECENT_ATTEMPT_COUNT = 3;

export const RecentAttempts = memo(function RecentAttempts({
  attemptsById,
}: {
  attemptsById: QuizData['attempts'];
}): ReactElement {
  const navigation = useAppNavigation();
  const attempts = sortLatestFirst(Object.values(attemptsById));
  if (attempts.length === 0) {
    return (
      <Card>
        <View accessible>
          <Text variant="bodyStrong">No attempts yet</Text>
          <Text variant="caption" color="textSecondary">
            Finish a quiz, and your scores and their trend appear here.
          </Text>
        </View>
      </Card>
    );
  }
  return (
    <>
      <TrendChart attempts={attempts} />
      <ListCard>
        {attempts.slice(0, RECENT_ATTEMPT_COUNT).map((attempt) => (
          <AttemptRow key={attempt.id} attempt={attempt} />
        ))}
        {attempts.length > RECENT_ATTEMPT_COUNT && (
          <ListRow
            title={`All ${formatCount(attempts.length, 'attempt')}`}
            color="accent"
            onPress={() => navigation.navigate('QuizHistory')}
          />
        )}
      </ListCard>
    </>
  );
});
