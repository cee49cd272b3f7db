import type { ReactElement } from 'react';

import { calculateScorePercent, PASS_PERCENT, type QuizAttempt } from '../../domain/quiz/quiz';
import { formatDay, getCalendarDay } from '../../domain/units/calendarDay';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';

export function AttemptRow({ attempt }: { attempt: QuizAttempt }): ReactElement {
  const navigation = useAppNavigation();
  const { id, title, correct, total, isExam, finishedAt } = attempt;
  const percent = calculateScorePercent(attempt);
  const details = [
    `${correct} of ${total}`,
    ...(isExam ? ['Exam'] : []),
    formatDay(getCalendarDay(Date.parse(finishedAt))),
  ].join(' · ');
  return (
    <ListRow
      title={title}
      description={details}
      aria-label={`${title}, ${percent}%, ${details}`}
      accessory={
        <Text variant="heading" color={percent >= PASS_PERCENT ? 'success' : 'text'}>{`${percent}%`}</Text>
      }
      onPress={() => navigation.navigate('QuizResult', { attemptId: id })}
    />
  );
}
