import type { ReactElement } from 'react';

import { TermDefinition } from './TermDefinition';
import type { ContentRef } from '../../domain/content/contentRef';
import { useAppContext } from '../../state/hooks';
import { Sheet } from '../../ui/Sheet';

interface GlossarySheetProps {
  termId: string;
  onLinkPress: (contentRef: ContentRef) => void;
  onClose: () => void;
}

export function GlossarySheet({ termId, onLinkPress, onClose }: GlossarySheetProps): ReactElement {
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
          onLinkPress(contentRef);
        }}
      />
    </Sheet>
  );
}
