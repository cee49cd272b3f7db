import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../src/ui/Text';
import { COLORS, RADIUS, SPACING } from '../../src/ui/tokens';
import { Touchable } from '../../src/ui/Touchable';

export function PanelRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Text variant="footnote" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <View style={styles.keys}>{children}</View>
    </View>
  );
}

interface PanelKeyProps {
  onPress: () => void;
  rowLabel: string;
  text: string;
  isSelected?: boolean;
}

export function PanelKey({ rowLabel, text, isSelected, onPress }: PanelKeyProps): ReactElement {
  return (
    <Touchable
      aria-label={`${rowLabel}: ${text}`}
      style={[styles.key, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text variant="footnote" color={isSelected ? 'onFill' : 'text'}>
        {text}
      </Text>
    </Touchable>
  );
}

interface ChoiceRowProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ label, values, value, onChange }: ChoiceRowProps<Value>): ReactElement {
  return (
    <PanelRow label={label}>
      {values.map((option) => (
        <PanelKey
          key={String(option)}
          rowLabel={label}
          text={String(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </PanelRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  label: { width: 76, paddingTop: SPACING.sm },
  keys: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
  key: {
    minWidth: 36,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: COLORS.dark.surfaceRaised,
  },
  selected: { backgroundColor: COLORS.dark.accent },
});
