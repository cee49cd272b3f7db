import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRun, useRunView } from './runContext';
import { useContinuation } from './useContinuation';
import { getQualifiedTitle, type Procedure } from '../../domain/content/procedure';
import { useAppContext } from '../../state/hooks';
import { IconBadge } from '../../ui/IconBadge';
import { layout } from '../../ui/layout';
import { PillButton } from '../../ui/PillButton';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';

function getFinalMessage({ type }: Procedure): string {
  return type === 'checklist' || type === 'flow'
    ? 'The aircraft is cold and dark again.'
    : 'Every action is done.';
}

function CompletionCard(): ReactElement {
  const styles = useStyles();
  const { procedure } = useRun();
  const { content } = useAppContext();
  const { nextProcedureId, alternativeFlowId, continueWith } = useContinuation();
  const nextSummary = nextProcedureId && content.findSummary(nextProcedureId);
  const flowSummary = alternativeFlowId && content.findSummary(alternativeFlowId);

  return (
    <View style={styles.card}>
      <View style={styles.status}>
        <IconBadge icon="check" color="onFill" fill="success" size={44} isRound />
        <View style={layout.fill}>
          <Text variant="title" color="success" role="heading">
            Complete
          </Text>
          <Text variant="caption">
            {nextSummary ? `Next: ${getQualifiedTitle(nextSummary)}` : getFinalMessage(procedure)}
          </Text>
        </View>
      </View>
      {flowSummary && (
        <PillButton
          icon="route"
          fill="surface"
          label={
            flowSummary.title === procedure.title ? 'Back to the flow' : `${flowSummary.title} flow first`
          }
          onPress={() => continueWith(flowSummary.id)}
        />
      )}
    </View>
  );
}

export function CompletionPanel(): ReactElement | null {
  return useRunView((view) => view.status === 'complete') ? <CompletionCard /> : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    marginTop: SPACING.md,
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.successTint,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
}));
