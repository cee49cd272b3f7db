import { useRef, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ActionRow } from '../ActionRow';
import type { CardProps } from './cardProps';
import { GradeButtons } from './GradeButtons';
import { MemoryLineList } from './MemoryLineList';
import { Feedback } from '../../../components/study/Feedback';
import { PromptLayout, type PromptLayoutHandle } from '../../../components/study/PromptLayout';
import { PromptText } from '../../../components/study/PromptText';
import { TimerChip } from '../../../components/study/TimerChip';
import { useSecondsInterval } from '../../../components/study/useSecondsInterval';
import { getMemoryLines, type MemoryLine } from '../../../domain/review/memoryDrill';
import { formatDuration } from '../../../domain/units/formatNumber';
import { useAppContext, useResolvedContent } from '../../../state/hooks';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { Text } from '../../../ui/Text';

function getCue(lines: MemoryLine[], revealedCount: number): string {
  const nextLine = lines[revealedCount];
  if (!nextLine) return 'That was the last item.';
  const task = `item ${revealedCount + 1} of ${lines.length}, then reveal it.`;
  const { branchLabel } = nextLine;
  const isNewBranch = branchLabel !== undefined && branchLabel !== lines[revealedCount - 1]?.branchLabel;
  return isNewBranch ? `${branchLabel}: say ${task}` : `Say ${task}`;
}

export function MemoryCard({
  item: { procedureId, link },
  renderHeader,
  onGrade,
  onNext,
}: CardProps<'memory'>): ReactElement {
  const { title, steps } = useResolvedContent(useAppContext().content.getProcedure(procedureId));
  const lines = getMemoryLines(steps);
  const layoutRef = useRef<PromptLayoutHandle>(null);
  const [revealedCount, setRevealedCount] = useState(0);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isComplete = revealedCount === lines.length;
  useSecondsInterval(!isComplete, () => setElapsedSeconds((seconds) => seconds + 1));

  function revealLine(): void {
    const item = lines[revealedCount]?.item;
    if (!item) return;
    setRevealedCount(revealedCount + 1);
    const cue = getCue(lines, revealedCount + 1);
    AccessibilityInfo.announceForAccessibility(`${item.challenge}, ${item.response}. ${cue}`);
  }

  const actions = isComplete ? (
    <GradeButtons onGrade={onGrade} onNext={onNext} />
  ) : (
    <>
      <Text variant="control" color="textSecondary" style={layout.centeredText}>
        {getCue(lines, revealedCount)}
      </Text>
      <ActionRow>
        <Button
          label="Show all"
          variant="secondary"
          onPress={() => setRevealedCount(lines.length)}
          style={layout.fill}
        />
        <Button label="Reveal" icon="eye" onPress={revealLine} style={layout.fill} />
      </ActionRow>
    </>
  );

  return (
    <PromptLayout
      header={renderHeader(<TimerChip label="Time" seconds={elapsedSeconds} />)}
      ref={layoutRef}
      actions={actions}
    >
      <PromptText eyebrow="Recite the memory items" text={title} />
      <MemoryLineList
        lines={lines.slice(0, revealedCount)}
        hiddenCount={lines.length - revealedCount}
        onLastLineLayout={(frame) => layoutRef.current?.scrollIntoView(frame)}
      />
      {/* As the `feedback` prop it would scroll the last item out of a short window. */}
      {isComplete && (
        <Feedback
          explanation={`That took ${formatDuration(elapsedSeconds)}. Count it as known only if every item came in order.`}
          link={link}
        />
      )}
    </PromptLayout>
  );
}
