import { doRectsOverlap } from '../../../src/domain/geometry/rect';
import { MARKER_RADIUS } from '../../../src/instruments/approach/elements';
import { layOutDrawing } from '../../../src/instruments/approach/layOutDrawing';
import { APPROACHES } from '../../fixtures/testApproaches';

const WIDTHS = Array.from({ length: 41 }, (_, index) => 256 + 10 * index);

function listPairs<Item>(items: Item[]): [Item, Item][] {
  return items.flatMap((first, index) =>
    items.slice(index + 1).map((second): [Item, Item] => [first, second]),
  );
}

describe.each(APPROACHES)('layOutDrawing for $id, from 256 to 656 dp', ({ drawing }) => {
  const layouts = WIDTHS.map((width) => ({ width, ...layOutDrawing(drawing, width) }));

  it('places every label', () => {
    const omittedLabels = layouts.flatMap(({ width, elements, labels }) =>
      elements
        .filter((element) => element.type === 'label')
        .filter(({ text, role }) => !labels.some((label) => label.text === text && label.role === role))
        .map(({ text }) => ({ width, text })),
    );
    expect(omittedLabels).toEqual([]);
  });

  it('overlaps no two labels', () => {
    const pairs = layouts.flatMap(({ labels }) => listPairs(labels));
    expect(pairs.filter(([first, second]) => doRectsOverlap(first.rect, second.rect))).toEqual([]);
  });

  it('overlaps no two markers', () => {
    const distances = layouts
      .flatMap(({ elements }) => listPairs(elements.filter((element) => element.type === 'marker')))
      .map(([first, second]) =>
        Math.hypot(first.center.x - second.center.x, first.center.y - second.center.y),
      );
    expect(Math.min(...distances)).toBeGreaterThan(2 * MARKER_RADIUS);
  });
});
