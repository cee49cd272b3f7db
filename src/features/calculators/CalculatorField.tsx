import { memo, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import type { FieldTexts } from './useCalculation';
import type { FieldDefinition } from '../../domain/calculators/form/calculatorForm';
import { Field } from '../../ui/Field';
import { layout } from '../../ui/layout';
import { PillButton } from '../../ui/PillButton';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextInput } from '../../ui/TextInput';
import { SPACING } from '../../ui/tokens';

const MAX_SEGMENT_COUNT = 4;
const MAX_TEXT_LENGTH = 30;

interface ChoiceProps {
  label: string;
  texts: readonly string[];
  value: string;
  onChange: (text: string) => void;
}

function Choice({ texts, ...props }: ChoiceProps): ReactElement {
  const options = texts.map((text) => ({ value: text, label: text }));
  if (options.length <= MAX_SEGMENT_COUNT) return <SegmentedControl options={options} {...props} />;
  // More options than fit on one line take two, so that all stay in view.
  const firstRowCount = Math.floor(options.length / 2);
  return (
    <View style={{ gap: SPACING.xs }}>
      <SegmentedControl options={options.slice(0, firstRowCount)} {...props} />
      <SegmentedControl options={options.slice(firstRowCount)} {...props} />
    </View>
  );
}

interface CalculatorFieldProps {
  name: string;
  definition: FieldDefinition<unknown>;
  control: Control<FieldTexts>;
  /** The error of a value that another field rules out. */
  conflict: string | undefined;
}

export const CalculatorField = memo(function CalculatorField({
  name,
  definition: { label, entry, unit, hint, parse },
  control,
  conflict,
}: CalculatorFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
  } = useController({ name, control });
  if (typeof entry !== 'string') {
    return (
      <Field label={label}>
        <Choice label={label} texts={entry} value={value} onChange={onChange} />
      </Field>
    );
  }

  const result = parse(value);
  const { error = conflict, choices = undefined } = 'error' in result ? result : {};
  const reading = 'value' in result ? result.reading : undefined;
  const hasTypedUnit = /[a-z]/i.test(value);
  return (
    <View>
      <Field label={label} hint={reading ? `Read as ${reading}` : hint} error={error}>
        <TextInput
          ref={ref}
          aria-label={label}
          inputMode={entry}
          returnKeyType="done"
          autoCapitalize="characters"
          autoCorrect={false}
          selectTextOnFocus
          maxLength={MAX_TEXT_LENGTH}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={error !== undefined}
          trailing={
            unit && !hasTypedUnit ? (
              <Text variant="caption" color="textSecondary">
                {unit}
              </Text>
            ) : undefined
          }
        />
      </Field>
      {choices && (
        <View style={[layout.wrappingRow, { rowGap: 0 }]}>
          {choices.map((choice) => (
            <PillButton key={choice} icon="check" label={choice} onPress={() => onChange(choice)} />
          ))}
        </View>
      )}
    </View>
  );
});
