import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CategoryPicker } from './CategoryPicker';
import { RecentAttempts } from './RecentAttempts';
import { ResumeQuizCard } from './ResumeQuizCard';
import { TopicSheet } from './TopicSheet';
import { useStartQuiz } from './useStartQuiz';
import { ScreenHeader } from '../../components/ScreenHeader';
import { DeferredDataGate } from '../../components/study/DeferredDataGate';
import {
  CATEGORY_TITLES,
  EXAM_SECONDS_PER_QUESTION,
  getScopeQuestions,
  type QuizData,
  type QuizScope,
} from '../../domain/quiz/quiz';
import { formatCount, formatQuantity } from '../../domain/units/formatNumber';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { SPACING } from '../../ui/tokens';

const COUNT_OPTIONS = [
  { value: 10, label: '10', accessibilityLabel: '10 questions' },
  { value: 20, label: '20', accessibilityLabel: '20 questions' },
  { value: Infinity, label: 'All', accessibilityLabel: 'All questions' },
];

const header = <ScreenHeader title="Quiz" breadcrumb="Home" />;

function QuizSetup({ quiz }: { quiz: QuizData }): ReactElement {
  const navigation = useAppNavigation();
  const topics = useAppContext().content.getQuestionTopics();
  const [scope, setScope] = useState<QuizScope>({ category: 'all', topicId: null });
  const [maxQuestionCount, setMaxQuestionCount] = useState(10);
  const [isExam, setIsExam] = useState(false);
  const [isTopicSheetOpen, setIsTopicSheetOpen] = useState(false);
  const { startQuiz, replaceDialog } = useStartQuiz(() => navigation.navigate('QuizRun'));

  const { category } = scope;
  const topic = topics.find(({ id }) => id === scope.topicId);
  const questions = getScopeQuestions(topics, scope);
  const questionCount = Math.min(maxQuestionCount, questions.length);

  function start(): void {
    const title = topic?.title ?? (category === 'all' ? 'All categories' : CATEGORY_TITLES[category]);
    startQuiz({ category, title, questionIds: questions.map(({ id }) => id), maxQuestionCount, isExam });
  }

  function selectTopic(nextScope: QuizScope): void {
    setScope(nextScope);
    setIsTopicSheetOpen(false);
  }

  return (
    <Screen
      header={header}
      footer={
        <BottomBar>
          <Button label="Start" icon="play" onPress={start} />
        </BottomBar>
      }
    >
      <ScreenScrollView>
        {quiz.session && <ResumeQuizCard session={quiz.session} />}
        <CategoryPicker
          value={category}
          onChange={(nextCategory) => setScope({ category: nextCategory, topicId: null })}
        />
        <ListCard>
          <ListRow
            icon="tag"
            title="Topic"
            description={`${topic?.title ?? 'Every topic'} · ${formatCount(questions.length, 'question')}`}
            onPress={() => setIsTopicSheetOpen(true)}
          />
          <View style={{ paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md }}>
            <Field label="Questions">
              <SegmentedControl
                label="Questions"
                options={COUNT_OPTIONS}
                value={maxQuestionCount}
                onChange={setMaxQuestionCount}
              />
            </Field>
          </View>
          <SwitchRow
            icon="timer"
            title="Exam mode"
            description={`${formatQuantity((questionCount * EXAM_SECONDS_PER_QUESTION) / 60, 'min')} for ${questionCount}, answers at the end`}
            isOn={isExam}
            onChange={setIsExam}
          />
        </ListCard>
        <SectionTitle title="History" />
        <RecentAttempts attemptsById={quiz.attempts} />
      </ScreenScrollView>
      {isTopicSheetOpen && (
        <TopicSheet scope={scope} onSelect={selectTopic} onClose={() => setIsTopicSheetOpen(false)} />
      )}
      {replaceDialog}
    </Screen>
  );
}

export function QuizSetupScreen(): ReactElement {
  return (
    <DeferredDataGate dataKey="quiz" header={header}>
      {(quiz) => <QuizSetup quiz={quiz} />}
    </DeferredDataGate>
  );
}
