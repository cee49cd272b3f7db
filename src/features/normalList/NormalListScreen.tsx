import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhaseRow } from './PhaseRow';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useNewFlight } from '../../components/useNewFlight';
import { useOpenProcedure } from '../../components/useOpenProcedure';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext } from '../../state/hooks';
import { getRunSummary } from '../../state/selectors';
import { BottomBar } from '../../ui/BottomBar';
import { Button } from '../../ui/Button';
import { ListCard } from '../../ui/Card';
import { layout } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Text } from '../../ui/Text';

export function NormalListScreen({ navigation }: ScreenProps<'NormalList'>): ReactElement {
  const { content } = useAppContext();

  const runs = useFocusedUserData('runs');
  const openProcedure = useOpenProcedure();
  const { requestNewFlight, newFlightDialog } = useNewFlight();
  const supplementarySummaries = content.normalSummaries.filter(
    (summary) => summary.type === 'supplementary',
  );

  const footer = (
    <BottomBar>
      <View style={layout.row}>
        <Button
          label="Flight data"
          icon="gauge"
          variant="secondary"
          onPress={() => navigation.navigate('FlightData')}
          style={layout.fill}
        />
        <Button
          label="New flight"
          icon="plane-takeoff"
          variant="secondary"
          onPress={requestNewFlight}
          style={layout.fill}
        />
      </View>
    </BottomBar>
  );

  return (
    <Screen header={<ScreenHeader title="Normal procedures" breadcrumb="Home" />} footer={footer}>
      <ScreenScrollView>
        <Text variant="caption" color="textSecondary">
          In each phase, do the flow, then confirm it with the checklist.
        </Text>
        <ListCard>
          {content.phases.map((phase, index) => (
            <PhaseRow
              key={phase.id}
              phase={phase}
              phaseNumber={index + 1}
              flow={getRunSummary(content, runs, phase.flowId)}
              checklist={getRunSummary(content, runs, phase.checklistId)}
              onOpen={openProcedure}
            />
          ))}
        </ListCard>
        <SectionTitle title="Supplementary" />
        <ListCard>
          {supplementarySummaries.map(({ id, title }) => {
            const { doneCount, taskCount } = getRunSummary(content, runs, id);
            return (
              <ListRow
                key={id}
                icon="plane-takeoff"
                title={title}
                description={`${doneCount} of ${taskCount} items`}
                onPress={() => openProcedure(id)}
              />
            );
          })}
        </ListCard>
      </ScreenScrollView>
      {newFlightDialog}
    </Screen>
  );
}
