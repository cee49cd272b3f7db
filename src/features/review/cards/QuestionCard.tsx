import type { ReactElement } from 'react';

import type { CardProps } from './cardProps';
import { useChoice } from './useChoice';
import { QuestionView } from '../../../components/study/QuestionView';
import { Button } from '../../../ui/Button';

export function QuestionCard({
  item: { question },
  seed,
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'question'>): ReactElement {
  const { selectedOption, select } = useChoice(question.answer, onGrade);
  const isAnswered = selectedOption !== undefined;
  return (
    <QuestionView
      question={question}
      seed={seed}
      selectedOption={selectedOption}
      isRevealed={isAnswered}
      onSelect={select}
      header={renderHeader()}
      actions={<Button label="Next" disabled={!isAnswered} onPress={onNext} />}
    />
  );
}
