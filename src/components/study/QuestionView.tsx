import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Feedback } from './Feedback';
import { OptionList } from './OptionList';
import { QuestionPictureView } from './pictures/QuestionPictureView';
import { PromptLayout } from './PromptLayout';
import { PromptText } from './PromptText';
import type { Question } from '../../domain/content/question';
import { getShuffledOptions } from '../../domain/quiz/quiz';
import { useResolvedContent } from '../../state/hooks';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

interface QuestionViewProps {
  question: Question;
  /** Seeds the order of the options. */
  seed: string;
  selectedOption: string | undefined;
  /** True once right and wrong are shown. */
  isRevealed: boolean;
  onSelect: (option: string) => void;
  header: ReactNode;
  actions: ReactNode;
}

export function QuestionView({
  question,
  seed,
  selectedOption,
  isRevealed,
  onSelect,
  ...layoutProps
}: QuestionViewProps): ReactElement {
  const { prompt, answer, explanation, link, picture } = question;
  const options = useMemo(() => getShuffledOptions(question, seed), [question, seed]);
  const { isShort } = useTheme();
  const answerText = useResolvedContent(answer);
  const isCorrect = selectedOption === answer;
  return (
    <PromptLayout
      {...layoutProps}
      picture={picture && <QuestionPictureView picture={picture} />}
      feedback={
        isRevealed && (
          <Feedback isCorrect={isCorrect} explanation={explanation} link={link}>
            {/* In a short window the options have scrolled out of view. */}
            {isShort && !isCorrect && (
              <Text variant="bodyStrong" color="success">
                {answerText}
              </Text>
            )}
          </Feedback>
        )
      }
    >
      <PromptText text={useResolvedContent(prompt)} hasPicture={picture !== undefined} />
      <OptionList
        options={options}
        selectedOption={selectedOption}
        revealedAnswer={isRevealed ? answer : undefined}
        onSelect={onSelect}
      />
    </PromptLayout>
  );
}
