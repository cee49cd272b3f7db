import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

/** Longer prompts take a smaller size, which leaves room for the options. */
const MAX_LARGE_PROMPT_LENGTH = 70;

export function PromptText({ eyebrow, text }: { eyebrow?: string; text: string }): ReactElement {
  return (
    <View style={{ gap: SPACING.xs }}>
      {eyebrow && (
        <Text variant="label" color="accent">
          {eyebrow.toUpperCase()}
        </Text>
      )}
      <Text variant={text.length > MAX_LARGE_PROMPT_LENGTH ? 'heading' : 'title'} role="heading">
        {text}
      </Text>
    </View>
  );
}
