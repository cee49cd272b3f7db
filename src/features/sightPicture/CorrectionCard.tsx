import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { VARIANT_APPEARANCES } from './variantAppearance';
import type { SightFrame } from '../../domain/content/sightPosition';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

interface CorrectionCardProps {
  frame: SightFrame;
  /** Shown between the title and the text. */
  children?: ReactNode;
}

export function CorrectionCard({ frame, children }: CorrectionCardProps): ReactElement {
  const { icon, color } = VARIANT_APPEARANCES[frame.id];
  return (
    <Card style={{ gap: SPACING.sm }}>
      <View style={layout.row}>
        <Icon name={icon} color={color} />
        <Text variant="heading" role="heading" style={layout.shrink}>
          {frame.title}
        </Text>
      </View>
      {children}
      <Text>{frame.correctionText}</Text>
      <Text color="textSecondary">{frame.cueText}</Text>
    </Card>
  );
}
