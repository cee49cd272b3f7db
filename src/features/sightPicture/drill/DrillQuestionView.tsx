import type { ReactElement } from 'react';
import { View } from 'react-native';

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
import { CorrectionCard } from '../CorrectionCard';
import { SightLayout } from '../SightLayout';

const ANSWER_ORDER: SightVariant[] = ['high', 'on-profile', 'low'];

interface DrillQuestionViewProps {
  question: DrillQuestion;
  questionIndex: number;
  answer: DrillAnswer | undefined;
  onAnswer: (variant: SightVariant) => void;
  onNext: () => void;
}

function Prompt({ position }: DrillQuestion): ReactElement {
  return (
    <>
      <Text variant="title" role="heading">{`${position.title}: high, on profile or low?`}</Text>
      <Text color="textSecondary">
        {position.id === 'flare'
          ? 'An early flare leaves you high, and a late one low. Look at the horizon and the spread of the runway edges.'
          : 'Look at how far the aiming point is below the horizon, then at the shape of the runway.'}
      </Text>
    </>
  );
}

function Feedback({ answer }: { answer: DrillAnswer }): ReactElement {
  return (
    <>
      <View accessible role="alert" style={layout.row}>
        {isAnswerCorrect(answer) ? (
          <Chip icon="check" label="Correct" color="success" fill="successTint" />
        ) : (
          <Chip
            icon="x"
            label={`Not quite: you chose ${SIGHT_VARIANT_LABELS[answer.chosenVariant]}`}
            color="warning"
            fill="warningTint"
          />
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
  const actions = answer ? (
    <Button label={isLast ? 'See result' : 'Next'} icon="arrow-right" onPress={onNext} />
  ) : (
    <View style={layout.row}>
      {ANSWER_ORDER.map((variant) => (
        <Button
          key={variant}
          label={SIGHT_VARIANT_LABELS[variant]}
          variant="secondary"
          onPress={() => onAnswer(variant)}
          style={{ flexGrow: 1 }}
        />
      ))}
    </View>
  );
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
      actions={actions}
      textKey={`${questionIndex} ${answer?.chosenVariant}`}
    >
      {answer ? <Feedback answer={answer} /> : <Prompt {...question} />}
    </SightLayout>
  );
}
