import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { CardProps } from './cardProps';
import { GradeButtons } from './GradeButtons';
import { MemoryLineList } from './MemoryLineList';
import { Feedback } from '../../../components/study/Feedback';
import { PromptLayout } from '../../../components/study/PromptLayout';
import { PromptText } from '../../../components/study/PromptText';
import { TimerChip } from '../../../components/study/TimerChip';
import { useSecondsInterval } from '../../../components/study/useSecondsInterval';
import { getMemoryLines } from '../../../domain/review/memoryDrill';
import { formatDuration } from '../../../domain/units/formatNumber';
import { useAppContext, useResolvedContent } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

export function MemoryCard({
  item: { procedureId, link },
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'memory'>): ReactElement {
  const { title, steps } = useResolvedContent(useAppContext().content.getProcedure(procedureId));
  const lines = getMemoryLines(steps);
  const [revealedCount, setRevealedCount] = useState(0);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isComplete = revealedCount === lines.length;
  useSecondsInterval(!isComplete, () => setElapsedSeconds((seconds) => seconds + 1));

  const nextLine = lines[revealedCount];
  const isNewBranch =
    nextLine?.branchLabel !== undefined && nextLine.branchLabel !== lines[revealedCount - 1]?.branchLabel;
  const cue = `${isNewBranch ? `${nextLine.branchLabel}: s` : 'S'}ay item ${revealedCount + 1} of ${lines.length}, then reveal it.`;
  const lastItem = lines[revealedCount - 1]?.item;

  const actions = isComplete ? (
    <GradeButtons onGrade={onGrade} onNext={onNext} />
  ) : (
    <>
      <Text
        variant="control"
        color="textSecondary"
        aria-live="polite"
        aria-label={lastItem && `${lastItem.challenge}, ${lastItem.response}. ${cue}`}
        style={layout.centeredText}
      >
        {cue}
      </Text>
      <View style={layout.row}>
        <Button
          label="Show all"
          variant="secondary"
          onPress={() => setRevealedCount(lines.length)}
          style={layout.fill}
        />
        <Button
          label="Reveal"
          icon="eye"
          onPress={() => setRevealedCount(revealedCount + 1)}
          style={layout.fill}
        />
      </View>
    </>
  );

  return (
    <PromptLayout
      header={renderHeader(<TimerChip label="Time" seconds={elapsedSeconds} />)}
      feedback={
        isComplete && (
          <Feedback
            explanation={`That took ${formatDuration(elapsedSeconds)}. Count it as known only if every item came in order.`}
            link={link}
          />
        )
      }
      actions={actions}
    >
      <PromptText eyebrow="Recite the memory items" text={title} />
      <Card>
        <MemoryLineList lines={lines.slice(0, revealedCount)} hiddenCount={lines.length - revealedCount} />
      </Card>
    </PromptLayout>
  );
}
