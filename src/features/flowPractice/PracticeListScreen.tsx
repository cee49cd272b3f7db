import { useState, type ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { SettingSelector } from '../../components/SettingControl';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import type { ProcedureSummary } from '../../domain/content/manifest';
import { formatResult, getLatestResults } from '../../domain/practice/practiceResult';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useSetting } from '../../state/hooks';
import { Card, ListCard } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen, ScreenScrollView } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';

const MODE_OPTIONS = [
  { value: true, label: 'Guided' },
  { value: false, label: 'Test' },
];
const GROUP_OPTIONS = [
  { value: 'flows', label: 'Flows' },
  { value: 'memory', label: 'Memory' },
  { value: 'abnormal', label: 'Abnormal' },
] as const;

type Group = (typeof GROUP_OPTIONS)[number]['value'];

export function PracticeListScreen({ navigation }: ScreenProps<'PracticeList'>): ReactElement {
  const { phases, normalSummaries, abnormalSummaries } = useAppContext().content;
  const isGuided = useSetting('guidedPractice');
  const latestResults = getLatestResults(Object.values(useFocusedUserData('practiceResults')));
  const [group, setGroup] = useState<Group>('flows');
  const proceduresByGroup: Record<Group, Pick<ProcedureSummary, 'id' | 'title'>[]> = {
    flows: [
      ...phases.map(({ flowId, title }) => ({ id: flowId, title })),
      ...normalSummaries.filter((summary) => summary.type === 'supplementary'),
    ],
    memory: abnormalSummaries.filter((summary) => summary.hasMemoryItems),
    abnormal: abnormalSummaries,
  };

  return (
    <Screen header={<ScreenHeader title="Flow practice" breadcrumb="Home" />}>
      <ScreenScrollView>
        <Card>
          <SettingSelector
            settingKey="guidedPractice"
            label="Mode"
            options={MODE_OPTIONS}
            hint={
              isGuided
                ? 'Each item is called out and its control is highlighted.'
                : 'No prompts and no highlights: work from memory.'
            }
          />
        </Card>
        <SegmentedControl label="Procedures" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
        <ListCard>
          {proceduresByGroup[group].map(({ id, title }) => {
            const result = latestResults.get(id);
            const isPassed = result && !result.isGuided && result.errorRefs.length === 0;
            return (
              <ListRow
                key={id}
                title={title}
                description={result ? formatResult(result) : 'Not practised yet'}
                accessory={isPassed ? <Icon name="circle-check" color="success" /> : undefined}
                onPress={() => navigation.navigate('FlowPractice', { procedureId: id })}
              />
            );
          })}
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}
