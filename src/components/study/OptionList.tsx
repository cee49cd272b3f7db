import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useResolvedContent } from '../../state/hooks';
import { Icon } from '../../ui/Icon';
import { layout } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { RADIUS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const OPTION_STATES = {
  open: { fill: 'surface', border: 'surface', text: 'text', icon: undefined, suffix: '' },
  selected: { fill: 'accentTint', border: 'accent', text: 'text', icon: 'circle-dot', suffix: '' },
  correct: {
    fill: 'successTint',
    border: 'success',
    text: 'text',
    icon: 'circle-check',
    suffix: ', correct answer',
  },
  wrong: { fill: 'warningTint', border: 'warning', text: 'text', icon: 'circle-x', suffix: ', wrong answer' },
  dismissed: { fill: 'surface', border: 'surface', text: 'textSecondary', icon: undefined, suffix: '' },
} as const;

interface OptionListProps {
  /** With their limit references. */
  options: string[];
  selectedOption: string | undefined;
  /** Setting it marks the options right or wrong and ends the choice. */
  revealedAnswer?: string;
  onSelect: (option: string) => void;
}

export function OptionList({
  options,
  selectedOption,
  revealedAnswer,
  onSelect,
}: OptionListProps): ReactElement {
  const { colors } = useTheme();
  const texts = useResolvedContent(options);
  const isRevealed = revealedAnswer !== undefined;

  function getState(option: string): keyof typeof OPTION_STATES {
    if (!isRevealed) return option === selectedOption ? 'selected' : 'open';
    if (option === revealedAnswer) return 'correct';
    return option === selectedOption ? 'wrong' : 'dismissed';
  }

  return (
    <View role="radiogroup" aria-label="Answers" style={styles.list}>
      {options.map((option, index) => {
        const { fill, border, text, icon, suffix } = OPTION_STATES[getState(option)];
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={`${texts[index]}${suffix}`}
            aria-checked={option === selectedOption}
            onPress={isRevealed ? undefined : () => onSelect(option)}
            style={[styles.option, { backgroundColor: colors[fill], borderColor: colors[border] }]}
          >
            <Text variant="bodyStrong" color={text} style={layout.fill}>
              {texts[index]}
            </Text>
            <View style={styles.icon}>{icon && <Icon name={icon} color={border} />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1.5,
  },
  // Reserved, so that the text does not wrap differently when the icon appears.
  icon: { width: 22 },
});
