import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import type { SegmentOption } from './SegmentedControl';
import { Text } from './Text';
import { createStylesHook } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

interface ChipRowProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  /** Undefined makes the chips plain buttons. */
  value?: Value;
  onChange: (value: Value) => void;
}

/** A choice among more options than a segmented control holds. It scrolls sideways. */
export function ChipRow<Value>({ label, options, value, onChange }: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  const isChoice = value !== undefined;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      <View role={isChoice ? 'radiogroup' : 'toolbar'} aria-label={label} style={styles.row}>
        {options.map((option, index) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={index}
              role={isChoice ? 'radio' : 'button'}
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isChoice ? isSelected : undefined}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                <Text variant="control" color={isSelected ? 'onFill' : 'text'}>
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  target: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceRaised,
  },
  selectedChip: { backgroundColor: colors.accent },
}));
