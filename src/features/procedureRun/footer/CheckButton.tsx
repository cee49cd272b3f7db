import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { getTaskLabel } from '../../../domain/content/procedure';
import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { isResponseHidden, type RunView } from '../createRunController';
import { useRun, useRunView } from '../runContext';

const APPEARANCES = {
  check: { label: 'Check', icon: 'check' },
  reveal: { label: 'Reveal', icon: 'eye' },
  // A condition is answered on its own card.
  decide: { label: 'Decide', icon: 'split', disabled: true },
} as const;

function selectAction(view: RunView): keyof typeof APPEARANCES {
  if (view.currentTask?.type !== 'item') return 'decide';
  return isResponseHidden(view, view.currentTask.id) ? 'reveal' : 'check';
}

export function CheckButton(): ReactElement {
  const { store, pressItem } = useRun();

  // Reads the store at the time of the press, so taps that arrive before the next render each tick one item.
  function pressCurrentItem(): void {
    const task = store.getState().currentTask;
    if (task?.type !== 'item') return;
    pressItem(task);
    const nextTask = store.getState().currentTask;
    if (nextTask !== task)
      AccessibilityInfo.announceForAccessibility(nextTask ? getTaskLabel(nextTask) : 'Complete');
  }

  return <Button {...APPEARANCES[useRunView(selectAction)]} onPress={pressCurrentItem} style={layout.fill} />;
}
