import { useState, type ReactElement } from 'react';

import type { CardProps } from './cardProps';
import { CheckButtons } from './CheckButtons';
import { NextButton } from './NextButton';
import { getContextRect } from '../../../components/flightDeck/deckAreas';
import { DeckView } from '../../../components/flightDeck/DeckView';
import { useDeckNavigation } from '../../../components/flightDeck/useDeckNavigation';
import { Feedback } from '../../../components/study/Feedback';
import { PromptText } from '../../../components/study/PromptText';
import { OVERLAY_COLORS } from '../../../instruments/viewer/Highlight';
import { useAppContext, useResolvedContent } from '../../../state/hooks';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { Text } from '../../../ui/Text';
import { useChangeAnnouncement } from '../../../ui/useChangeAnnouncement';

export function ControlCard({
  item: { panel, control, link },
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'control'>): ReactElement {
  const { rect } = useAppContext().content.getFlightDeck().getControl(control.id);
  const { selection, setSelection, focusRect, setFocusRect, areaChips, pickerButton } = useDeckNavigation();
  const description = useResolvedContent(control.description);
  const [isCorrect, setIsCorrect] = useState<boolean>();
  const isAnswered = isCorrect !== undefined;
  const hint = selection
    ? 'A control is selected. Check it, or choose another.'
    : 'Tap to zoom in, then tap the control.';
  useChangeAnnouncement(isAnswered ? '' : hint);

  function grade(isControlRight: boolean): void {
    setIsCorrect(isControlRight);
    if (!isControlRight) setFocusRect(getContextRect(rect));
    onGrade(isControlRight ? 'good' : 'again');
  }

  function giveUp(): void {
    setSelection(undefined);
    grade(false);
  }

  const selectionColor = isAnswered
    ? OVERLAY_COLORS[isCorrect ? 'success' : 'warning']
    : OVERLAY_COLORS.accent;
  const highlights = [
    ...(selection ? [{ rect: selection.rect, color: selectionColor }] : []),
    ...(isCorrect === false ? [{ rect, color: OVERLAY_COLORS.success }] : []),
  ];
  const choiceText = selection && !isCorrect ? `You chose ${selection.control.name}. ` : '';

  return (
    <Screen header={renderHeader(!isAnswered && pickerButton)}>
      <SplitView
        toolbar={areaChips}
        textKey={String(isAnswered)}
        drawing={
          <DeckView
            positions={{}}
            focusRect={focusRect}
            highlights={highlights}
            onFocusChange={setFocusRect}
            onSelectControl={(located) => !isAnswered && setSelection(located)}
          />
        }
        actions={
          isAnswered ? (
            <NextButton onPress={onNext} />
          ) : (
            <CheckButtons
              onGiveUp={giveUp}
              onCheck={selection && (() => grade(selection.control.id === control.id))}
            />
          )
        }
      >
        {isAnswered ? (
          <Feedback
            isCorrect={isCorrect}
            explanation={`${choiceText}${control.name} is on the ${panel.title} panel. ${description}`}
            link={link}
          />
        ) : (
          <>
            <PromptText eyebrow="Find it on the flight deck" text={control.name} />
            {/* A name alone can fit two controls, such as COCKPIT DOOR VIDEO. */}
            <Text>{description}</Text>
            <Text variant="caption" color="textSecondary">
              {hint}
            </Text>
          </>
        )}
      </SplitView>
    </Screen>
  );
}
