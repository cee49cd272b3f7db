import { useState, type ReactElement } from 'react';

import { RunFooter } from './footer/RunFooter';
import { GlanceView } from './GlanceView';
import { RunContext, useRunView } from './runContext';
import { RunHeader } from './RunHeader';
import { StepList } from './StepList';
import { useRunSession } from './useRunSession';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { useSetting } from '../../state/hooks';
import { Screen } from '../../ui/Screen';

function RunBody({ initialStepId }: { initialStepId?: string }): ReactElement {
  const isGlanceMode = useSetting('glanceMode');
  const currentTask = useRunView((view) => (isGlanceMode ? view.currentTask : undefined));
  // Glance mode shows only the current task, so a link to a step shows the list until the run moves on.
  const [taskAtOpening] = useState(currentTask);
  const glanceTask = initialStepId && currentTask === taskAtOpening ? undefined : currentTask;
  return glanceTask ? <GlanceView task={glanceTask} /> : <StepList initialStepId={initialStepId} />;
}

function ProcedureRun({
  procedureId,
  itemId,
  isContinuation = false,
}: RouteParams['ProcedureRun']): ReactElement {
  return (
    <RunContext value={useRunSession(procedureId)}>
      <Screen header={<RunHeader />} footer={<RunFooter isContinuation={isContinuation} />}>
        <RunBody initialStepId={itemId} />
      </Screen>
    </RunContext>
  );
}

export function ProcedureRunScreen({ route }: ScreenProps<'ProcedureRun'>): ReactElement {
  return <ProcedureRun key={route.params.procedureId} {...route.params} />;
}
