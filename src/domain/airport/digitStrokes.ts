import type { MarkingColor, MarkingStroke, Pose } from './airport';
import { getOffsetPoint } from './pose';

const GRID_WIDTH = 4;
const GRID_HEIGHT = 9;

/** One stroke for each digit. A vertex is two figures, column and row, from the bottom left. */
const DIGIT_VERTICES: Record<string, string> = {
  '0': '20 30 41 48 39 19 08 01 10 20',
  '1': '17 29 20',
  '2': '07 08 19 39 48 46 02 00 40',
  '3': '08 19 39 48 46 25 44 41 30 10 01',
  '4': '30 39 03 43',
  '5': '49 09 05 35 44 41 30 10 01',
  '6': '39 06 01 10 30 41 44 35 05',
  '7': '09 49 10',
  '8': '25 06 08 19 39 48 46 04 01 10 30 41 44 25',
  '9': '10 43 48 39 19 08 05 14 44',
};

interface DigitStyle {
  heightM: number;
  widthM: number;
  gapM: number;
  strokeWidthM: number;
  color: MarkingColor;
}

/** Centres `digits` on `base`, which is at their foot and points to their top. */
export function createDigitStrokes(digits: string, base: Pose, style: DigitStyle): MarkingStroke[] {
  const { heightM, widthM, gapM, strokeWidthM, color } = style;
  const leftM = -(digits.length * (widthM + gapM) - gapM) / 2;
  return [...digits].map((digit, index) => {
    const vertices = DIGIT_VERTICES[digit];
    if (!vertices) throw new Error(`No stroke for digit "${digit}" of "${digits}"`);
    const points = vertices
      .split(' ')
      .map(([column, row]) =>
        getOffsetPoint(
          base,
          strokeWidthM / 2 + (Number(row) / GRID_HEIGHT) * (heightM - strokeWidthM),
          leftM +
            index * (widthM + gapM) +
            strokeWidthM / 2 +
            (Number(column) / GRID_WIDTH) * (widthM - strokeWidthM),
        ),
      );
    return { points, widthM: strokeWidthM, color };
  });
}
