import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRun } from './runContext';
import { SeverityChip } from '../../components/SeverityChip';
import { findPhaseIndex } from '../../domain/content/manifest';
import { flattenSteps, type AbnormalProcedure, type NormalProcedure } from '../../domain/content/procedure';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext } from '../../state/hooks';
import { Card } from '../../ui/Card';
import { Chip } from '../../ui/Chip';
import { layout } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

function NormalIntro({ procedure }: { procedure: NormalProcedure }): ReactElement {
  const { phases } = useAppContext().content;
  const navigation = useAppNavigation();
  const phase = phases[findPhaseIndex(phases, procedure.id)];
  return (
    <View style={styles.intro}>
      {phase && (
        <SegmentedControl
          label="Part of the phase"
          options={[
            { value: phase.flowId, label: 'Flow' },
            { value: phase.checklistId, label: 'Checklist' },
          ]}
          value={procedure.id}
          onChange={(procedureId) =>
            navigation.setParams({ procedureId, itemId: undefined, isContinuation: false })
          }
        />
      )}
      <Text variant="caption" color="textSecondary">
        {procedure.summary}
      </Text>
      {procedure.isAppOriginal && (
        <View style={layout.row}>
          <Chip icon="info" label="Written for this app, not by Airbus" />
        </View>
      )}
    </View>
  );
}

function IntroSection({ title, text }: { title: string; text: string }): ReactElement {
  return (
    <View accessible style={styles.section}>
      <Text variant="label" color="textSecondary">
        {title}
      </Text>
      <Text>{text}</Text>
    </View>
  );
}

function AbnormalIntro({ procedure }: { procedure: AbnormalProcedure }): ReactElement {
  const { isShort } = useTheme();
  const { tag, ecamTitle, condition, objective, steps } = procedure;
  const hasMemoryItems = flattenSteps(steps).some((step) => step.type === 'item' && step.isMemoryItem);
  return (
    <Card style={styles.intro}>
      {ecamTitle && (
        <Readout
          text={ecamTitle}
          color={tag === 'WARNING' ? 'warning' : 'caution'}
          aria-label={`ECAM alert: ${ecamTitle}`}
        />
      )}
      <IntroSection title="CONDITION" text={condition} />
      <IntroSection title="OBJECTIVE" text={objective} />
      {(isShort || hasMemoryItems) && (
        <View style={layout.wrappingRow}>
          {isShort && <SeverityChip tag={tag} />}
          {hasMemoryItems && <Chip icon="brain" label="Marks a memory item" color="text" />}
        </View>
      )}
    </Card>
  );
}

export function RunIntro(): ReactElement {
  const { procedure } = useRun();
  return procedure.type === 'abnormal' ? (
    <AbnormalIntro procedure={procedure} />
  ) : (
    <NormalIntro procedure={procedure} />
  );
}

const styles = StyleSheet.create({
  intro: { gap: SPACING.md, marginBottom: SPACING.sm },
  section: { gap: SPACING.xs },
});
