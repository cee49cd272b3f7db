import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRun, useRunView } from './runContext';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SEVERITY_STYLES, SeverityChip } from '../../components/SeverityChip';
import { EMPTY_PROGRESS } from '../../domain/checklist/run';
import { findPhaseIndex, type Phase } from '../../domain/content/manifest';
import {
  getProcedureRef,
  getQualifiedTitle,
  type Procedure,
  type SeverityTag,
} from '../../domain/content/procedure';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppContext } from '../../state/hooks';
import { IconButton } from '../../ui/IconButton';
import { layout } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { SPACING, type ColorToken } from '../../ui/tokens';
import { useConfirmation } from '../../ui/useConfirmation';

function getBreadcrumb(procedure: Procedure, phases: Phase[]): string {
  if (procedure.type === 'abnormal') return 'Abnormal';
  if (procedure.type === 'supplementary') return 'Supplementary';
  const position = `${findPhaseIndex(phases, procedure.id) + 1} of ${phases.length}`;
  return `${procedure.type === 'flow' ? 'Flow' : 'Checklist'} · ${position}`;
}

function SeverityStatusBar({ tag }: { tag: SeverityTag }): ReactElement | null {
  return useIsFocused() ? <StatusBar style={tag === 'WARNING' ? 'light' : 'dark'} /> : null;
}

function ResetButton({ color }: { color?: ColorToken }): ReactElement {
  const { procedure, resetRun } = useRun();
  const hasProgress = useRunView((view) => view.progress !== EMPTY_PROGRESS);
  const { requestConfirmation, confirmationDialog } = useConfirmation();

  function requestReset(): void {
    requestConfirmation({
      title: 'Reset this run?',
      message: `${getQualifiedTitle(procedure)} starts again from its first item. Your notes stay.`,
      confirmLabel: 'Reset run',
      onConfirm: resetRun,
    });
  }

  return (
    <>
      <IconButton
        icon="rotate-ccw"
        label="Reset"
        color={color}
        disabled={!hasProgress}
        onPress={requestReset}
      />
      {confirmationDialog}
    </>
  );
}

function RunProgress(): ReactElement {
  const doneCount = useRunView((view) => view.doneTaskIds.size);
  const totalCount = useRunView((view) => view.tasks.length);
  return (
    <View style={[layout.column, styles.progress]}>
      <View style={layout.fill}>
        <ProgressBar doneCount={doneCount} totalCount={totalCount} />
      </View>
      <Text aria-hidden variant="readoutSmall" color={doneCount === totalCount ? 'success' : 'textSecondary'}>
        {`${doneCount}/${totalCount}`}
      </Text>
    </View>
  );
}

export function RunHeader(): ReactElement {
  const { procedure } = useRun();
  const { content } = useAppContext();
  const navigation = useAppNavigation();
  const { isShort } = useTheme();
  const insets = useSafeAreaInsets();
  const tag = procedure.type === 'abnormal' ? procedure.tag : undefined;
  const tone = tag && SEVERITY_STYLES[tag];
  const contentTitle = getQualifiedTitle(procedure);

  const actions = (
    <>
      <IconButton
        icon="triangle-alert"
        label="Abnormal procedures"
        color={tone?.text ?? 'caution'}
        onPress={() => navigation.navigate('AbnormalList', { isOpenedFromRun: true })}
      />
      <ResetButton color={tone?.text} />
      <BookmarkButton
        contentRef={getProcedureRef(procedure)}
        contentTitle={contentTitle}
        color={tone?.text}
      />
    </>
  );
  const badge = tag && (
    <View style={layout.row}>
      <SeverityChip tag={tag} isInverted />
    </View>
  );

  return (
    <>
      {tag && <SeverityStatusBar tag={tag} />}
      <ScreenHeader
        title={isShort ? contentTitle : procedure.title}
        breadcrumb={getBreadcrumb(procedure, content.phases)}
        actions={actions}
        badge={badge}
        tone={tone}
      />
      <View
        style={{ paddingTop: tag ? SPACING.sm : 0, paddingLeft: insets.left, paddingRight: insets.right }}
      >
        <RunProgress />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.sm },
});
