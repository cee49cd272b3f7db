import { interpolateValue } from './interpolation';
import { clampValue } from '../geometry/clampValue';
import { getDistanceNm } from '../navigation/coordinates';
import { THRESHOLD_CROSSING_HEIGHT_FT, type AltitudeConstraint } from '../navigation/navigationDatabase';
import type { PathLeg } from '../navigation/path';
import type { Leg, Route } from '../navigation/route';

/** A leg with the constraints of the whole route applied to it. */
export interface RestrictedLeg extends PathLeg {
  climbCeilingFt: number;
  maxSpeedKt: number;
  /** The descent profile, which continues above the cruise altitude. */
  profileStartFt: number;
  profileEndFt: number;
}

const CONSTRAINT_TOLERANCE_FT = 250;

/** Tells whether a constraint on `leg` applies to the climb. Otherwise it applies to the descent. */
export function isClimbLeg({ origin, destination }: Route, { segment, position }: Leg): boolean {
  if (segment !== 'enroute') return segment === 'origin' || segment === 'departure';
  return getDistanceNm(position, origin.position) < getDistanceNm(position, destination.position);
}

function applyConstraint(altitudeFt: number, constraint: AltitudeConstraint | undefined): number {
  if (!constraint) return altitudeFt;
  return clampValue(
    altitudeFt,
    constraint.type === 'atOrBelow' ? -Infinity : constraint.altitudeFt,
    constraint.type === 'atOrAbove' ? Infinity : constraint.altitudeFt,
  );
}

export function isConstraintMet(altitudeFt: number, constraint: AltitudeConstraint): boolean {
  return Math.abs(applyConstraint(altitudeFt, constraint) - altitudeFt) <= CONSTRAINT_TOLERANCE_FT;
}

/** A climb speed constraint holds up to its waypoint, and a descent one from its waypoint on. */
function getMaxSpeedsKt(route: Route, path: PathLeg[]): number[] {
  const constraints = route.legs.flatMap((leg, index) =>
    leg.speedConstraintKt ? [{ index, speedKt: leg.speedConstraintKt, isClimb: isClimbLeg(route, leg) }] : [],
  );
  return path.map(({ legIndex }) =>
    Math.min(
      ...constraints
        .filter(({ index, isClimb }) => (isClimb ? index >= legIndex : index < legIndex))
        .map(({ speedKt }) => speedKt),
    ),
  );
}

/** Works backward from the threshold, at `gradientFtPerNm` wherever no constraint shapes the descent. */
export function restrictLegs(route: Route, path: PathLeg[], gradientFtPerNm: number): RestrictedLeg[] {
  const maxSpeedsKt = getMaxSpeedsKt(route, path);
  const restrictedLegs: RestrictedLeg[] = [];
  let climbCeilingFt = Infinity;
  let profileEndFt = route.destination.elevationFt + THRESHOLD_CROSSING_HEIGHT_FT;

  for (const [index, pathLeg] of [...path.entries()].reverse()) {
    const { leg, startNm, endNm } = pathLeg;
    if (leg.altitudeConstraint && isClimbLeg(route, leg)) {
      climbCeilingFt = Math.min(climbCeilingFt, applyConstraint(Infinity, leg.altitudeConstraint));
    }
    const previousLeg = path[index - 1]?.leg;
    const startConstraint =
      previousLeg?.altitudeConstraint && !isClimbLeg(route, previousLeg)
        ? previousLeg.altitudeConstraint
        : undefined;
    const profileStartFt = applyConstraint(
      profileEndFt + gradientFtPerNm * (endNm - startNm),
      startConstraint,
    );
    const maxSpeedKt = maxSpeedsKt[index] ?? Infinity;
    restrictedLegs.unshift({ ...pathLeg, climbCeilingFt, maxSpeedKt, profileStartFt, profileEndFt });
    profileEndFt = profileStartFt;
  }
  return restrictedLegs;
}

export function getProfileAltitudeFt(leg: RestrictedLeg, distanceNm: number): number {
  const lengthNm = leg.endNm - leg.startNm;
  const fraction = lengthNm === 0 ? 1 : (distanceNm - leg.startNm) / lengthNm;
  return interpolateValue(leg.profileStartFt, leg.profileEndFt, fraction);
}
