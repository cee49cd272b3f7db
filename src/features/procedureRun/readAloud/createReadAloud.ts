import { createStore, type StoreApi } from 'zustand/vanilla';

import { getQualifiedTitle } from '../../../domain/content/procedure';
import { getItemResponse } from '../../../domain/flightData/formatFlightData';
import type { AppContext } from '../../../state/createAppContext';
import type { RunController } from '../createRunController';
import { READ_ALOUD_SCRIPTS, type Playback } from './readAloudScripts';
import { speakText } from '../../../state/speakText';

export interface ReadAloudState {
  isPlaying: boolean;
  /** The task being spoken, or the one at which playback was paused. */
  taskId: string | null;
}

export interface ReadAloud {
  store: StoreApi<ReadAloudState>;
  play: () => void;
  /** Android's engine cannot pause, so this stops it, and `play` restarts from the same task. */
  pause: () => void;
  /** Pauses, and makes the next `play` start from the first open task. */
  rewind: () => void;
}

export function createReadAloud(
  { procedure, store: runStore }: RunController,
  context: AppContext,
): ReadAloud {
  const { services, userDataStore, noticeStore } = context;
  const store = createStore((): ReadAloudState => ({ isPlaying: false, taskId: null }));
  let cancelWait: (() => void) | undefined;
  /** Identifies the utterance in progress, so that the late result of an earlier one is ignored. */
  let activeUtterance: symbol | undefined;

  function stopUtterance(): void {
    if (activeUtterance) services.speech.stop();
    activeUtterance = undefined;
  }

  function pause(): void {
    if (!store.getState().isPlaying) return;
    stopUtterance();
    cancelWait?.();
    store.setState({ isPlaying: false });
  }

  const speak: Playback['speak'] = (text, task) =>
    new Promise((resolve) => {
      if (!store.getState().isPlaying) return;
      stopUtterance();
      const utterance = Symbol(text);
      activeUtterance = utterance;
      store.setState({ taskId: task?.id ?? null });

      void speakText(context, text)
        .catch(() => 'failed' as const)
        .then((result) => {
          if (utterance !== activeUtterance) return;
          activeUtterance = undefined;
          if (result === 'failed') noticeStore.getState().setNotice('speechFailed');
          if (result === 'finished') resolve();
          else pause();
        });
    });

  const waitUntil: Playback['waitUntil'] = (predicate) =>
    new Promise((resolve) => {
      function evaluate(): void {
        if (!predicate(runStore.getState())) return;
        cancelWait?.();
        resolve();
      }
      cancelWait = runStore.subscribe(evaluate);
      evaluate();
    });

  async function play(): Promise<void> {
    const { isPlaying, taskId } = store.getState();
    if (isPlaying) return;
    store.setState({ isPlaying: true });
    await READ_ALOUD_SCRIPTS[userDataStore.getState().settings.readAloudMode]({
      title: getQualifiedTitle(procedure),
      pausedTaskId: taskId,
      getRunState: runStore.getState,
      getResponse(item) {
        const { flightData, settings } = userDataStore.getState();
        return getItemResponse(item, flightData, settings.weightUnit);
      },
      speak,
      waitUntil,
    });
    rewind();
  }

  function rewind(): void {
    pause();
    store.setState({ taskId: null });
  }

  return { store, play: () => void play(), pause, rewind };
}
