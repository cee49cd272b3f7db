import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DebriefButtons } from '../../components/DebriefButtons';
import { PracticeStats } from '../../components/PracticeStats';
import { useOpenContent } from '../../components/useOpenContent';
import type { Walkthrough } from '../../domain/content/walkthrough';
import { ListCard } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

interface TryItResultProps {
  walkthrough: Walkthrough;
  errorStepIndexes: number[];
  durationMs: number;
  onRestart: () => void;
}

export function TryItResult({
  walkthrough: { id, steps },
  errorStepIndexes,
  durationMs,
  onRestart,
}: TryItResultProps): ReactElement {
  const openContent = useOpenContent();
  const missedSteps = steps.filter((_, index) => errorStepIndexes.includes(index));
  useAnnouncement(`Complete. Errors: ${errorStepIndexes.length}`);
  return (
    <View style={styles.result}>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="title" color="success" role="heading">
          Complete
        </Text>
        <PracticeStats
          durationMs={durationMs}
          stepCount={steps.length}
          errorCount={errorStepIndexes.length}
        />
        {missedSteps.length > 0 && (
          <>
            <SectionTitle title="To review" />
            <ListCard>
              {missedSteps.map((step) => (
                <ListRow
                  key={step.id}
                  title={step.title}
                  description={step.task}
                  onPress={() => openContent({ kind: 'walkthrough', id, itemId: step.id })}
                />
              ))}
            </ListCard>
          </>
        )}
      </ScrollView>
      <DebriefButtons onRestart={onRestart} />
    </View>
  );
}

const styles = StyleSheet.create({
  result: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.sm },
  content: { gap: SPACING.sm, paddingTop: SPACING.xs },
});
