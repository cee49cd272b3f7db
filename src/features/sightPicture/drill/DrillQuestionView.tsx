import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DrillOptions } from './DrillOptions';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SightFramePicture } from '../../../components/sight/SightFramePicture';
import { SIGHT_VARIANT_LABELS, type SightVariant } from '../../../domain/content/sightPosition';
import {
  DRILL_QUESTION_COUNT,
  isAnswerCorrect,
  type DrillAnswer,
  type DrillQuestion,
} from '../../../domain/sightPicture/drill';
import { SIGHT_AIDS } from '../../../instruments/sight/sightAids';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { layout } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/tokens';
import { useChangeAnnouncement } from '../../../ui/useChangeAnnouncement';
import { CorrectionCard } from '../CorrectionCard';
import { SightLayout } from '../SightLayout';

interface DrillQuestionViewProps {
  question: DrillQuestion;
  questionIndex: number;
  answer: DrillAnswer | undefined;
  onAnswer: (variant: SightVariant) => void;
  onNext: () => void;
}

function getHint({ position }: DrillQuestion): string {
  return position.id === 'flare'
    ? 'An early flare leaves you high, and a late one low. Look at the horizon and the spread of the runway edges.'
    : 'Look at how far the aiming point is below the horizon, then at the shape of the runway.';
}

function getVerdictText(answer: DrillAnswer): string {
  return isAnswerCorrect(answer)
    ? 'Correct'
    : `Not quite: you chose ${SIGHT_VARIANT_LABELS[answer.chosenVariant]}`;
}

function Feedback({ answer }: { answer: DrillAnswer }): ReactElement {
  return (
    <>
      <View accessible style={layout.row}>
        {isAnswerCorrect(answer) ? (
          <Chip icon="check" label={getVerdictText(answer)} color="success" fill="successTint" />
        ) : (
          <Chip icon="x" label={getVerdictText(answer)} color="warning" fill="warningTint" />
        )}
      </View>
      <CorrectionCard frame={answer.frame} />
    </>
  );
}

export function DrillQuestionView({
  question,
  questionIndex,
  answer,
  onAnswer,
  onNext,
}: DrillQuestionViewProps): ReactElement {
  const isLast = questionIndex === DRILL_QUESTION_COUNT - 1;
  const prompt = `${question.position.title}: high, on profile or low?`;
  useChangeAnnouncement(answer ? `${getVerdictText(answer)}. ${answer.frame.title}` : prompt);
  return (
    <SightLayout
      header={
        <ScreenHeader title={`Drill · frame ${questionIndex + 1} of ${DRILL_QUESTION_COUNT}`} isCompact />
      }
      renderPicture={() => (
        <SightFramePicture
          positionId={question.position.id}
          variant={question.frame.id}
          aids={answer && SIGHT_AIDS}
        />
      )}
      toolbar={
        <View style={[layout.column, { paddingTop: SPACING.md }]}>
          <ProgressBar doneCount={questionIndex + (answer ? 1 : 0)} totalCount={DRILL_QUESTION_COUNT} />
        </View>
      }
      // Next never shares its position with an answer, so a double tap cannot press both.
      actions={
        <Button
          label={isLast ? 'See result' : 'Next'}
          icon="arrow-right"
          disabled={!answer}
          onPress={onNext}
        />
      }
      textKey={`${questionIndex} ${answer?.chosenVariant}`}
    >
      {answer ? (
        <Feedback answer={answer} />
      ) : (
        <>
          <Text variant="title" role="heading">
            {prompt}
          </Text>
          <DrillOptions onAnswer={onAnswer} />
          <Text color="textSecondary">{getHint(question)}</Text>
        </>
      )}
    </SightLayout>
  );
}
