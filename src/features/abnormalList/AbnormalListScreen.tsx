import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { AbnormalRow } from './AbnormalRow';
import { getAbnormalSections, type AbnormalFilter } from './getAbnormalSections';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFocusedUserData } from '../../components/useFocusedUserData';
import { useOpenProcedure } from '../../components/useOpenProcedure';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useSetting } from '../../state/hooks';
import { EmptyState } from '../../ui/EmptyState';
import { PillButton } from '../../ui/PillButton';
import { Screen, useScrollContentStyle } from '../../ui/Screen';
import { SearchInput } from '../../ui/SearchInput';
import { SectionTitle } from '../../ui/SectionTitle';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SPACING } from '../../ui/tokens';

const FILTER_OPTIONS = [
  { value: 'ALL', label: 'All' },
  { value: 'WARNING', label: 'Warning' },
  { value: 'CAUTION', label: 'Caution' },
  { value: 'MEMORY', label: 'Memory' },
] as const;

function RecallModeButton(): ReactElement {
  const { actions } = useAppContext();
  const isOn = useSetting('recallMode');
  return (
    <View style={styles.recallButton}>
      <PillButton
        icon={isOn ? 'eye-off' : 'eye'}
        label={isOn ? 'Recall on' : 'Recall off'}
        color={isOn ? 'onFill' : 'textSecondary'}
        fill={isOn ? 'accent' : 'surfaceRaised'}
        onPress={() => actions.updateSettings({ recallMode: !isOn })}
      />
    </View>
  );
}

export function AbnormalListScreen({ navigation, route }: ScreenProps<'AbnormalList'>): ReactElement {
  const { abnormalSummaries } = useAppContext().content;
  const runs = useFocusedUserData('runs');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<AbnormalFilter>('ALL');
  const deferredQuery = useDeferredValue(query);
  const deferredFilter = useDeferredValue(filter);
  const sections = useMemo(
    () => getAbnormalSections(abnormalSummaries, deferredFilter, deferredQuery),
    [abnormalSummaries, deferredFilter, deferredQuery],
  );

  const isOpenedFromRun = route.params?.isOpenedFromRun ?? false;
  const pushProcedure = useOpenProcedure();
  const replaceWithProcedure = useCallback(
    (procedureId: string) => navigation.replace('ProcedureRun', { procedureId }),
    [navigation],
  );

  function clearCriteria(): void {
    setQuery('');
    setFilter('ALL');
  }

  const controls = (
    <View style={styles.controls}>
      <SearchInput label="Search procedures" placeholder="Eng fire, RTO…" value={query} onChange={setQuery} />
      <SegmentedControl label="Filter" options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
    </View>
  );

  return (
    <Screen
      avoidsKeyboard
      header={
        <ScreenHeader
          title="Abnormal"
          breadcrumb={isOpenedFromRun ? 'Back to your run' : 'Home'}
          // A second tap on the run's warning triangle would land on this button and hide the responses.
          actions={!isOpenedFromRun && <RecallModeButton />}
        />
      }
    >
      <SectionList
        sections={sections}
        extraData={runs}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        initialNumToRender={12}
        windowSize={2}
        contentContainerStyle={useScrollContentStyle()}
        ListHeaderComponent={controls}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title="No procedure matches"
            message="Try a system, an ECAM alert or a shorter word."
            action={{ label: 'Show all procedures', onPress: clearCriteria }}
          />
        }
        renderSectionHeader={({ section }) => (
          <View style={styles.sectionHeader}>
            <SectionTitle title={section.title} />
          </View>
        )}
        renderItem={({ item }) => (
          <AbnormalRow
            summary={item}
            run={runs[item.id]}
            onOpen={isOpenedFromRun ? replaceWithProcedure : pushProcedure}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  recallButton: { marginRight: SPACING.md },
  controls: { gap: SPACING.sm, marginBottom: SPACING.sm },
  sectionHeader: { marginBottom: SPACING.sm },
});
