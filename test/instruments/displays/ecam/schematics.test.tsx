import { renderDrawing } from './renderDrawing';
import { containsRect, doRectsOverlap } from '../../../../src/domain/geometry/rect';
import { ELECTRICAL_SCHEMATIC } from '../../../../src/instruments/displays/ecam/schematics/electricalSchematic';
import { FUEL_SCHEMATIC } from '../../../../src/instruments/displays/ecam/schematics/fuelSchematic';
import { HYDRAULIC_SCHEMATIC } from '../../../../src/instruments/displays/ecam/schematics/hydraulicSchematic';
import { SCHEMATIC_RECT } from '../../../../src/instruments/displays/ecam/schematics/schematicDrawing';

describe.each([HYDRAULIC_SCHEMATIC, ELECTRICAL_SCHEMATIC, FUEL_SCHEMATIC])(
  'the touch areas of $pageName',
  ({ touchRects }) => {
    const rects = Object.values(touchRects);

    it('lie on the page', () => {
      expect(rects.filter((rect) => !containsRect(SCHEMATIC_RECT, rect))).toEqual([]);
    });

    it('do not overlap', () => {
      expect(
        rects.filter((rect) => rects.some((other) => other !== rect && doRectsOverlap(rect, other))),
      ).toEqual([]);
    });
  },
);

describe('a schematic page', () => {
  it.each([
    [HYDRAULIC_SCHEMATIC, ['greenReservoir'], 'GREEN', ['amber']],
    [HYDRAULIC_SCHEMATIC, ['engine1'], 'GREEN', ['white']],
    [HYDRAULIC_SCHEMATIC, ['bluePump', 'ratOn'], '2500', ['green']],
    [ELECTRICAL_SCHEMATIC, ['generator1'], 'GALLEY SHED', ['white']],
    [ELECTRICAL_SCHEMATIC, ['generator1', 'generator2', 'emergencyGenerator'], 'SHED', ['amber', 'amber']],
    [FUEL_SCHEMATIC, ['leftPump1', 'rightCenterPump'], 'LO', ['amber', 'amber']],
  ])(
    'case %# draws its indication in the colour of its state',
    async (drawing, activeIds, text, expectedColors) => {
      const { getTextColors } = await renderDrawing(drawing.renderPage(new Set(activeIds)));
      expect(getTextColors(text)).toEqual(expectedColors);
    },
  );
});
