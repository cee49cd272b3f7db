import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { MissedQuestion } from './MissedQuestion';
import { useStartQuiz } from './useStartQuiz';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScoreCard } from '../../components/study/ScoreCard';
import { calculateScorePercent, PASS_PERCENT, type QuizAttempt } from '../../domain/quiz/quiz';
import { formatCount } from '../../domain/units/formatNumber';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useUserData } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { layout } from '../../ui/layout';
import { Screen, useScrollContentStyle } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

function getVerdict(attempt: QuizAttempt): string {
  if (attempt.misses.length === 0) return 'Every answer right.';
  const isPassed = calculateScorePercent(attempt) >= PASS_PERCENT;
  const passText = attempt.isExam
    ? `${isPassed ? 'Passed' : 'Not passed'}: the pass mark is ${PASS_PERCENT}%. `
    : '';
  return `${passText}Wrong answers come back in Review.`;
}

export function QuizResultScreen({ navigation, route: { params } }: ScreenProps<'QuizResult'>): ReactElement {
  const { content } = useAppContext();
  const attempt = useUserData((data) => data.quiz?.attempts[params.attemptId]);
  if (!attempt) throw new Error(`Unknown attemptId "${params.attemptId}"`);
  const { startQuiz, replaceDialog } = useStartQuiz(() => navigation.replace('QuizRun'));
  const { category, title, correct, total } = attempt;
  const percent = calculateScorePercent(attempt);
  const misses = attempt.misses.flatMap(({ questionId, option }) => {
    const question = content.findQuestion(questionId);
    return question ? { question, chosenOption: option } : [];
  });
  const removedCount = attempt.misses.length - misses.length;

  function retryMissed(): void {
    const questionIds = misses.map(({ question }) => question.id);
    startQuiz({
      category,
      title: 'Missed questions',
      questionIds,
      maxQuestionCount: Infinity,
      isExam: false,
    });
  }

  const footer = (
    <BottomBar>
      <View style={layout.row}>
        {misses.length > 0 && (
          <Button
            label="Retry missed"
            icon="rotate-ccw"
            variant="secondary"
            onPress={retryMissed}
            style={layout.fill}
          />
        )}
        <Button label="Done" icon="check" onPress={() => navigation.goBack()} style={layout.fill} />
      </View>
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Results" breadcrumb={title} />} footer={footer}>
      <FlatList
        data={misses}
        keyExtractor={({ question }) => question.id}
        initialNumToRender={3}
        windowSize={5}
        contentContainerStyle={[useScrollContentStyle(), { gap: SPACING.md }]}
        ListHeaderComponent={
          <View style={{ gap: SPACING.md }}>
            <ScoreCard
              percent={percent}
              title={`${correct} of ${total} correct`}
              detail={getVerdict(attempt)}
            />
            {attempt.misses.length > 0 && <SectionTitle title={`${attempt.misses.length} missed`} />}
            {removedCount > 0 && (
              <Text
                variant="caption"
                color="textSecondary"
              >{`No longer in the guide: ${formatCount(removedCount, 'question')}.`}</Text>
            )}
          </View>
        }
        renderItem={({ item }) => <MissedQuestion {...item} />}
      />
      {replaceDialog}
    </Screen>
  );
}
