import * as fc from 'fast-check';

import { layOutCallouts } from '../../../src/domain/geometry/calloutLayout';
import { getDistanceToRect } from '../../../src/domain/geometry/rect';

const sizeArbitrary = fc.integer({ min: 30, max: 600 });
const fractionArbitrary = fc.integer({ min: 0, max: 90 }).map((percent) => percent / 100);
const layoutArbitrary = fc
  .tuple(
    sizeArbitrary,
    sizeArbitrary,
    fc.array(fc.tuple(fractionArbitrary, fractionArbitrary), { maxLength: 40, size: 'max' }),
  )
  .map(([width, height, fractions]) => {
    const drawing = { x: 0, y: 0, width, height };
    const targets = fractions.map(([x, y]) => ({
      x: x * width,
      y: y * height,
      width: width / 10,
      height: height / 10,
    }));
    return { drawing, ...layOutCallouts(drawing, targets) };
  });

describe('layOutCallouts', () => {
  it('keeps every marker off the drawing', async () => {
    const property = fc.property(layoutArbitrary, ({ drawing, markerCenters, markerRadius }) =>
      markerCenters.every((center) => getDistanceToRect(drawing, center) > markerRadius),
    );
    await fc.assert(property, { seed: 320 });
  });

  it('keeps the markers apart', async () => {
    const property = fc.property(layoutArbitrary, ({ markerCenters, markerRadius }) =>
      markerCenters.every((first, index) =>
        markerCenters
          .slice(index + 1)
          .every((second) => Math.hypot(first.x - second.x, first.y - second.y) >= 2 * markerRadius),
      ),
    );
    await fc.assert(property, { seed: 320 });
  });
});
