import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { ControlAction } from '../../domain/content/procedure';
import { findPosition, getPositionId } from '../../domain/flightDeck/controlPositions';
import type { LocatedControl } from '../../domain/flightDeck/flightDeck';
import type { FlowPractice } from '../../domain/practice/flowPractice';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

interface PracticeActionsProps {
  practice: FlowPractice;
  selection: LocatedControl | undefined;
  onOperate: (action: ControlAction) => void;
  onAnswer: (branchId: string) => void;
}

interface Choice {
  label: string;

  onPress: () => void;
}

function ChoiceRow({ title, choices }: { title: string; choices: Choice[] }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text variant="label" color="textSecondary" numberOfLines={1}>
        {title}
      </Text>
      <ScrollView horizontal contentContainerStyle={styles.choices}>
        {choices.map(({ label, onPress }) => (
          <Button
            key={label}
            label={label}

            variant="secondary"
            onPress={onPress}
            style={styles.choice}
          />
        ))}
      </ScrollView>
    </>
  );
}

/** Selecting a control is free. Choosing one of these buttons is the action that is judged. */
export function PracticeActions({
  practice,
  selection,
  onOperate,
  onAnswer,
}: PracticeActionsProps): ReactElement {
  const styles = useStyles();
  const { currentTask, positions } = practice;

  if (currentTask?.type === 'condition') {
    const choices = currentTask.branches.map(({ id, label }) => ({ label, onPress: () => onAnswer(id) }));
    return <ChoiceRow title="CHOOSE THE CASE TO PRACTISE" choices={choices} />;
  }
  if (!selection) {
    return (
      <View style={styles.placeholder}>
        <Text variant="control" color="textSecondary">
          Tap a control on the deck
        </Text>
      </View>
    );
  }

  const { id: controlId, name, positions: controlPositions } = selection.control;
  const choices = controlPositions.map(({ id: positionId, label }) => ({
    label,

    onPress: () => onOperate({ controlId, positionId }),
  }));
  const position = findPosition(selection.control, getPositionId(selection.control, positions));
  const isIndicator = choices.length === 0;
  return (
    <ChoiceRow
      title={(position ? `${name} · now ${position.label}` : name).toUpperCase()}
      choices={
        isIndicator ? [{ label: 'Check or set it', onPress: () => onOperate({ controlId }) }] : choices
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  choices: { flexGrow: 1, gap: SPACING.sm },
  choice: { flexGrow: 1, minWidth: 64, paddingHorizontal: SPACING.md },
  placeholder: {
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
