import { COST_INDEX } from '../entries/performanceFormats';
import { isPhaseAfter } from '../flight';
import { createPlanField } from '../page/fields';
import type { Field, PageContext, Update } from '../page/pageView';
import { drawBoxes } from '../page/text';
import { updateFlight } from '../page/updates';

export function createCostIndexField(context: PageContext, label: string): Field {
  if (!context.plan.route) return { label, value: '---' };
  return createPlanField(context, 'costIndex', COST_INDEX, {
    label,
    fallback: drawBoxes('###'),
    isMandatory: true,
  });
}

/** A cruise altitude above the aircraft, entered in the descent or later, starts a new climb. */
export function setCruiseAltitude(
  context: PageContext,
  cruiseAltitudeFt: number,
  cruiseTemperatureC?: number,
): Update {
  const { flight, planId, aircraft, phase } = context;
  const plan = { ...context.plan, cruiseAltitudeFt, cruiseTemperatureC };
  const startsClimb =
    planId === 'active' && isPhaseAfter(phase, 'cruise') && cruiseAltitudeFt > (aircraft?.altitudeFt ?? 0);
  return updateFlight(context, { [planId]: plan, phase: startsClimb ? 'climb' : flight.phase });
}
