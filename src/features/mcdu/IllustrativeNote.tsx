import type { ReactElement } from 'react';

import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';

export function IllustrativeNote(): ReactElement {
  return (
    <Text variant="footnote" color="textSecondary" style={layout.centeredText}>
      Fictional airports. Illustrative performance.
    </Text>
  );
}
