import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { GlossaryTerm } from '../../domain/content/glossaryTerm';
import { useResolvedContent } from '../../state/hooks';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook, type Theme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface TermRowProps {
  term: GlossaryTerm;
  /** Shown in the margin of the first row of each letter. Undefined removes the margin. */
  initial: string | undefined;
  isSelected: boolean;
  onPress: (term: GlossaryTerm) => void;
}

/** All rows have one height, so the list can open at any term without measuring those before it. */
export function getTermRowHeight({ typography }: Theme): number {
  return typography.bodyStrong.lineHeight + typography.caption.lineHeight + 2 * SPACING.md;
}

export const TermRow = memo(function TermRow({
  term,
  initial,
  isSelected,
  onPress,
}: TermRowProps): ReactElement {
  const styles = useStyles();
  const description = useResolvedContent(term.expansion ?? term.definition);
  return (
    <Touchable
      aria-label={`${term.term}, ${description}`}
      aria-expanded={isSelected}
      onPress={() => onPress(term)}
      style={styles.row}
    >
      {initial !== undefined && (
        <Text variant="title" color="accent" style={styles.initial}>
          {initial}
        </Text>
      )}
      <View style={[layout.fill, styles.texts, isSelected && styles.selectedTexts]}>
        <Text variant="bodyStrong" color={isSelected ? 'accent' : 'text'} numberOfLines={1}>
          {term.term}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {description}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook((theme) => ({
  row: { height: getTermRowHeight(theme), flexDirection: 'row', alignItems: 'center', paddingVertical: 2 },
  initial: { width: theme.typography.title.fontSize + SPACING.md },
  texts: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
    backgroundColor: theme.colors.surface,
  },
  selectedTexts: { backgroundColor: theme.colors.accentTint },
}));
