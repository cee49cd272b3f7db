import type { AltitudeConstraint } from '../../../navigation/navigationDatabase';
import { getLeg, type Leg, type Route } from '../../../navigation/route';
import { isClimbLeg } from '../../../performance/legRestrictions';
import { createAltitudeConstraintFormat } from '../../entries/altitudeFormats';
import type { EntryFormat } from '../../entries/entryFormat';
import { requireRoute, type PageContext } from '../../page/pageView';
import { getTransitionAltitudeFt } from '../../page/transitionAltitude';

export function isConstrainable(route: Route, legIndex: number): boolean {
  return legIndex > route.fromIndex && getLeg(route, legIndex).segment !== 'destination';
}

export function getConstraintFormat(context: PageContext, leg: Leg): EntryFormat<AltitudeConstraint> {
  const route = requireRoute(context);
  return createAltitudeConstraintFormat(
    context.model,
    getTransitionAltitudeFt(context.plan, route, isClimbLeg(route, leg)),
  );
}
