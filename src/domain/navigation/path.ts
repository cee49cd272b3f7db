import { getBearingDeg, getDistanceNm, projectPosition, type Coordinates } from './coordinates';
import { getDestinationIndex, getLeg, type Leg, type Route } from './route';

/** A leg with its distances from the start of the path. */
export interface PathLeg {
  leg: Leg;
  legIndex: number;
  startPosition: Coordinates;
  startNm: number;
  endNm: number;
  trackDeg: number;
}

/** Measures the legs from `position`, or the FROM waypoint, to the destination. Discontinuities count as direct. */
export function measurePath(route: Route, position = getLeg(route, route.fromIndex).position): PathLeg[] {
  const path: PathLeg[] = [];
  const destinationIndex = getDestinationIndex(route);
  for (let legIndex = route.fromIndex + 1; legIndex <= destinationIndex; legIndex += 1) {
    const leg = getLeg(route, legIndex);
    const startPosition = path.at(-1)?.leg.position ?? position;
    const startNm = getPathLengthNm(path);
    const endNm = startNm + getDistanceNm(startPosition, leg.position);
    path.push({
      leg,
      legIndex,
      startPosition,
      startNm,
      endNm,
      trackDeg: getBearingDeg(startPosition, leg.position),
    });
  }
  return path;
}

export function getPathLengthNm(path: PathLeg[]): number {
  return path.at(-1)?.endNm ?? 0;
}

/** Returns the leg that is active at `distanceNm`, or the last leg beyond the end. */
export function getPathLegAt<Item extends PathLeg>(path: Item[], distanceNm: number): Item {
  const pathLeg = path.find(({ endNm }) => endNm > distanceNm) ?? path.at(-1);
  if (!pathLeg) throw new Error('path has no legs');
  return pathLeg;
}

export function getPositionAt(path: PathLeg[], distanceNm: number): Coordinates {
  const { startPosition, startNm, trackDeg } = getPathLegAt(path, distanceNm);
  return projectPosition(startPosition, trackDeg, distanceNm - startNm);
}
