import type { ReactElement } from 'react';

import type { CardProps } from './cardProps';
import { useChoice } from './useChoice';
import { SightFramePicture } from '../../../components/sight/SightFramePicture';
import { Feedback } from '../../../components/study/Feedback';
import { OptionList } from '../../../components/study/OptionList';
import { PromptLayout } from '../../../components/study/PromptLayout';
import { PromptText } from '../../../components/study/PromptText';
import { SIGHT_VARIANT_LABELS } from '../../../domain/content/sightPosition';
import { Button } from '../../../ui/Button';

const OPTIONS = [SIGHT_VARIANT_LABELS.high, SIGHT_VARIANT_LABELS['on-profile'], SIGHT_VARIANT_LABELS.low];

export function SightCard({
  item: { position, frame, link },
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'sight'>): ReactElement {
  const answer = SIGHT_VARIANT_LABELS[frame.id];
  const { selectedOption, select } = useChoice(answer, onGrade);
  const isAnswered = selectedOption !== undefined;
  return (
    <PromptLayout
      header={renderHeader()}
      picture={<SightFramePicture positionId={position.id} variant={frame.id} />}
      feedback={
        isAnswered && (
          <Feedback
            isCorrect={selectedOption === answer}
            explanation={`${frame.cueText} ${frame.correctionText}`}
            link={link}
          />
        )
      }
      actions={<Button label="Next" disabled={!isAnswered} onPress={onNext} />}
    >
      <PromptText eyebrow={position.title} text="High, on profile or low?" />
      <OptionList
        options={OPTIONS}
        selectedOption={selectedOption}
        revealedAnswer={isAnswered ? answer : undefined}
        onSelect={select}
      />
    </PromptLayout>
  );
}
