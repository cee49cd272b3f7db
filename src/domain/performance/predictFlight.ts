import { flyIncrement } from './flyIncrement';
import { getProfileAltitudeFt, restrictLegs, type RestrictedLeg } from './legRestrictions';
import type { PerformanceModel } from './performanceModel';
import {
  findAltitudeCrossing,
  getPointAt,
  type FlightPoint,
  type Prediction,
  type PredictionInput,
  type Progress,
  type PseudoWaypoint,
  type StepStatus,
} from './prediction';
import {
  DECELERATION_DISTANCE_NM,
  getSpeedSchedule,
  getWeightKg,
  predictSpeeds,
  predictWind,
} from './predictSpeeds';
import { getDescentWindFactor, getHeadwindKt } from './wind';
import { getBearingDeg } from '../navigation/coordinates';
import { getPathLegAt, getPathLengthNm, measurePath } from '../navigation/path';

const DISTANCE_TOLERANCE_NM = 1e-6;
const MIN_STEP_LENGTH_NM = 50;

/** Uses the zero fuel weight, so that the top of descent stays put as fuel burns. */
function getDescentGradientFtPerNm(model: PerformanceModel, input: PredictionInput): number {
  const trackDeg = getBearingDeg(input.route.origin.position, input.route.destination.position);
  const headwindKt = getHeadwindKt(
    predictWind(input, 'descent', input.cruiseAltitudeFt / 2, trackDeg),
    trackDeg,
  );
  const weightKg = input.zeroFuelWeightKg;
  const { airspeedKt } = getSpeedSchedule(model, input, 'descent', { weightKg, headwindKt });
  return model.getDescentGradientFtPerNm(weightKg, airspeedKt) / getDescentWindFactor(headwindKt);
}

/** Returns the pseudo waypoints that mark a speed change. */
function findSpeedChanges(input: PredictionInput, points: FlightPoint[], lengthNm: number): PseudoWaypoint[] {
  const climbLimit = input.climbSpeedLimits[0];
  const descentLimit = input.descentSpeedLimits[0];
  const decelerationNm = lengthNm - DECELERATION_DISTANCE_NM;
  const limitPoints = [
    climbLimit && findAltitudeCrossing(points, climbLimit.belowAltitudeFt, 'climb'),
    descentLimit && findAltitudeCrossing(points, descentLimit.belowAltitudeFt, 'descent'),
  ];
  return [
    ...limitPoints.flatMap((point) => (point ? [{ ident: 'LIM' as const, point }] : [])),
    ...(decelerationNm > 0 ? [{ ident: 'DECEL' as const, point: getPointAt(points, decelerationNm) }] : []),
  ];
}

/** Integrates altitude, time and fuel along the route. The first speed limit of each list is marked LIM. */
export function predictFlight(model: PerformanceModel, input: PredictionInput): Prediction {
  const { position, stage: startStage, ...startProgress } = input.start;
  const path = measurePath(input.route, position);
  const legs = restrictLegs(input.route, path, getDescentGradientFtPerNm(model, input));
  const lengthNm = getPathLengthNm(path);
  const pointsByLegIndex = new Map<number, FlightPoint>();
  const stepStatusesByLegIndex = new Map<number, StepStatus>();
  const pseudoWaypoints: PseudoWaypoint[] = [];
  let stage = startStage;
  let cruiseAltitudeFt = input.cruiseAltitudeFt;

  function createPoint(progress: Progress, leg: RestrictedLeg, maxSpeedKt = leg.maxSpeedKt): FlightPoint {
    const distanceToGoNm = lengthNm - progress.distanceNm;
    const speeds = predictSpeeds(model, input, {
      stage,
      progress,
      trackDeg: leg.trackDeg,
      maxSpeedKt,
      distanceToGoNm,
    });
    const { distanceNm, altitudeFt, timeMin, fuelKg } = progress;
    return { distanceNm, altitudeFt, timeMin, fuelKg, speeds };
  }

  function getStepStatus(stepPoint: Progress, stepAltitudeFt: number): StepStatus {
    if (stepAltitudeFt > model.getMaximumAltitudeFt(getWeightKg(input, stepPoint.fuelKg)))
      return 'aboveMaximum';
    const endNm = stepPoint.distanceNm + MIN_STEP_LENGTH_NM;
    const endsBeforeDescent = getProfileAltitudeFt(getPathLegAt(legs, endNm), endNm) >= stepAltitudeFt;
    return stage === 'cruise' && endsBeforeDescent && stepAltitudeFt !== cruiseAltitudeFt
      ? 'accepted'
      : 'ignored';
  }

  const firstLeg = getPathLegAt(legs, 0);
  const start = createPoint({ ...startProgress, distanceNm: 0 }, firstLeg);
  const points = [start];
  let point = start;

  for (const leg of legs) {
    while (leg.endNm - point.distanceNm > DISTANCE_TOLERANCE_NM) {
      const { progress, reachesTopOfDescent } = flyIncrement(model, input, point, {
        stage,
        cruiseAltitudeFt,
        leg,
      });
      const reachesTopOfClimb =
        point.altitudeFt < cruiseAltitudeFt && progress.altitudeFt >= cruiseAltitudeFt;
      if (stage === 'climb' && progress.altitudeFt >= cruiseAltitudeFt) stage = 'cruise';
      point = createPoint(progress, leg);
      points.push(point);
      if (reachesTopOfClimb) pseudoWaypoints.push({ ident: 'T/C', point });
      if (reachesTopOfDescent) {
        pseudoWaypoints.push({ ident: 'T/D', point });
        stage = 'descent';
      }
    }

    const { speedConstraintKt = Infinity, stepAltitudeFt } = leg.leg;
    if (speedConstraintKt < point.speeds.airspeedKt) point = createPoint(point, leg, speedConstraintKt);
    pointsByLegIndex.set(leg.legIndex, point);
    if (stepAltitudeFt === undefined) continue;

    const stepStatus = getStepStatus(point, stepAltitudeFt);
    stepStatusesByLegIndex.set(leg.legIndex, stepStatus);
    if (stepStatus === 'accepted') {
      const stepPoint = { ...point, distanceNm: leg.endNm };
      pseudoWaypoints.push({ ident: stepAltitudeFt > cruiseAltitudeFt ? 'S/C' : 'S/D', point: stepPoint });
      cruiseAltitudeFt = stepAltitudeFt;
    }
  }

  return {
    path,
    points,
    start,
    destination: point,
    pointsByLegIndex,
    stepStatusesByLegIndex,
    pseudoWaypoints: [...pseudoWaypoints, ...findSpeedChanges(input, points, lengthNm)].sort(
      (a, b) => a.point.distanceNm - b.point.distanceNm,
    ),
    verticalDeviationFt: start.altitudeFt - Math.min(cruiseAltitudeFt, firstLeg.profileStartFt),
  };
}
