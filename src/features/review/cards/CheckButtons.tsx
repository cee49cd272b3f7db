import type { ReactElement } from 'react';

import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { ActionRow } from '../ActionRow';

interface CheckButtonsProps {
  onGiveUp: () => void;
  /** Undefined disables the button. */
  onCheck: (() => void) | undefined;
}

export function CheckButtons({ onGiveUp, onCheck }: CheckButtonsProps): ReactElement {
  return (
    <ActionRow>
      <Button label="Show me" variant="secondary" onPress={onGiveUp} style={layout.fill} />
      <Button
        label="Check"
        icon="check"
        disabled={!onCheck}
        onPress={() => onCheck?.()}
        style={layout.fill}
      />
    </ActionRow>
  );
}
