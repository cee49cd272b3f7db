import type { ReactElement } from 'react';

import { Button } from '../../../ui/Button';
import { layout } from '../../../ui/layout';
import { ActionRow } from '../ActionRow';

/** Replaces `CheckButtons` once the card is answered. */
export function NextButton({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <ActionRow>
      <Button label="Next" onPress={onPress} style={layout.fill} />
    </ActionRow>
  );
}
