import { useState, type ReactElement } from 'react';

import { PanelSheet } from './PanelSheet';
import type { ItemStep } from '../../../domain/content/procedure';
import { PillButton } from '../../../ui/PillButton';

export function ShowOnPanelButton({ item }: { item: ItemStep }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PillButton icon="locate-fixed" label="Show on panel" onPress={() => setIsOpen(true)} />
      {isOpen && <PanelSheet item={item} onClose={() => setIsOpen(false)} />}
    </>
  );
}
