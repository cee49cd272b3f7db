import type { ReactElement } from 'react';

import { TermDefinition } from './TermDefinition';
import { useAppContext } from '../../state/hooks';
import { Sheet } from '../../ui/Sheet';
import { useOpenContent } from '../useOpenContent';

interface GlossarySheetProps {
  termId: string;
  onClose: () => void;
}

export function GlossarySheet({ termId, onClose }: GlossarySheetProps): ReactElement {
  const openContent = useOpenContent();
  const term = useAppContext()
    .content.getGlossary()
    .find(({ id }) => id === termId);
  if (!term) throw new Error(`Unknown termId "${termId}"`);
  return (
    <Sheet title={term.term} onClose={onClose}>
      <TermDefinition
        term={term}
        onLinkPress={(contentRef) => {
          onClose();
          openContent(contentRef);
        }}
      />
    </Sheet>
  );
}
