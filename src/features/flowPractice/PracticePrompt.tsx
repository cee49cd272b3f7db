import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from './describeError';
import type { Procedure } from '../../domain/content/procedure';
import { formatAction } from '../../domain/flightDeck/controlPositions';
import type { FlowPractice, PracticeError } from '../../domain/practice/flowPractice';
import { useAppContext, useResolvedContent } from '../../state/hooks';
import { Callout } from '../../ui/Callout';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface PracticePromptProps {
  procedure: Procedure;
  practice: FlowPractice;
  error: PracticeError | undefined;
  /** False in test mode, until the user errs or asks for a hint. */
  isRevealed: boolean;
}

function ErrorCallout({ error }: { error: PracticeError }): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const { title, cause, correction } = useResolvedContent(describeError(deck, error));
  useAnnouncement(`${title}. ${correction}`);
  return error.kind === 'hint' ? (
    <Callout icon="lightbulb" title={title} text={correction} color="accent" fill="accentTint" />
  ) : (
    <Callout
      icon="circle-x"
      title={title}
      text={`${correction} ${cause}`}
      color="warning"
      fill="warningTint"
    />
  );
}

function LastAction({ controlId }: { controlId: string }): ReactElement {
  const { control } = useAppContext().content.getFlightDeck().getControl(controlId);
  return (
    <View style={layout.row}>
      <Icon name="circle-check" size={18} color="success" />
      <Text variant="bodyStrong" color="success" style={layout.shrink}>
        {control.name} is right
      </Text>
    </View>
  );
}

export function PracticePrompt({
  procedure,
  practice,
  error,
  isRevealed,
}: PracticePromptProps): ReactElement {
  const deck = useAppContext().content.getFlightDeck();
  const { currentTask, pendingActions, scanPath } = practice;
  const lastControlId = scanPath.at(-1);
  const assumption = procedure.type === 'abnormal' ? procedure.panelAssumption : undefined;
  const testQuestion = lastControlId ? 'What comes next?' : 'What comes first?';
  // ErrorCallout announces an error.
  useAnnouncement(error ? undefined : describePrompt());

  function describePrompt(): string | undefined {
    if (currentTask?.type === 'condition') return currentTask.question;
    if (isRevealed) return formatPendingActions();
    return lastControlId
      ? `${deck.getControl(lastControlId).control.name} is right. ${testQuestion}`
      : testQuestion;
  }

  function formatPendingActions(): string {
    const isChoice = currentTask?.type === 'item' && currentTask.isChoice;
    return pendingActions.map((action) => formatAction(deck, action)).join(isChoice ? ' or ' : ' · ');
  }

  function renderTask(): ReactElement | undefined {
    if (!currentTask) return undefined;
    if (currentTask.type === 'condition') return <Text variant="heading">{currentTask.question}</Text>;
    if (!isRevealed) {
      return (
        <>
          {lastControlId && <LastAction controlId={lastControlId} />}
          <Text variant="heading">{testQuestion}</Text>
        </>
      );
    }
    return (
      <>
        <View style={styles.item}>
          <Text variant="heading">{currentTask.challenge}</Text>
          <Readout text={currentTask.response.toUpperCase()} color="accent" style={layout.shrink} />
        </View>
        {currentTask.controls.length > 1 && <Text variant="caption">{formatPendingActions()}</Text>}
        <Text variant="caption" color="textSecondary">
          {currentTask.explanation}
        </Text>
      </>
    );
  }

  return (
    <View style={styles.prompt}>
      {error && <ErrorCallout error={error} />}
      {renderTask()}
      {assumption && (
        <Text variant="caption" color="textSecondary">
          {assumption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: SPACING.sm },
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
