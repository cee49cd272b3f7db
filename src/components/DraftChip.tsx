import type { ReactElement } from 'react';

import { Chip } from '../ui/Chip';

export function DraftChip(): ReactElement {
  return <Chip icon="pencil-line" label="Draft" color="accent" fill="accentTint" />;
}
