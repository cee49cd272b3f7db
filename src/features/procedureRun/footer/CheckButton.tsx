import type { ReactElement } from 'react';

import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { checkCurrentItem } from '../checkCurrentItem';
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

export function CheckButton({ disabled }: { disabled: boolean }): ReactElement {
  const run = useRun();
  return (
    <Button
      disabled={disabled}
      {...APPEARANCES[useRunView(selectAction)]}
      onPress={() => checkCurrentItem(run)}
      style={layout.fill}
    />
  );
}
