import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from './Text';
import { FONTS } from './tokens';

const PUNCTUATION_PATTERN = /([.,:()])/;
const PUNCTUATION_STYLE = { fontFamily: FONTS.regular };

/** Monospaced text. Its punctuation is proportional, because B612 Mono draws "6,200" as "6, 200". */
export function Readout({ text, variant = 'readout', ...props }: TextProps & { text: string }): ReactElement {
  const parts = text.split(PUNCTUATION_PATTERN);
  return (
    <Text variant={variant} {...props}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <NativeText key={index} style={PUNCTUATION_STYLE}>
            {part}
          </NativeText>
        ),
      )}
    </Text>
  );
}
