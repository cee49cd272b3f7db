import type { AltitudeConstraint } from '../../../navigation/navigationDatabase';
import { getLeg, getToLeg, type Hold, type Route } from '../../../navigation/route';
import { clearDiscontinuity, deleteLeg, insertFixes, updateLeg } from '../../../navigation/routeEdits';
import { parsePair } from '../../entries/entryFormat';
import { parseFix } from '../../entries/navigationFormats';
import { createSpeedFormat } from '../../entries/performanceFormats';
import { rejectEntry } from '../../messages';
import { requireRoute, type Field, type PageContext, type Update } from '../../page/pageView';
import { large, small } from '../../page/text';
import { amendRoute, openPage, reviseRoute } from '../../page/updates';
import { SCREEN_SYMBOLS } from '../../screen';
import type { McduPageId } from '../../state';
import { getConstraintFormat, isConstrainable } from '../vertical/constraints';

/** Returns the index of the first leg that the crew may replace. In flight, the active leg is protected. */
function getFirstEditableIndex({ aircraft }: PageContext, route: Route): number {
  const isActiveLegProtected = aircraft !== undefined && !getToLeg(route).isAfterDiscontinuity;
  return route.fromIndex + (isActiveLegProtected ? 2 : 1);
}

export function openRevision(context: PageContext, id: McduPageId, legIndex: number): Update {
  return openPage(context, id, {
    legIndex,
    flightPlanScrollIndex: context.page.scrollIndex,
    returnPageId: undefined,
  });
}

function insertFixBefore(context: PageContext, legIndex: number, text: string): Update {
  const route = requireRoute(context);
  if (legIndex < getFirstEditableIndex(context, route)) rejectEntry('NOT ALLOWED');
  return reviseRoute(context, insertFixes(route, legIndex - 1, [parseFix(context, text)]));
}

export function createWaypointActions(context: PageContext, legIndex: number): Field {
  const route = requireRoute(context);
  const { segment, isOverfly } = getLeg(route, legIndex);
  const isDeletable = legIndex >= getFirstEditableIndex(context, route) && segment !== 'destination';
  return {
    onPress: () => openRevision(context, 'lateralRevision', legIndex),
    onEnter: (text) =>
      text === SCREEN_SYMBOLS.overfly && legIndex > route.fromIndex && segment !== 'destination'
        ? reviseRoute(context, updateLeg(route, legIndex, { isOverfly: !isOverfly }))
        : insertFixBefore(context, legIndex, text),
    onClear: isDeletable ? () => reviseRoute(context, deleteLeg(route, legIndex)) : undefined,
  };
}

export function createDiscontinuityActions(context: PageContext, legIndex: number): Field {
  return {
    onEnter: (text) => insertFixBefore(context, legIndex, text),
    onClear: () => reviseRoute(context, clearDiscontinuity(requireRoute(context), legIndex)),
  };
}

export function createHoldActions(context: PageContext, legIndex: number): Field {
  const route = requireRoute(context);
  return {
    onPress: () => openRevision(context, 'hold', legIndex),
    onClear: () => reviseRoute(context, updateLeg(route, legIndex, { hold: undefined })),
  };
}

/** Returns IMM EXIT or RESUME HOLD for a hold at the TO waypoint of the active plan. */
export function createHoldExitPrompt(context: PageContext, legIndex: number, hold: Hold): Field | undefined {
  const { aircraft, planId, isTemporary } = context;
  const route = requireRoute(context);
  if (!aircraft || planId !== 'active' || isTemporary || legIndex !== route.fromIndex + 1) return undefined;
  return {
    label: small('amber', hold.isExitArmed ? 'RESUME ' : 'IMM  '),
    value: large('amber', hold.isExitArmed ? 'HOLD*' : 'EXIT*'),
    onPress: () =>
      amendRoute(context, updateLeg(route, legIndex, { hold: { ...hold, isExitArmed: !hold.isExitArmed } })),
  };
}

/** The right key opens VERT REV, and takes constraints as "250/5000", "250" or "/5000". */
export function createConstraintActions(context: PageContext, legIndex: number): Field {
  const { model } = context;
  const route = requireRoute(context);
  const leg = getLeg(route, legIndex);
  const onPress = (): Update => openRevision(context, 'verticalRevision', legIndex);
  if (!isConstrainable(route, legIndex)) return { onPress };
  const setConstraints = (speedConstraintKt?: number, altitudeConstraint?: AltitudeConstraint): Update =>
    amendRoute(context, updateLeg(route, legIndex, { speedConstraintKt, altitudeConstraint }));
  return {
    onPress,
    onEnter(text) {
      const [speedKt, altitude] = parsePair(
        text,
        createSpeedFormat(model),
        getConstraintFormat(context, leg),
      );
      return setConstraints(speedKt ?? leg.speedConstraintKt, altitude ?? leg.altitudeConstraint);
    },
    onClear: (leg.speedConstraintKt ?? leg.altitudeConstraint) ? () => setConstraints() : undefined,
  };
}
