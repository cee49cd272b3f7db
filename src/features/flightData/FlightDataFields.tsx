import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { MINIMUMS_REFERENCES, TRIM_REFERENCES } from '../../domain/flightData/fieldParsers';
import type { FlightDataField } from '../../domain/flightData/flightData';
import { TAKEOFF_FLAP_SETTINGS, type FlightDataForm } from '../../domain/flightData/flightDataForm';
import { Field } from '../../ui/Field';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { TextInput, type TextInputProps } from '../../ui/TextInput';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface FieldProps {
  name: FlightDataField;
  label: string;
  style?: StyleProp<ViewStyle>;
}

interface ValueFieldProps extends FieldProps, Pick<TextInputProps, 'inputMode' | 'autoCapitalize'> {
  unit?: string;
  hint?: string;
  /** A selector that is shown beside the input. */
  selector?: ReactElement;
}

/** The fields whose error depends on the value of the key. */
const DEPENDENT_FIELDS: Partial<Record<keyof FlightDataForm, FlightDataField[]>> = {
  v1: ['vr', 'v2'],
  vr: ['v2'],
  trimReference: ['trim'],
  minimumsReference: ['minimums'],
};

export function ValueField({
  name,
  label,
  unit,
  hint,
  selector,
  style,
  ...inputProps
}: ValueFieldProps): ReactElement {
  const styles = useStyles();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<FlightDataForm, FlightDataField>({ name, rules: { deps: DEPENDENT_FIELDS[name] } });

  return (
    <Field label={label} hint={hint} error={error?.message} style={style}>
      <View style={styles.controls}>
        {selector && <View style={styles.selector}>{selector}</View>}
        <TextInput
          ref={ref}
          aria-label={label}
          variant="bodyStrong"
          inputMode="numeric"
          returnKeyType="done"
          autoCorrect={false}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          isInvalid={error !== undefined}
          trailing={
            unit && (
              <Text variant="caption" color="textSecondary">
                {unit}
              </Text>
            )
          }
          style={styles.input}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

export function RunwayField(props: FieldProps): ReactElement {
  return <ValueField {...props} inputMode="text" autoCapitalize="characters" hint="Such as 09 or 27L" />;
}

export function QnhField(props: FieldProps): ReactElement {
  return <ValueField {...props} inputMode="decimal" hint="hPa or inHg" />;
}

interface SelectorProps {
  name: 'flaps' | 'trimReference' | 'minimumsReference';
  label: string;
  values: readonly string[];
}

function Selector({ name, label, values }: SelectorProps): ReactElement {
  const { field } = useController<FlightDataForm, typeof name>({
    name,
    rules: { deps: DEPENDENT_FIELDS[name] },
  });
  const options = values.map((value) => ({ value, label: value || 'Not set' }));
  return (
    <SegmentedControl<string> label={label} options={options} value={field.value} onChange={field.onChange} />
  );
}

export function FlapsField(): ReactElement {
  return (
    <Field label="Flaps">
      <Selector name="flaps" label="Flaps" values={['', ...TAKEOFF_FLAP_SETTINGS]} />
    </Field>
  );
}

export function TrimField(): ReactElement {
  const selector = <Selector name="trimReference" label="Trim reference" values={TRIM_REFERENCES} />;
  return (
    <ValueField
      name="trim"
      label="Pitch trim"
      inputMode="decimal"
      hint="Units up or down, or the CG in percent"
      selector={selector}
    />
  );
}

export function MinimumsField(): ReactElement {
  const selector = (
    <Selector name="minimumsReference" label="Minimums reference" values={MINIMUMS_REFERENCES} />
  );
  return (
    <ValueField name="minimums" label="Minimums" unit="ft" hint="RADIO 0 means no DH" selector={selector} />
  );
}

const useStyles = createStylesHook(({ isNarrow }) => ({
  controls: { flexDirection: isNarrow ? 'column' : 'row', gap: isNarrow ? SPACING.sm : SPACING.md },
  selector: isNarrow ? {} : { flex: 3 },
  input: isNarrow ? {} : { flex: 2 },
}));
