import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '../../components/study/categoryIcons';
import { QUIZ_CATEGORIES } from '../../domain/content/question';
import { CATEGORY_TITLES, type QuizScope } from '../../domain/quiz/quiz';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const CATEGORY_OPTIONS = [
  { category: 'all', title: 'All categories', icon: 'layout-grid' } as const,
  ...QUIZ_CATEGORIES.map((category) => ({
    category,
    title: CATEGORY_TITLES[category],
    icon: CATEGORY_ICONS[category],
  })),
];

interface CategoryPickerProps {
  value: QuizScope['category'];
  onChange: (category: QuizScope['category']) => void;
}

export function CategoryPicker({ value, onChange }: CategoryPickerProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Category" style={styles.grid}>
      {CATEGORY_OPTIONS.map(({ category, title, icon }) => {
        const isSelected = category === value;
        return (
          <Touchable
            key={category}
            role="radio"
            aria-label={title}
            aria-checked={isSelected}
            onPress={() => onChange(category)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <Icon
              name={isSelected ? 'circle-check' : icon}
              size={20}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <Text variant="control" style={layout.fill}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: {
    flexGrow: 1,
    flexBasis: isNarrow ? '100%' : '40%',
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
