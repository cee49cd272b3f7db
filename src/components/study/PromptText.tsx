import type { ReactElement } from 'react';

import { ScreenReaderFocus } from './ScreenReaderFocus';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

/** A longer prompt, or one under a picture, takes a smaller size, which leaves room for the options. */
const MAX_LARGE_PROMPT_LENGTH = 70;

interface PromptTextProps {
  eyebrow?: string;
  text: string;
  hasPicture?: boolean;
}

export function PromptText({ eyebrow, text, hasPicture }: PromptTextProps): ReactElement {
  return (
    <ScreenReaderFocus label={eyebrow ? `${eyebrow}: ${text}` : text} style={{ gap: SPACING.xs }}>
      {eyebrow && (
        <Text variant="label" color="accent">
          {eyebrow.toUpperCase()}
        </Text>
      )}
      <Text variant={hasPicture || text.length > MAX_LARGE_PROMPT_LENGTH ? 'heading' : 'title'}>{text}</Text>
    </ScreenReaderFocus>
  );
}
