import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookmarkButton } from '../../components/BookmarkButton';
import { TermDefinition } from '../../components/glossary/TermDefinition';
import { useOpenContent } from '../../components/useOpenContent';
import type { GlossaryTerm } from '../../domain/content/glossaryTerm';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface TermPanelProps {
  term: GlossaryTerm;
  onClose: () => void;
}

/** The definition under the list, or beside it in landscape. It is not modal, so the list stays usable. */
export function TermPanel({ term, onClose }: TermPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const openContent = useOpenContent();
  return (
    <View style={styles.panel}>
      <View style={[layout.column, styles.header]}>
        <Text variant="title" role="heading" style={layout.fill}>
          {term.term}
        </Text>
        <BookmarkButton
          contentRef={{ kind: 'glossary', id: term.id, itemId: null }}
          contentTitle={term.term}
        />
        <IconButton icon="x" label="Close" onPress={onClose} />
      </View>
      <ScrollView
        key={term.id}
        contentContainerStyle={[
          layout.column,
          { gap: SPACING.md, paddingBottom: insets.bottom + SPACING.lg },
        ]}
      >
        <TermDefinition term={term} onLinkPress={openContent} />
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  panel: isLandscape
    ? { flex: 1, borderLeftWidth: 1, borderColor: colors.border }
    : { maxHeight: '62%', borderTopWidth: 1, borderColor: colors.outline },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.xs, paddingRight: SPACING.xs },
}));
