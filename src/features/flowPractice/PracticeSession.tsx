import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { PracticeActions } from './PracticeActions';
import { PracticePrompt } from './PracticePrompt';
import { getContextRect } from '../../components/flightDeck/deckAreas';
import { DeckView } from '../../components/flightDeck/DeckView';
import { useDeckNavigation } from '../../components/flightDeck/useDeckNavigation';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useWakeLock } from '../../components/useWakeLock';
import { getInitialPositions } from '../../content/procedureControls';
import { getQualifiedTitle, type Procedure } from '../../domain/content/procedure';
import type { FlightDeck } from '../../domain/flightDeck/flightDeck';
import { type Rect } from '../../domain/geometry/rect';
import * as flowPractice from '../../domain/practice/flowPractice';
import { OVERLAY_COLORS } from '../../instruments/viewer/Highlight';
import { useAppContext } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { Screen } from '../../ui/Screen';
import { SplitView } from '../../ui/SplitView';
import { SPACING } from '../../ui/tokens';

interface PracticeSessionProps {
  procedure: Procedure;
  isGuided: boolean;
  onFinish: (practice: flowPractice.FlowPractice, durationMs: number) => void;
}

function getPendingFocusRect(
  deck: FlightDeck,
  { pendingActions: [action] }: flowPractice.FlowPractice,
): Rect | undefined {
  return action && getContextRect(deck.getControl(action.controlId).rect);
}

export function PracticeSession({ procedure, isGuided, onFinish }: PracticeSessionProps): ReactElement {
  const { content, services, playHaptic } = useAppContext();
  const deck = content.getFlightDeck();
  const [startTimeMs] = useState(services.getTimeMs);
  const [practice, setPractice] = useState(() =>
    flowPractice.startFlowPractice(procedure.steps, getInitialPositions(content, procedure)),
  );
  /** The error or hint on the pending action, if there was one. */
  const [error, setError] = useState<flowPractice.PracticeError>();
  const navigation = useDeckNavigation(isGuided ? getPendingFocusRect(deck, practice) : undefined);
  const { selection, setSelection, setFocusRect } = navigation;
  const isRevealed = isGuided || error !== undefined;
  useWakeLock();

  function advance(nextPractice: flowPractice.FlowPractice): void {
    const nextError = nextPractice.errors[practice.errors.length];
    const nextFocusRect = getPendingFocusRect(deck, nextPractice);
    setPractice(nextPractice);
    setError(nextError);
    setSelection(undefined);
    if (nextFocusRect && (isGuided || nextError?.kind === 'hint')) setFocusRect(nextFocusRect);

    if (nextPractice.currentTask) {
      playHaptic(nextError ? 'alert' : 'tick');
    } else {
      playHaptic('complete');
      // A clock that was set back must not give a negative duration.
      onFinish(nextPractice, Math.max(0, Math.round(services.getTimeMs() - startTimeMs)));
    }
  }

  const isHighlighted = isGuided || error?.kind === 'hint';
  const highlights = [
    ...(isHighlighted
      ? practice.pendingActions.map(({ controlId }) => ({ rect: deck.getControl(controlId).rect }))
      : []),
    ...(selection ? [{ rect: selection.rect, color: OVERLAY_COLORS.text }] : []),
  ];
  const headerActions = (
    <>
      {!isGuided && (
        <IconButton
          icon="lightbulb"
          label="Hint, counts as an error"
          disabled={practice.pendingActions.length === 0 || isHighlighted}
          onPress={() => advance(flowPractice.requestHint(practice))}
        />
      )}
      {navigation.pickerButton}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={getQualifiedTitle(procedure)} isCompact actions={headerActions} />}>
      <View style={{ paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs }}>
        <ProgressBar {...flowPractice.countPracticeTasks(practice)} />
      </View>
      <SplitView
        toolbar={navigation.areaChips}
        drawingSize="large"
        textKey={`${practice.scanPath.length} ${practice.errors.length}`}
        drawing={
          <DeckView
            positions={practice.positions}
            focusRect={navigation.focusRect}
            spotlightRect={isHighlighted ? highlights[0]?.rect : undefined}
            highlights={highlights}
            onFocusChange={setFocusRect}
            onSelectControl={setSelection}
          />
        }
        actions={
          <PracticeActions
            practice={practice}
            selection={selection}
            onOperate={(action) => advance(flowPractice.operateControl(deck, practice, action))}
            onAnswer={(branchId) => advance(flowPractice.answerCondition(practice, branchId))}
          />
        }
      >
        <PracticePrompt procedure={procedure} practice={practice} error={error} isRevealed={isRevealed} />
      </SplitView>
    </Screen>
  );
}
