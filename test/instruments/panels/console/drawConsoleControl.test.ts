import { readContent } from '../../../../scripts/content/readContent';
import type { Control } from '../../../../src/domain/flightDeck/panel';
import { getCurrentPosition } from '../../../../src/instruments/panels/controlState';
import { drawControl } from '../../../../src/instruments/panels/drawControl';
import { LIT_COLORS } from '../../../../src/instruments/panels/panelColors';
import type { PanelShape, TextShape } from '../../../../src/instruments/panels/shapes';

const controls = readContent()
  .panelFiles.map(({ data }) => data)
  .filter(({ area }) => area !== 'overhead')
  .flatMap((panel) => panel.controls);

function drawInPosition(controlId: string, positionId?: string, isMirrored = false): PanelShape[] {
  const control = controls.find(({ id }) => id === controlId) as Control;
  const position = getCurrentPosition(control, positionId === undefined ? {} : { [controlId]: positionId });
  return drawControl({ control, frame: control.frame, isMirrored, position });
}

function findText(shapes: PanelShape[], text: string): TextShape {
  return shapes.find((shape) => 'text' in shape && shape.text === text) as TextShape;
}

function getEntriesByPosition({ appearance }: Control): unknown[][] {
  switch (appearance.type) {
    case 'keypad':
      return [appearance.keyIndexes ?? []];
    case 'slotLever':
      return [appearance.stops, appearance.positionLabels];
    case 'trimWheel':
      return [appearance.trimAngles];
    default:
      return [];
  }
}

describe('the controls below the overhead', () => {
  it('have one appearance entry for each position', () => {
    const mismatchedControls = controls.filter((control) =>
      getEntriesByPosition(control).some((entries) => entries.length !== control.positions.length),
    );

    expect(mismatchedControls.map(({ id }) => id)).toEqual([]);
  });

  it('look different in each position that they stay in', () => {
    const ambiguousControls = controls.filter(({ id, positions }) => {
      const drawings = positions
        .filter(({ isMomentary }) => !isMomentary)
        .map((position) => JSON.stringify(drawInPosition(id, position.id)));
      return new Set(drawings).size < drawings.length;
    });

    expect(ambiguousControls.map(({ id }) => id)).toEqual([]);
  });

  it('look different from rest during each momentary action', () => {
    const actionsEqualToRest = controls.flatMap(({ id, positions }) =>
      positions
        .filter(({ isMomentary }) => isMomentary)
        .filter(
          (position) =>
            JSON.stringify(drawInPosition(id, position.id)) === JSON.stringify(drawInPosition(id)),
        )
        .map((position) => position.id),
    );

    expect(new Set(actionsEqualToRest)).toEqual(new Set(['neutral', 'release']));
  });
});

describe('drawConsoleControl', () => {
  it('aligns the thrust lever with the CL mark in the climb detent', () => {
    const shapes = drawInPosition('thrust-lever-1', 'cl');

    expect(Math.abs(findText(shapes, '1').y - findText(shapes, 'CL').y)).toBeLessThan(2);
  });

  it('aligns the flaps lever with the mark of its position', () => {
    const shapes = drawInPosition('flaps-lever', '3');

    expect(findText(shapes, 'FLAPS').y).toBe(findText(shapes, '3').y);
  });

  it('moves an engine master forward when it is on', () => {
    const onY = findText(drawInPosition('engine-master-1', 'on'), 'ENG').y;
    const offY = findText(drawInPosition('engine-master-1', 'off'), 'ENG').y;

    expect(onY).toBeLessThan(offY);
  });

  it.each([
    ['on', true],
    ['off', false],
  ])('sets the bars of an FCU key in position "%s" to lit = %s', (positionId, expectedIsLit) => {
    const shapes = drawInPosition('autopilot-1', positionId);

    expect(shapes.some(({ color }) => color === LIT_COLORS.green)).toBe(expectedIsLit);
  });

  it('labels the mirrored priority light F/O', () => {
    expect(findText(drawInPosition('sidestick-priority-light', undefined, true), 'F/O')).toBeDefined();
  });
});
