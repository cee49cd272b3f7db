import { getLeg, type Leg } from './route';

export function setLeadingDiscontinuity(legs: Leg[]): Leg[] {
  return legs.map((leg, index) => (index === 0 ? { ...leg, isAfterDiscontinuity: true } : leg));
}

/** Returns the index of the first leg to `ident`, the missed approach excluded, or -1. */
export function findLegIndex(legs: Leg[], ident: string): number {
  return legs.findIndex((leg) => leg.ident === ident && leg.segment !== 'missedApproach');
}

/**
 * Continues `head` with `tail`. If `tail` passes through the last fix of `head`, the legs before that fix
 * are dropped. Otherwise a discontinuity separates the two.
 */
export function joinLegs(head: Leg[], tail: Leg[]): Leg[] {
  const lastLeg = getLeg({ legs: head }, head.length - 1);
  const junctionIndex = lastLeg.segment === 'origin' ? -1 : findLegIndex(tail, lastLeg.ident);
  const tailLeg = tail[junctionIndex];
  if (!tailLeg) return [...head, ...setLeadingDiscontinuity(tail)];

  const junction: Leg = {
    ...tailLeg,
    ...lastLeg,
    viaIdent: lastLeg.viaIdent,
    isAfterDiscontinuity: lastLeg.isAfterDiscontinuity,
    segment: tailLeg.segment === 'destination' ? 'destination' : lastLeg.segment,
  };
  return [...head.slice(0, -1), junction, ...tail.slice(junctionIndex + 1)];
}

/** Like `joinLegs`, but also cuts `head` short where it meets the start of `procedure` after `fromIndex`. */
export function appendProcedure(head: Leg[], procedure: Leg[], fromIndex: number): Leg[] {
  const entryIndex = head.findIndex((leg, index) => index > fromIndex && leg.ident === procedure[0]?.ident);
  return joinLegs(entryIndex < 0 ? head : head.slice(0, entryIndex + 1), procedure);
}
