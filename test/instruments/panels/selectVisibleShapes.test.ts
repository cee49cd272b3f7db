import type { PanelMarking } from '../../../src/domain/flightDeck/appearance';
import { selectVisibleShapes, type PanelView } from '../../../src/instruments/panels/selectVisibleShapes';
import { createPanel } from '../../fixtures/testPanels';

const VIEW: PanelView = {
  panels: [createPanel()],
  positions: {},
  visibleRect: { x: 0, y: 0, width: 100, height: 40 },
  pixelsPerMm: 3,
};

function createLabel(text: string, size: number): PanelMarking {
  return { type: 'label', text, size, x: 50, y: 20 };
}

function getVisibleTexts(markings: PanelMarking[], overrides: Partial<PanelView> = {}): string[] {
  const shapes = selectVisibleShapes({
    ...VIEW,
    panels: [createPanel({ controls: [], markings })],
    ...overrides,
  });
  return shapes.flatMap((shape) => ('text' in shape ? [shape.text] : []));
}

describe('selectVisibleShapes', () => {
  it('returns nothing for a placement outside visibleRect', () => {
    expect(selectVisibleShapes({ ...VIEW, visibleRect: { x: 100, y: 0, width: 50, height: 50 } })).toEqual(
      [],
    );
  });

  it('culls a text outside visibleRect on a visible panel', () => {
    expect(
      getVisibleTexts([createLabel('FUEL', 4)], { visibleRect: { x: 0, y: 0, width: 20, height: 40 } }),
    ).toEqual([]);
  });

  it('drops a text that is too small to read', () => {
    expect(getVisibleTexts([createLabel('SMALL', 3), createLabel('LARGE', 6)], { pixelsPerMm: 0.5 })).toEqual(
      ['LARGE'],
    );
  });

  it('drops every text of the smallest size when the node budget is exceeded', () => {
    const smallLabels = Array.from({ length: 300 }, () => createLabel('SMALL', 3));

    expect(getVisibleTexts([...smallLabels, createLabel('LARGE', 4)])).toEqual(['LARGE']);
  });

  it('returns the shapes in layer order', () => {
    const layers = selectVisibleShapes(VIEW).map(({ layer }) => layer);

    expect(layers).toEqual([...layers].sort((first, second) => first - second));
  });
});
