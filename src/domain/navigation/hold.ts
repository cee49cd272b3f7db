import type { NavigationDatabase } from './navigationDatabase';
import { getLeg, getLegTrackDeg, type Hold, type Route } from './route';

const HOLDING_NM_PER_MIN = 4;
const MAX_ONE_MINUTE_ALTITUDE_FT = 14000;

export function getHoldLegLengthNm({ legLength }: Hold): number {
  return legLength.unit === 'nm' ? legLength.value : legLength.value * HOLDING_NM_PER_MIN;
}

export function getHoldLegTimeMin(hold: Hold): number {
  return getHoldLegLengthNm(hold) / HOLDING_NM_PER_MIN;
}

/** Returns right turns on `inboundCourseDeg`, with the standard leg time for `altitudeFt`. */
export function createComputedHold(inboundCourseDeg: number, altitudeFt: number): Hold {
  const legLength = { unit: 'min', value: altitudeFt > MAX_ONE_MINUTE_ALTITUDE_FT ? 1.5 : 1 } as const;
  return { inboundCourseDeg, turnDirection: 'R', legLength, source: 'computed' };
}

/** Returns the published hold at the fix of `legIndex`, or else one computed from the leg's track. */
export function createDefaultHold(
  database: NavigationDatabase,
  route: Route,
  legIndex: number,
  altitudeFt: number,
): Hold {
  const computedHold = createComputedHold(getLegTrackDeg(route, legIndex), altitudeFt);
  const publishedHold = database.holds.find(({ fixIdent }) => fixIdent === getLeg(route, legIndex).ident);
  if (!publishedHold) return computedHold;
  const { inboundCourseDeg, turnDirection } = publishedHold;
  return { ...computedHold, inboundCourseDeg, turnDirection, source: 'database' };
}
