import { useMemo, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { McduLayout } from './McduLayout';
import { TaskPrompt } from './TaskPrompt';
import { TryItResult } from './TryItResult';
import { useCompanion } from './useCompanion';
import { useWalkthrough } from './useWalkthrough';
import { McduPanel } from '../../components/mcdu/McduPanel';
import type { Walkthrough } from '../../domain/content/walkthrough';
import { addCorrection, pressPracticeKey, startMcduPractice } from '../../domain/practice/mcduPractice';
import type { KeyHandlers } from '../../instruments/mcdu/Key';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';

function Attempt({
  walkthrough,
  onRestart,
}: {
  walkthrough: Walkthrough;
  onRestart: () => void;
}): ReactElement {
  const { content, actions, services, playHaptic } = useAppContext();
  const [store] = useState(() => createStore(() => startMcduPractice(content.getMcdu(), walkthrough)));
  const [startTimeMs] = useState(services.getTimeMs);
  const [durationMs, setDurationMs] = useState<number>();
  const practice = useStore(store);
  const { companion, companionButtons } = useCompanion(true);
  const hintedKey = practice.correction && practice.pendingKeys[0]?.key;
  const highlightedKeys = useMemo(() => (hintedKey ? [hintedKey] : []), [hintedKey]);

  const handlers = useMemo((): KeyHandlers => {
    function finish(errorStepIndexes: number[]): void {
      const { id, steps } = walkthrough;
      // A clock that was set back must not give a negative duration.
      const elapsedMs = Math.max(0, Math.round(services.getTimeMs() - startTimeMs));
      setDurationMs(elapsedMs);
      void actions.addPracticeResult({
        contentRef: { kind: 'walkthrough', id, itemId: null },
        isGuided: false,
        durationMs: elapsedMs,
        stepCount: steps.length,
        errorRefs: errorStepIndexes.map((index) => ({
          kind: 'walkthrough',
          id,
          itemId: steps[index]?.id ?? null,
        })),
      });
    }

    const onPress: KeyHandlers['onPress'] = (key) => {
      if (store.getState().pendingKeys.length === 0) return;
      store.setState((state) => pressPracticeKey(content.getMcdu(), state, key));
      const { pendingKeys, correction, errorStepIndexes } = store.getState();
      if (pendingKeys.length > 0) return playHaptic(correction ? 'alert' : 'tick');
      playHaptic('complete');
      finish(errorStepIndexes);
    };
    return { onPress, onClear: () => onPress('CLR') };
  }, [actions, content, playHaptic, services, startTimeMs, store, walkthrough]);

  const headerActions = durationMs === undefined && (
    <>
      <IconButton
        icon="lightbulb"
        label="Hint, counts as an error"
        disabled={hintedKey !== undefined}
        onPress={() => store.setState((state) => addCorrection(state))}
      />
      {companionButtons}
    </>
  );

  return (
    <McduLayout title={walkthrough.title} actions={headerActions}>
      {durationMs === undefined && <TaskPrompt walkthrough={walkthrough} practice={practice} />}
      <McduPanel
        state={practice.mcduState}
        companion={companion}
        highlightedKeys={highlightedKeys}
        handlers={handlers}
      >
        {durationMs !== undefined && (
          <TryItResult
            walkthrough={walkthrough}
            errorStepIndexes={practice.errorStepIndexes}
            durationMs={durationMs}
            onRestart={onRestart}
          />
        )}
      </McduPanel>
    </McduLayout>
  );
}

export function TryItScreen({ route: { params } }: ScreenProps<'McduTryIt'>): ReactElement {
  const walkthrough = useWalkthrough(params.walkthroughId);
  const [attemptIndex, setAttemptIndex] = useState(0);
  return (
    <Attempt
      key={attemptIndex}
      walkthrough={walkthrough}
      onRestart={() => setAttemptIndex(attemptIndex + 1)}
    />
  );
}
