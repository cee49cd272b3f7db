import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { RouteMap } from './RouteMap';
import { ControllerStatus } from '../../components/controller/ControllerStatus';
import { TIME_OPTIONS, WEATHER_OPTIONS } from '../../components/scene/conditionOptions';
import { useSceneQuality } from '../../components/scene/useSceneQuality';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingSelector } from '../../components/SettingControl';
import { getAirport } from '../../domain/airport/getAirport';
import { TAXI_CLEARANCES, type TaxiClearance } from '../../domain/taxi/clearances';
import { createTaxiState, type TaxiStart } from '../../domain/taxi/taxiState';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useSetting } from '../../state/hooks';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { Card, ListCard } from '../../ui/Card';
import { ChipRow } from '../../ui/ChipRow';
import { Field } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';

const MODE_OPTIONS = [
  { value: undefined, label: 'Free taxi' },
  { value: TAXI_CLEARANCES[0], label: 'Follow a clearance' },
];
const QUALITY_OPTIONS = [
  { value: 'full', label: 'Full' },
  { value: 'reduced', label: 'Reduced' },
] as const;

function ConditionsCard(): ReactElement {
  const { actions, services } = useAppContext();
  const hint = services.graphics.isLowMemoryDevice()
    ? 'This device has little memory: Reduced is recommended.'
    : 'Reduced is smoother on an older phone.';
  return (
    <Card>
      <SettingSelector settingKey="sceneTimeOfDay" label="Time" options={TIME_OPTIONS} />
      <SettingSelector settingKey="sceneWeather" label="Weather" options={WEATHER_OPTIONS} />
      <Field label="Quality" hint={hint}>
        <SegmentedControl
          label="Quality"
          options={QUALITY_OPTIONS}
          value={useSceneQuality()}
          onChange={(sceneQuality) => actions.updateSettings({ sceneQuality })}
        />
      </Field>
    </Card>
  );
}

export function SceneSetupScreen({ navigation }: ScreenProps<'SceneSetup'>): ReactElement {
  const { actions } = useAppContext();
  const { startPositions } = getAirport();
  const storedStartId = useSetting('sceneStartId');
  // A content update can remove the stored position.
  const startId = (startPositions.find(({ id }) => id === storedStartId) ?? startPositions[0])?.id ?? '';
  const [clearance, setClearance] = useState<TaxiClearance>();
  const start: TaxiStart = clearance ? { clearanceId: clearance.id } : { startId };
  const { motion, run } = createTaxiState(start);

  const footer = (
    <BottomBar>
      <Button label="Start" icon="play" onPress={() => navigation.navigate('Taxi', start)} />
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="3D Cockpit" breadcrumb="Home" />} footer={footer}>
      <ScreenScrollView>
        <ControllerStatus />
        <RouteMap
          label="Airport map with the start position"
          pose={motion}
          routePoints={run?.route.points}
          style={{ height: 180 }}
        />
        <SegmentedControl
          label="Exercise"
          options={MODE_OPTIONS}
          value={clearance && TAXI_CLEARANCES[0]}
          onChange={setClearance}
        />
        {clearance ? (
          <ListCard>
            {TAXI_CLEARANCES.map((option) => (
              <ListRow
                key={option.id}
                role="radio"
                aria-checked={option === clearance}
                title={option.title}
                description={option === clearance ? `“${option.phrase}”` : undefined}
                accessory={
                  <Icon
                    name={option === clearance ? 'circle-dot' : 'circle'}
                    color={option === clearance ? 'accent' : 'outline'}
                  />
                }
                onPress={() => setClearance(option)}
              />
            ))}
          </ListCard>
        ) : (
          <View style={{ marginHorizontal: -SPACING.lg, marginVertical: -SPACING.xs }}>
            <ChipRow
              label="Start position"
              options={startPositions.map(({ id, label }) => ({ value: id, label }))}
              value={startId}
              onChange={(sceneStartId) => actions.updateSettings({ sceneStartId })}
            />
          </View>
        )}
        <ConditionsCard />
      </ScreenScrollView>
    </Screen>
  );
}
