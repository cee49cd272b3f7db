import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createStylesHook } from './theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text variant="control" color={isSelected ? 'accent' : 'textSecondary'} style={styles.label}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isNarrow }) => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: RADIUS.md,
    backgroundColor: colors.surfaceRaised,
  },
  target: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    paddingHorizontal: isNarrow ? 0 : 2,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selectedSegment: { borderColor: colors.accent, backgroundColor: colors.surface },
  label: { textAlign: 'center', ...(isNarrow && { fontSize: 14 }) },
}));
