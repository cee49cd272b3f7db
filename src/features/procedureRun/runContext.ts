import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { RunController, RunView } from './createRunController';
import type { ReadAloud } from './readAloud/createReadAloud';
import type { ItemStep, TaskStep } from '../../domain/content/procedure';
import { getItemResponse } from '../../domain/flightData/formatFlightData';
import { useUserData } from '../../state/hooks';

export interface RunSession extends RunController {
  readAloud: ReadAloud;
  /** Clears the stored run and rewinds read-aloud. */
  resetRun: () => void;
}

export const RunContext = createContext<RunSession | null>(null);

export function useRun(): RunSession {
  const session = useContext(RunContext);
  if (!session) throw new Error('useRun was called outside RunContext');
  return session;
}

/** Each row selects its own state, so a tick re-renders only the rows whose selection changed. */
export function useRunView<Selection>(select: (view: RunView) => Selection): Selection {
  return useStore(useRun().store, select);
}

export type TaskStatus = 'open' | 'current' | 'skipped' | 'done';

export function useTaskStatus(task: TaskStep): TaskStatus {
  return useRunView((view) => {
    if (view.doneTaskIds.has(task.id)) return 'done';
    if (view.currentTask === task) return 'current';
    return view.skippedTasks.includes(task) ? 'skipped' : 'open';
  });
}

export function useIsSpoken(task: TaskStep): boolean {
  return useStore(useRun().readAloud.store, (state) => state.isPlaying && state.taskId === task.id);
}

export function useItemResponse(item: ItemStep): string {
  return useUserData((data) => getItemResponse(item, data.flightData, data.settings.weightUnit));
}
