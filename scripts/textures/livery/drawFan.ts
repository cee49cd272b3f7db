import { drawPolyline, drawRegion, sampleCurve } from './svgShapes';
import { LIVERY_REGIONS } from '../../../src/scene/aircraft/liveryAtlas';

const BLADE_COUNT = 36;

export function drawFan(): string {
  const blades = Array.from(
    { length: BLADE_COUNT },
    (_, index) =>
      `<path transform="rotate(${(360 * index) / BLADE_COUNT})" fill="#6C6C6E"
        d="M0.3 0Q0.6 0.05 0.9 -0.02L0.9 0.09Q0.6 0.125 0.3 0.03Z"/>`,
  );
  const spiral = sampleCurve((fraction) => {
    const radiusM = 0.03 + 0.17 * fraction;
    return [radiusM * Math.cos(7 * fraction), radiusM * Math.sin(7 * fraction)];
  });
  return drawRegion(LIVERY_REGIONS.fan, '#0C0C0C', [
    ...blades,
    '<circle r="0.31" fill="#303030"/>',
    drawPolyline(spiral, 'stroke="#FFFFFF" stroke-width="0.04" stroke-linecap="round"'),
  ]);
}
