import { FLIGHT_PHASES, isPhaseAfter, type FlightPhase } from '../../flight';
import { createPagePrompt } from '../../page/fields';
import type { Field, Fields, PageContext } from '../../page/pageView';
import { large, small, type Text } from '../../page/text';
import { openPage, updateFlight, updatePage } from '../../page/updates';
import type { McduPageId } from '../../state';

type PagePhase = Exclude<FlightPhase, 'preflight'>;

export const PERF_PAGE_IDS: Record<FlightPhase, McduPageId> = {
  preflight: 'perfTakeoff',
  takeoff: 'perfTakeoff',
  climb: 'perfClimb',
  cruise: 'perfCruise',
  descent: 'perfDescent',
  approach: 'perfApproach',
  goAround: 'perfGoAround',
};

/** The name is green while `pagePhase` is active. */
export function createPerfTitle({ planId, phase }: PageContext, pagePhase: PagePhase, name: string): Text {
  if (planId === 'secondary') return `SEC ${name}`;
  return large(phase === pagePhase ? 'green' : 'white', name);
}

function createActivateApproachPrompt(context: PageContext): Field {
  if (!context.page.isConfirming) {
    return {
      label: small('cyan', ' ACTIVATE'),
      value: large('cyan', '←APPR PHASE'),
      onPress: () => updatePage(context, { isConfirming: true }),
    };
  }
  return {
    label: small('amber', ' CONFIRM'),
    value: large('amber', '*APPR PHASE'),
    onPress: () => ({
      ...updateFlight(context, { phase: 'approach' }),
      ...openPage(context, 'perfApproach'),
    }),
  };
}

/** Returns line 6. The page of a phase that is over cannot be opened, except the approach after a go-around. */
export function createPhasePrompts(context: PageContext, pagePhase: PagePhase): Fields {
  const { phase, planId } = context;
  const index = FLIGHT_PHASES.indexOf(pagePhase);
  const createPrompt = (
    otherPhase: FlightPhase | undefined,
    value: string,
    label: string,
  ): Field | undefined => otherPhase && createPagePrompt(context, PERF_PAGE_IDS[otherPhase], value, label);
  const nextPhase = phase === 'goAround' && pagePhase === phase ? 'approach' : FLIGHT_PHASES[index + 1];
  const R6 = createPrompt(nextPhase, 'PHASE>', 'NEXT ');

  if (pagePhase === 'takeoff') return { R6 };
  if (isPhaseAfter(pagePhase, phase))
    return { L6: createPrompt(FLIGHT_PHASES[index - 1], '<PHASE', ' PREV'), R6 };
  return pagePhase !== 'approach' && planId === 'active'
    ? { L6: createActivateApproachPrompt(context), R6 }
    : { R6 };
}
