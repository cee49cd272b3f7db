import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { TaskStep } from '../../../domain/content/procedure';
import { formatDuration } from '../../../domain/units/formatNumber';
import { useAppContext } from '../../../state/hooks';
import { Icon } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { Text } from '../../../ui/Text';
import { createStylesHook } from '../../../ui/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { useRun, useRunView } from '../runContext';

const POLL_INTERVAL_MS = 200;

/** Reads the clock at each poll, so time that passes while the app is suspended counts. */
function useRemainingSeconds(endTimeMs: number): number {
  const {
    services: { getTimeMs },
    playHaptic,
  } = useAppContext();
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    Math.max(0, Math.ceil((endTimeMs - getTimeMs()) / 1000)),
  );
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const intervalId = setInterval(() => {
      const seconds = Math.max(0, Math.ceil((endTimeMs - getTimeMs()) / 1000));
      setRemainingSeconds(seconds);
      if (seconds > 0) return;
      clearInterval(intervalId);
      playHaptic('alert');
      AccessibilityInfo.announceForAccessibility('Time is up');
    }, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isRunning, endTimeMs, getTimeMs, playHaptic]);

  return remainingSeconds;
}

interface CountdownButtonProps {
  task: TaskStep;
  /** Undefined until the countdown is started. */
  remainingSeconds?: number;
}

function CountdownButton({ task, remainingSeconds }: CountdownButtonProps): ReactElement {
  const styles = useStyles();
  const { startTimer } = useRun();
  const totalSeconds = task.timerSeconds ?? 0;
  const seconds = remainingSeconds ?? totalSeconds;
  const isElapsed = seconds === 0;
  const color = isElapsed ? 'success' : 'text';
  const timeText = isElapsed ? 'NOW' : formatDuration(seconds);
  const actionLabel = remainingSeconds === undefined ? 'Start' : 'Restart';

  return (
    <Touchable
      aria-label={`${actionLabel} timer, ${timeText}`}
      onPress={() => startTimer(task)}
      style={styles.button}
    >
      <View
        style={[
          styles.elapsed,
          isElapsed && styles.fullyElapsed,
          { width: `${100 * (1 - seconds / totalSeconds)}%` },
        ]}
      />
      <View style={styles.content}>
        <Icon name={isElapsed ? 'circle-check' : 'timer'} size={20} color={color} />
        <Readout text={timeText} variant="readoutLarge" color={color} style={layout.fill} />
        <Text variant="control" color="accent">
          {actionLabel}
        </Text>
      </View>
    </Touchable>
  );
}

function RunningCountdown({ task, endTimeMs }: { task: TaskStep; endTimeMs: number }): ReactElement {
  return <CountdownButton task={task} remainingSeconds={useRemainingSeconds(endTimeMs)} />;
}

/** The wait before `task`. It is advisory: the task can be completed at any time. */
export function Countdown({ task }: { task: TaskStep }): ReactElement {
  const endTimeMs = useRunView((view) => view.timerEndTimesMs[task.id]);
  return endTimeMs === undefined ? (
    <CountdownButton task={task} />
  ) : (
    <RunningCountdown key={endTimeMs} task={task} endTimeMs={endTimeMs} />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: { overflow: 'hidden', borderRadius: RADIUS.md, backgroundColor: colors.surfaceRaised },
  elapsed: { position: 'absolute', bottom: 0, left: 0, height: 4, backgroundColor: colors.accent },
  fullyElapsed: { backgroundColor: colors.success },
  content: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
}));
