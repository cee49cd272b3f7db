import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ItemRow } from './ItemRow';
import { StepView } from './StepView';
import { GlossaryText } from '../../../components/glossary/GlossaryText';
import type { StepLocation } from '../../../domain/checklist/findStepLocation';
import type { ItemStep, Step } from '../../../domain/content/procedure';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING } from '../../../ui/tokens';
import { useItemResponse, useRunView } from '../runContext';

function ItemPreview({ item }: { item: ItemStep }): ReactElement {
  const response = useItemResponse(item);
  const isRecallMode = useRunView((view) => view.isRecallMode);
  return (
    <>
      <Text variant="bodyStrong">{item.challenge}</Text>
      {!isRecallMode && (
        <>
          <Readout text={response} color="accent" />
          <GlossaryText color="textSecondary">{item.explanation}</GlossaryText>
        </>
      )}
    </>
  );
}

/** Shows a step of a branch that is not taken, without answering the condition for the user. */
function BranchPreview({ step, branchLabels }: StepLocation): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.highlight, styles.preview]}>
      <Text variant="label" color="textSecondary">
        {`IF: ${branchLabels.join(', then ').toUpperCase()}`}
      </Text>
      {step.type === 'item' ? (
        <ItemPreview item={step} />
      ) : (
        <Text>{step.type === 'condition' ? step.question : step.text}</Text>
      )}
    </View>
  );
}

/** The row that a link or a search result opened the run at. */
export function LinkedStepView({ step, location }: { step: Step; location: StepLocation }): ReactElement {
  const styles = useStyles();
  if (location.step !== step) {
    return (
      <>
        <StepView step={step} />
        <BranchPreview {...location} />
      </>
    );
  }
  return (
    <View style={styles.highlight}>
      {step.type === 'item' ? <ItemRow item={step} isExpanded /> : <StepView step={step} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  highlight: { marginVertical: SPACING.xs, borderRadius: RADIUS.lg, backgroundColor: colors.accentTint },
  preview: { gap: SPACING.xs, marginLeft: SPACING.lg, padding: SPACING.md },
}));
