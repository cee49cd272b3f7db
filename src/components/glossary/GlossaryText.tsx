import { useState, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { GlossarySheet } from './GlossarySheet';
import { useAppContext } from '../../state/hooks';
import { Text, type TextProps } from '../../ui/Text';
import { useOpenContent } from '../useOpenContent';

interface GlossaryTextProps extends TextProps {
  children: string;
}

/**
 * A text in which the first use of each abbreviation opens its definition. Keep it out of a `Touchable`
 * or an `accessible` view, which would hide the links from a screen reader.
 */
export function GlossaryText({ children, ...props }: GlossaryTextProps): ReactElement {
  const { content } = useAppContext();
  const openContent = useOpenContent();
  const [openTermId, setOpenTermId] = useState<string>();
  const segments = content.splitAbbreviations(children, new Set());
  if (segments.every(({ termId }) => termId === undefined)) return <Text {...props}>{children}</Text>;

  return (
    <>
      <Text {...props}>
        {segments.map(({ text, termId }) =>
          termId === undefined ? (
            text
          ) : (
            <NativeText key={termId} role="link" onPress={() => setOpenTermId(termId)} style={styles.term}>
              {text}
            </NativeText>
          ),
        )}
      </Text>
      {openTermId && (
        <GlossarySheet
          termId={openTermId}
          onLinkPress={openContent}
          onClose={() => setOpenTermId(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
