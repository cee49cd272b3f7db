import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import type { CardProps } from './cardProps';
import { CheckButtons } from './CheckButtons';
import { NextButton } from './NextButton';
import { Feedback } from '../../../components/study/Feedback';
import { PromptLayout } from '../../../components/study/PromptLayout';
import { PromptText } from '../../../components/study/PromptText';
import { formatLimit } from '../../../domain/content/limit';
import { isFigureCorrect, parseFigure } from '../../../domain/review/checkFigure';
import { useSetting } from '../../../state/hooks';
import { Field } from '../../../ui/Field';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { TextInput } from '../../../ui/TextInput';

// Both have a minus sign, which the decimal pads lack.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function LimitCard({
  item: { limit, link },
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'limit'>): ReactElement {
  const weightUnit = useSetting('weightUnit');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [isCorrect, setIsCorrect] = useState<boolean>();
  const isAnswered = isCorrect !== undefined;
  const answerText = formatLimit(limit, weightUnit);
  const unitText = limit.unit === 'mach' ? 'Mach' : answerText.replace(/^[-\d.,\s]+/, '');

  function grade(isFigureRight: boolean): void {
    Keyboard.dismiss();
    setError(undefined);
    setIsCorrect(isFigureRight);
    onGrade(isFigureRight ? 'good' : 'again');
  }

  function check(): void {
    const figure = parseFigure(text);
    if (figure === undefined) setError('Type a number, such as 250 or 0.78.');
    else grade(isFigureCorrect(figure, limit, weightUnit));
  }

  const feedback = isAnswered && (
    <Feedback isCorrect={isCorrect} explanation={limit.note} link={link}>
      <Readout text={answerText} variant="readoutLarge" aria-label={`The figure is ${answerText}`} />
    </Feedback>
  );
  const actions = isAnswered ? (
    <NextButton onPress={onNext} />
  ) : (
    <CheckButtons onGiveUp={() => grade(false)} onCheck={check} />
  );

  return (
    <PromptLayout header={renderHeader()} feedback={feedback} actions={actions} avoidsKeyboard>
      <PromptText eyebrow="Limit" text={limit.label} />
      <Field label="Your figure" hint="For the A320 with CFM56 engines" error={error}>
        <TextInput
          aria-label="Your figure"
          variant="readoutLarge"
          value={text}
          onChangeText={setText}
          onSubmitEditing={check}
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="done"
          maxLength={16}
          autoCorrect={false}
          autoFocus
          readOnly={isAnswered}
          isInvalid={error !== undefined || isCorrect === false}
          trailing={
            <Text variant="heading" color="textSecondary">
              {unitText}
            </Text>
          }
        />
      </Field>
    </PromptLayout>
  );
}
