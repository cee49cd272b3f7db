import type { ReactElement } from 'react';

import { Text } from './Text';
import { SPACING } from './tokens';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text variant="label" color="textSecondary" role="heading" style={{ marginTop: SPACING.md }}>
      {title.toUpperCase()}
    </Text>
  );
}
