import { findHazard } from './hazards';
import type { Pose, Taxiway } from '../airport/airport';
import { getAirport } from '../airport/getAirport';
import { getPoseAt, getSegments, projectPoint, type Segment } from '../airport/polyline';
import { getDistance, movePose, reversePose } from '../airport/pose';
import { getTurnAngleDeg } from '../geometry/polar';
import { getDistanceToRect, type Point } from '../geometry/rect';

/** A reset leaves at least this much room to move off. */
const RESET_CLEARANCE_M = 12;

const KIND_LABELS: Record<Taxiway['kind'], string> = {
  runway: 'Runway',
  taxiway: 'Taxiway',
  exit: 'Taxiway',
  taxilane: 'Taxilane',
  stand: 'Stand',
};

let cachedLines: { taxiway: Taxiway; segments: Segment[] }[] | undefined;

function getTaxiwayLines(): { taxiway: Taxiway; segments: Segment[] }[] {
  cachedLines ??= getAirport().taxiways.map((taxiway) => ({
    taxiway,
    segments: getSegments(taxiway.centerLine),
  }));
  return cachedLines;
}

/** Returns, for example, "Taxiway A", "Runway 09/27" or "Stand 3". */
export function getLocationLabel(point: Point): string {
  const isOnRunway = getDistanceToRect(getAirport().runway.rect, point) === 0;
  const { taxiway } = getTaxiwayLines()
    .filter((line) => (line.taxiway.kind === 'runway') === isOnRunway)
    .map((line) => ({ taxiway: line.taxiway, deviationM: projectPoint(line.segments, point).deviationM }))
    .reduce((nearest, candidate) => (candidate.deviationM < nearest.deviationM ? candidate : nearest));
  return `${KIND_LABELS[taxiway.kind]} ${taxiway.name}`;
}

/** Returns the nearest free stand or pose on a centre line, facing as close to `pose` as there is room for. */
export function findResetPose(pose: Pose): Pose {
  const { taxiways, turns, stands } = getAirport();
  const lines = [
    ...taxiways.filter(({ kind }) => kind !== 'stand').map(({ centerLine }) => centerLine),
    ...turns.filter((turn) => turn.taxiways[1].kind !== 'stand').map(({ points }) => points),
  ];
  const linePoses = lines.map(getSegments).flatMap((segments) => {
    const linePose = getPoseAt(segments, projectPoint(segments, pose.position).distanceM);
    const isAligned = Math.abs(getTurnAngleDeg(pose.headingDeg, linePose.headingDeg)) <= 90;
    const directions = isAligned ? [linePose, reversePose(linePose)] : [reversePose(linePose), linePose];
    return directions.filter(
      (candidate) => !findHazard(candidate) && !findHazard(movePose(candidate, RESET_CLEARANCE_M)),
    );
  });
  const getResetDistance = ({ position }: Pose): number => getDistance(position, pose.position);
  return [...linePoses, ...stands.filter(({ isOccupied }) => !isOccupied)].reduce((nearest, candidate) =>
    getResetDistance(candidate) < getResetDistance(nearest) ? candidate : nearest,
  );
}
