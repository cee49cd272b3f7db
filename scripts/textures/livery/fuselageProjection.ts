import { sampleCurve, type Outline } from './svgShapes';
import { clampValue } from '../../../src/domain/geometry/clampValue';
import { convertToDegrees } from '../../../src/domain/geometry/polar';
import { interpolateValue } from '../../../src/domain/performance/interpolation';
import { FUSELAGE_LENGTH_M, getFuselageSection } from '../../../src/scene/aircraft/airframe/fuselage';
import { getFractions } from '../../../src/scene/aircraft/airframe/surface';

/** Returns the angle from the crown at which the skin has `heightM`. */
export function getSkinAngleDeg(stationM: number, heightM: number): number {
  const { centerHeightM, halfHeightM } = getFuselageSection(clampValue(stationM, 0.001, FUSELAGE_LENGTH_M));
  return convertToDegrees(Math.acos(clampValue((heightM - centerHeightM) / halfHeightM, -1, 1)));
}

/** Projects an outline drawn on the side view, in stations and heights, onto the left half of the skin. */
export function projectOutline(outline: Outline): Outline {
  return outline.flatMap(([stationM, heightM], index) => {
    const [nextStationM, nextHeightM] = outline[(index + 1) % outline.length] ?? [stationM, heightM];
    const edgeLengthM = Math.hypot(nextStationM - stationM, nextHeightM - heightM);
    return getFractions(1 + edgeLengthM / 0.02).map((fraction): [number, number] => {
      const pointStationM = interpolateValue(stationM, nextStationM, fraction);
      return [
        pointStationM,
        getSkinAngleDeg(pointStationM, interpolateValue(heightM, nextHeightM, fraction)),
      ];
    });
  });
}

/** A rounded rectangle on the side view, projected onto the skin. */
export function projectOpening(
  stationM: number,
  heightM: number,
  widthM: number,
  openingHeightM: number,
): Outline {
  const cornerRadiusM = Math.min(0.12, 0.45 * widthM);
  return sampleCurve((fraction) => {
    const getOffsetM = (direction: number, sizeM: number): number =>
      Math.sign(direction) * (sizeM / 2 - cornerRadiusM) + direction * cornerRadiusM;
    const angleRad = 2 * Math.PI * fraction + 0.01;
    const pointStationM = stationM + getOffsetM(Math.cos(angleRad), widthM);
    const pointHeightM = heightM + getOffsetM(Math.sin(angleRad), openingHeightM);
    return [pointStationM, getSkinAngleDeg(pointStationM, pointHeightM)];
  });
}

/** Returns `content`, drawn for the left side, on the right side. */
export function mirrorToRightSide(content: string): string {
  return `<g transform="scale(1 -1)">${content}</g>`;
}
