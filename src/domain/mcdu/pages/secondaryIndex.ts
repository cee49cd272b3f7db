import { PERF_PAGE_IDS } from './perf/phasePrompts';
import { restartRoute } from '../../navigation/directTo';
import type { Route } from '../../navigation/route';
import type { Plan } from '../flight';
import { rejectEntry } from '../messages';
import type { PageContext, PageView, Update } from '../page/pageView';
import { large } from '../page/text';
import { openPage, updateFlight } from '../page/updates';
import { createPlanContext, hasCommonActiveLeg } from '../planContext';
import { createPageState, type McduPageId } from '../state';

/**
 * Returns the secondary route as it would be flown, or undefined if it cannot be activated. In flight it needs
 * the active leg, except in the approach phase, which counts as flown on a selected track, as in circling.
 */
function findActivatedRoute({
  flight: { active, secondary, aircraft, phase },
}: PageContext): Route | undefined {
  const route = secondary?.route;
  if (!route || !aircraft || hasCommonActiveLeg(route, active.route)) return route;
  if (phase !== 'approach') return undefined;
  const nextIndex = route.legs.findIndex(
    ({ segment }, index) => index > route.fromIndex && (segment === 'approach' || segment === 'destination'),
  );
  return restartRoute(route, { ident: 'PPOS', position: aircraft.position }, nextIndex);
}

function activateSecondary(context: PageContext, plan: Plan, secondary: Plan | undefined): Update {
  const { active } = context.flight;
  if (context.isTemporary) rejectEntry('TEMPORARY F-PLN EXISTS');
  const activatedPlan: Plan = {
    ...plan,
    flightNumber: plan.flightNumber ?? active.flightNumber,
    costIndex: plan.costIndex ?? active.costIndex,
    cruiseAltitudeFt: plan.cruiseAltitudeFt ?? active.cruiseAltitudeFt,
  };
  return {
    ...updateFlight(context, { active: activatedPlan, secondary }),
    page: createPageState('flightPlanA'),
  };
}

export function createSecondaryIndexPage(context: PageContext): PageView {
  const { active, secondary } = context.flight;
  const openSecondaryPage = (id: McduPageId): Update => openPage(context, id, { planId: 'secondary' });
  const { phase } = createPlanContext(context, context.flight, 'secondary');
  const route = findActivatedRoute(context);
  const activatedPlan = secondary && route && { ...secondary, route };

  function copyActive(): Update {
    if (context.isTemporary) rejectEntry('TEMPORARY F-PLN EXISTS');
    return { ...updateFlight(context, { secondary: active }), ...openSecondaryPage('flightPlanA') };
  }

  return {
    title: 'SEC INDEX',
    fields: {
      L1: active.route && { value: large('cyan', '←COPY ACTIVE'), onPress: copyActive },
      L2: { value: '<SEC F-PLN', onPress: () => openSecondaryPage('flightPlanA') },
      L3: secondary && {
        value: large('cyan', '←DELETE SEC'),
        onPress: () => updateFlight(context, { secondary: undefined }),
      },
      L4: activatedPlan && {
        value: large('amber', '*ACTIVATE SEC'),
        onPress: () => activateSecondary(context, activatedPlan, undefined),
      },
      L6: activatedPlan && {
        value: large('amber', '*SWAP ACTIVE'),
        onPress: () => activateSecondary(context, activatedPlan, active),
      },
      R1: { value: 'INIT>', onPress: () => openSecondaryPage('initA') },
      R2: secondary?.route && { value: 'PERF>', onPress: () => openSecondaryPage(PERF_PAGE_IDS[phase]) },
    },
  };
}
