import { useEffect, useMemo, useState } from 'react';

import type { Walkthrough } from '../../domain/content/walkthrough';
import type { McduKey } from '../../domain/mcdu/keys';
import { parseKeySequence } from '../../domain/mcdu/keySequence';
import { replaySteps } from '../../domain/mcdu/replay';
import type { McduState } from '../../domain/mcdu/state';
import { useAppContext } from '../../state/hooks';

const KEY_INTERVAL_MS = 600;

interface StepReplay {
  state: McduState;
  highlightedKeys: McduKey[];
  /** Returns to the page before the step and presses its keys one at a time. */
  startReplay: () => void;
}

/** Outside a replay, the state is the step's result and all of its keys are highlighted. */
export function useStepReplay(walkthrough: Walkthrough, stepIndex: number): StepReplay {
  const mcdu = useAppContext().content.getMcdu();
  const [replay, setReplay] = useState<{ stepIndex: number; keyIndex: number }>();
  const initialState = useMemo(
    () => replaySteps(mcdu, walkthrough, stepIndex),
    [mcdu, walkthrough, stepIndex],
  );
  const keys = useMemo(
    () => parseKeySequence(walkthrough.steps[stepIndex]?.keys ?? []),
    [walkthrough, stepIndex],
  );
  const pressedCount = replay?.stepIndex === stepIndex ? replay.keyIndex : keys.length;
  const isReplaying = pressedCount < keys.length;

  useEffect(() => {
    if (!isReplaying) return undefined;
    const timeoutId = setTimeout(() => setReplay({ stepIndex, keyIndex: pressedCount + 1 }), KEY_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [isReplaying, stepIndex, pressedCount]);

  return {
    state: useMemo(
      () => keys.slice(0, pressedCount).reduce(mcdu.reduceMcdu, initialState),
      [mcdu, initialState, keys, pressedCount],
    ),
    highlightedKeys: isReplaying ? keys.slice(pressedCount, pressedCount + 1) : keys,
    startReplay: () => setReplay({ stepIndex, keyIndex: 0 }),
  };
}
