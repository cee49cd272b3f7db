import { useState, type ReactElement } from 'react';

import type { CardProps } from './cardProps';
import { CheckButtons } from './CheckButtons';
import { getContextRect } from '../../../components/flightDeck/deckAreas';
import { DeckView } from '../../../components/flightDeck/DeckView';
import { useDeckNavigation } from '../../../components/flightDeck/useDeckNavigation';
import { Feedback } from '../../../components/study/Feedback';
import { PromptText } from '../../../components/study/PromptText';
import { OVERLAY_COLORS } from '../../../instruments/viewer/Highlight';
import { useAppContext } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Screen } from '../../../ui/Screen';
import { SplitView } from '../../../ui/SplitView';
import { Text } from '../../../ui/Text';

export function ControlCard({
  item: { panel, control, link },
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'control'>): ReactElement {
  const { rect } = useAppContext().content.getFlightDeck().getControl(control.id);
  const { selection, setSelection, focusRect, setFocusRect, areaChips, pickerButton } = useDeckNavigation();
  const [isCorrect, setIsCorrect] = useState<boolean>();
  const isAnswered = isCorrect !== undefined;

  function grade(isControlRight: boolean): void {
    setIsCorrect(isControlRight);
    if (!isControlRight) setFocusRect(getContextRect(rect));
    onGrade(isControlRight ? 'good' : 'again');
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
        drawingSize={isAnswered ? 'medium' : 'large'}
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
            <Button label="Next" onPress={onNext} />
          ) : (
            <CheckButtons
              onGiveUp={() => grade(false)}
              onCheck={selection && (() => grade(selection.control.id === control.id))}
            />
          )
        }
      >
        {isAnswered ? (
          <Feedback
            isCorrect={isCorrect}
            explanation={`${choiceText}${control.name} is on the ${panel.title} panel. ${control.description}`}
            link={link}
          />
        ) : (
          <>
            <PromptText eyebrow="Find it on the flight deck" text={control.name} />
            <Text variant="caption" color="textSecondary" aria-live="polite">
              {selection
                ? 'A control is selected. Check it, or choose another.'
                : 'Tap to zoom in, then tap the control.'}
            </Text>
          </>
        )}
      </SplitView>
    </Screen>
  );
}
