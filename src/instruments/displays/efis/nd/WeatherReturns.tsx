import type { ReactElement } from 'react';

import { movePosition, projectPosition, type MapProjection } from './mapProjection';
import type { MapPosition, Weather, WeatherCell } from './ndProps';
import { convertToRadians } from '../../../../domain/geometry/polar';
import { createPolygonPath } from '../../../paths';
import type { DisplayColor } from '../../displayDrawing';
import { DisplayText } from '../../DisplayText';
import { clipPolygon } from '../drawing/clipping';
import { listTickValues } from '../drawing/scales';
import { Shape } from '../drawing/Shape';

const CONTOURS: { intensity: WeatherCell['peakIntensity']; color: DisplayColor; radiusRatio: number }[] = [
  { intensity: 'light', color: 'green', radiusRatio: 1 },
  { intensity: 'moderate', color: 'yellow', radiusRatio: 0.62 },
  { intensity: 'heavy', color: 'red', radiusRatio: 0.33 },
];
/** `[cycles, amplitude]` of the waves that make a contour irregular. */
const HARMONICS = [
  [2, 0.14],
  [3, 0.12],
  [5, 0.07],
  [9, 0.05],
  [17, 0.03],
  [29, 0.025],
] as const;
const CONTOUR_BEARINGS_DEG = listTickValues(178, 178, 4);

/** The phases derive from the radius, so a cell keeps its shape as the map moves. */
function createContour(cell: WeatherCell, radiusRatio: number): MapPosition[] {
  const phase = cell.radiusNm + radiusRatio / 2;
  return CONTOUR_BEARINGS_DEG.map((bearingDeg) => {
    const distortion = HARMONICS.reduce(
      (sum, [cycles, amplitude]) =>
        sum + amplitude * Math.sin(cycles * (convertToRadians(bearingDeg) + phase) + cycles ** 2),
      1,
    );
    return movePosition(cell, bearingDeg, cell.radiusNm * radiusRatio * distortion);
  });
}

export function WeatherReturns({
  cells,
  tiltDeg,
  projection,
}: Weather & { projection: MapProjection }): ReactElement {
  return (
    <>
      {CONTOURS.map(({ color, radiusRatio }, level) => {
        const intensities = CONTOURS.slice(level).map(({ intensity }) => intensity);
        const outlines = cells
          .filter(({ peakIntensity }) => intensities.includes(peakIntensity))
          .map((cell) =>
            createContour(cell, radiusRatio).map((position) => projectPosition(position, projection)),
          );
        return (
          <Shape
            key={color}
            path={outlines.map((outline) => createPolygonPath(clipPolygon(outline, projection.clipWindow)))}
            fill={color}
          />
        );
      })}
      <DisplayText
        text={`${tiltDeg < 0 ? '' : '+'}${tiltDeg.toFixed(1)}°`}
        x={594}
        y={508}
        size={19}
        color="cyan"
        anchor="end"
      />
    </>
  );
}
