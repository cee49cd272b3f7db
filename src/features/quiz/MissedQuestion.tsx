import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Feedback } from '../../components/study/Feedback';
import { QuestionPictureView } from '../../components/study/pictures/QuestionPictureView';
import type { Question } from '../../domain/content/question';
import { useResolvedContent } from '../../state/hooks';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

interface MissedQuestionProps {
  question: Question;
  /** Null if it was left unanswered. */
  chosenOption: string | null;
}

function AnswerLine({ isCorrect, text }: { isCorrect: boolean; text: string }): ReactElement {
  const color = isCorrect ? 'success' : 'warning';
  return (
    <View
      accessible
      aria-label={`${isCorrect ? 'Correct answer' : 'Your answer'}: ${text}`}
      style={layout.row}
    >
      <Icon name={isCorrect ? 'circle-check' : 'circle-x'} size={18} color={color} />
      <Text variant="bodyStrong" color={color} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
}

export function MissedQuestion({ question, chosenOption }: MissedQuestionProps): ReactElement {
  const { prompt, answer } = useResolvedContent(question);
  // An update can reword the options, and remove a limit that the stored one cites.
  const chosenText = useResolvedContent(
    question.distractors.find((option) => option === chosenOption) ?? 'Not answered',
  );
  return (
    <Feedback explanation={question.explanation} link={question.link}>
      <Text variant="heading" role="heading">
        {prompt}
      </Text>
      {question.picture && (
        <View style={styles.picture}>
          <QuestionPictureView picture={question.picture} />
        </View>
      )}
      {(chosenOption === null || question.distractors.includes(chosenOption)) && (
        <AnswerLine isCorrect={false} text={chosenText} />
      )}
      <AnswerLine isCorrect text={answer} />
    </Feedback>
  );
}

const styles = StyleSheet.create({ picture: { width: '100%', maxWidth: 400, alignSelf: 'center' } });
