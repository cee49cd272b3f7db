import { Fragment, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';

import type { FieldSection } from './calculator';
import { CalculatorField } from './CalculatorField';
import type { FieldTexts } from './useCalculation';
import type { CalculatorForm, FieldErrors } from '../../domain/calculators/form/calculatorForm';
import { Card } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

interface FieldSectionsProps<Input> {
  form: CalculatorForm<Input>;
  sections: FieldSection<Input>[];
  control: Control<FieldTexts>;
  conflicts: FieldErrors<Input>;
}

export function FieldSections<Input>({
  form,
  sections,
  control,
  conflicts,
}: FieldSectionsProps<Input>): ReactElement[] {
  const styles = useStyles();
  return sections.map(({ title, rows }, sectionIndex) => (
    <Fragment key={sectionIndex}>
      {title && <SectionTitle title={title} />}
      <Card>
        {rows.map((names) => (
          <View key={names.join()} style={styles.row}>
            {names.map((name) => (
              <View key={name} style={styles.cell}>
                <CalculatorField
                  name={name}
                  definition={form.fields[name]}
                  control={control}
                  conflict={conflicts[name]}
                />
              </View>
            ))}
          </View>
        ))}
      </Card>
    </Fragment>
  ));
}

const useStyles = createStylesHook(({ isNarrow }) => ({
  row: { flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.md },
  cell: isNarrow ? {} : { flex: 1 },
}));
