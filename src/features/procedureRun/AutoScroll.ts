import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';

import { useRun, useRunView } from './runContext';
import { EMPTY_PROGRESS } from '../../domain/checklist/run';
import type { ListScroller } from '../../ui/createListScroller';
import { useReducedMotion } from '../../ui/theme';

/** Not a valid step id, which is a slug. */
export const COMPLETION_ROW_ID = '#completion';

interface AutoScrollProps {
  scroller: ListScroller;
  initialStepId?: string;
}

/** Keeps the spoken or current row in view. A component of its own, so that the list does not re-render. */
export function AutoScroll({ scroller, initialStepId }: AutoScrollProps): null {
  const isAnimated = !useReducedMotion();
  const spokenRowId = useStore(useRun().readAloud.store, (state) => (state.isPlaying ? state.taskId : null));
  const currentRowId = useRunView((view) =>
    view.progress === EMPTY_PROGRESS ? null : (view.currentTask?.id ?? COMPLETION_ROW_ID),
  );
  const hasScrolled = useRef(false);

  useEffect(() => {
    if (hasScrolled.current) scroller.revealRow(currentRowId, isAnimated);
    else scroller.revealRow(initialStepId ?? currentRowId, false);
    hasScrolled.current = true;
  }, [scroller, currentRowId, initialStepId, isAnimated]);

  useEffect(() => {
    if (spokenRowId !== null) scroller.revealRow(spokenRowId, isAnimated);
  }, [scroller, spokenRowId, isAnimated]);

  return null;
}
