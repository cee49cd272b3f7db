import { useMemo, useState, type ReactElement } from 'react';

import { Debrief } from './Debrief';
import { PracticeSession } from './PracticeSession';
import { getProcedureRef } from '../../domain/content/procedure';
import { countPracticeTasks, type FlowPractice } from '../../domain/practice/flowPractice';
import type { ScreenProps } from '../../navigation/routes';
import { useAppContext, useResolvedContent, useSetting } from '../../state/hooks';

export function FlowPracticeScreen({ route: { params } }: ScreenProps<'FlowPractice'>): ReactElement {
  const { content, actions } = useAppContext();
  const procedure = useResolvedContent(
    useMemo(() => content.getProcedure(params.procedureId), [content, params]),
  );
  const isGuided = useSetting('guidedPractice');
  const [outcome, setOutcome] = useState<{ practice: FlowPractice; durationMs: number }>();

  function finish(practice: FlowPractice, durationMs: number): void {
    setOutcome({ practice, durationMs });
    void actions.addPracticeResult({
      contentRef: getProcedureRef(procedure),
      isGuided,
      durationMs,
      stepCount: countPracticeTasks(practice).totalCount,
      errorRefs: practice.errors.map(({ item }) => getProcedureRef(procedure, item.id)),
    });
  }

  return outcome ? (
    <Debrief procedure={procedure} {...outcome} onRestart={() => setOutcome(undefined)} />
  ) : (
    <PracticeSession procedure={procedure} isGuided={isGuided} onFinish={finish} />
  );
}
