import { useDeferredValue, type ReactElement } from 'react';
import { FormProvider, useForm, type Resolver } from 'react-hook-form';
import { View } from 'react-native';

import { FlapsField, MinimumsField, QnhField, RunwayField, TrimField, ValueField } from './FlightDataFields';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useDiscardGuard } from '../../components/useDiscardGuard';
import type { FlightData } from '../../domain/flightData/flightData';
import {
  createFlightDataForm,
  parseFlightDataForm,
  type FlightDataForm,
} from '../../domain/flightData/flightDataForm';
import type { WeightUnit } from '../../domain/units/weight';
import { useAppContext, useSetting } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';
import { createStylesHook } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

function createResolver(weightUnit: WeightUnit): Resolver<FlightDataForm, unknown, FlightData> {
  return (form) => {
    const { flightData, errors } = parseFlightDataForm(form, weightUnit);
    const errorEntries = Object.entries(errors).map(([field, message]) => [
      field,
      { type: 'validate', message },
    ]);
    return errorEntries.length > 0
      ? { values: {}, errors: Object.fromEntries(errorEntries) }
      : { values: flightData, errors: {} };
  };
}

export function FlightDataScreen(): ReactElement {
  const styles = useStyles();
  const { actions, userDataStore } = useAppContext();
  const weightUnit = useSetting('weightUnit');
  const form = useForm({
    mode: 'onTouched',
    defaultValues: createFlightDataForm(userDataStore.getState().flightData, weightUnit),
    resolver: createResolver(weightUnit),
  });
  const { closeAfterWrite, discardDialog } = useDiscardGuard(form.formState.isDirty);
  const save = form.handleSubmit((flightData) => closeAfterWrite(actions.saveFlightData(flightData)));

  // The lower fields follow in a second render, so that the screen opens within a frame.
  const isFullyMounted = useDeferredValue(true, false);

  const footer = (
    <BottomBar>
      <Button label="Save" icon="check" onPress={() => void save()} />
    </BottomBar>
  );

  return (
    <FormProvider {...form}>
      <Screen avoidsKeyboard header={<ScreenHeader title="Flight data" />} footer={footer}>
        <ScreenScrollView>
          <Text variant="caption" color="textSecondary">
            Every value is optional. What you enter is shown and spoken in the responses that call for it.
          </Text>
          <SectionTitle title="Takeoff" />
          <Card>
            <View style={styles.row}>
              <ValueField name="v1" label="V1" unit="kt" style={styles.cell} />
              <ValueField name="vr" label="VR" unit="kt" style={styles.cell} />
              <ValueField name="v2" label="V2" unit="kt" style={styles.cell} />
            </View>
            <View style={styles.row}>
              <ValueField name="flex" label="FLEX" unit="°C" hint="Empty for TOGA" style={styles.cell} />
              <ValueField
                name="fuel"
                label="Fuel on board"
                unit={weightUnit}
                inputMode="decimal"
                hint="In full or in thousands"
                style={styles.cell}
              />
            </View>
            {isFullyMounted && (
              <>
                <FlapsField />
                <TrimField />
                <View style={styles.row}>
                  <RunwayField name="departureRunway" label="Takeoff runway" style={styles.cell} />
                  <QnhField name="departureQnh" label="Departure QNH" style={styles.cell} />
                </View>
              </>
            )}
          </Card>
          {isFullyMounted && (
            <>
              <SectionTitle title="Landing" />
              <Card>
                <View style={styles.row}>
                  <RunwayField name="arrivalRunway" label="Landing runway" style={styles.cell} />
                  <QnhField name="arrivalQnh" label="Arrival QNH" style={styles.cell} />
                </View>
                <MinimumsField />
              </Card>
            </>
          )}
        </ScreenScrollView>
        {discardDialog}
      </Screen>
    </FormProvider>
  );
}

const useStyles = createStylesHook(({ isNarrow }) => ({
  row: { flexDirection: isNarrow ? 'column' : 'row', gap: SPACING.md },
  cell: isNarrow ? {} : { flex: 1 },
}));
