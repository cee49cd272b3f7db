import { useState, type ReactElement } from 'react';

import type { CardProps } from './cardProps';
import { RecallView } from './RecallView';
import { Text } from '../../../ui/Text';

/** A step that the user got wrong in flow practice or on the MCDU. */
export function StepCard(props: CardProps<'procedureStep' | 'mcduStep'>): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <RecallView {...props} isRevealed={isRevealed} onReveal={() => setIsRevealed(true)}>
      <Text color="textSecondary">You missed this one in practice. Think of the answer, then check it.</Text>
    </RecallView>
  );
}
