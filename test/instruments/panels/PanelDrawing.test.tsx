import { render } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import type { ReactElement } from 'react';
import Svg from 'react-native-svg';

import { getPanelRect } from '../../../src/domain/flightDeck/deckGeometry';
import type { ControlPositions, Panel } from '../../../src/domain/flightDeck/panel';
import { getBoundingRect } from '../../../src/domain/geometry/rect';
import { DeckOverviewDrawing } from '../../../src/instruments/panels/DeckOverviewDrawing';
import { PanelDrawing } from '../../../src/instruments/panels/PanelDrawing';
import { createPanel } from '../../fixtures/testPanels';

interface HostNode {
  type: string;
  props: { d?: string; y?: unknown[] };
  children: HostNode[] | null;
}

const PANELS: Panel[] = readdirSync('content/panels').map((fileName) =>
  JSON.parse(readFileSync(`content/panels/${fileName}`, 'utf8')),
);
const DECK_RECT = getBoundingRect(
  PANELS.flatMap((panel) => panel.placements.map((placement) => getPanelRect(panel, placement))),
);

function getDescendants(node: HostNode): HostNode[] {
  return (node.children ?? []).flatMap((child) => [child, ...getDescendants(child)]);
}

async function renderHostNodes(drawing: ReactElement): Promise<HostNode[]> {
  const view = await render(<Svg>{drawing}</Svg>);
  const nodes = getDescendants(view.toJSON() as unknown as HostNode);
  await view.unmount();
  return nodes;
}

/** Puts every control that has a position at `positionIndex` in it. */
function selectPositions(positionIndex: number): ControlPositions {
  const controls = PANELS.flatMap((panel) => panel.controls);
  return Object.fromEntries(
    controls.flatMap(({ id, positions }) =>
      positions.slice(positionIndex, positionIndex + 1).map((position) => [id, position.id]),
    ),
  );
}

describe('PanelDrawing', () => {
  it('mounts fewer than 600 native nodes for any view of the deck', async () => {
    const visibleRectArbitrary = fc.record({
      x: fc.integer({ min: Math.floor(DECK_RECT.x), max: 0 }),
      y: fc.integer({ min: Math.floor(DECK_RECT.y), max: 800 }),
      width: fc.integer({ min: 300, max: 2000 }),
      height: fc.integer({ min: 300, max: 3000 }),
    });
    const pixelsPerMmArbitrary = fc.double({ min: 0.1, max: 8, noNaN: true });

    await fc.assert(
      fc.asyncProperty(
        visibleRectArbitrary,
        pixelsPerMmArbitrary,
        fc.nat(3),
        async (visibleRect, pixelsPerMm, positionIndex) => {
          const positions = selectPositions(positionIndex);
          const nodes = await renderHostNodes(
            <PanelDrawing
              panels={PANELS}
              positions={positions}
              visibleRect={visibleRect}
              pixelsPerMm={pixelsPerMm}
            />,
          );

          expect(nodes.length).toBeLessThan(600);
        },
      ),
      { seed: 320, numRuns: 25 },
    );
  });

  it.each([0, 1, 2, 3, 4, 5])(
    'draws only finite coordinates with every control in position %i',
    async (positionIndex) => {
      const nodes = await renderHostNodes(
        <PanelDrawing
          panels={PANELS}
          positions={selectPositions(positionIndex)}
          visibleRect={DECK_RECT}
          pixelsPerMm={0.1}
        />,
      );

      expect(nodes.filter(({ props }) => /NaN|Infinity|undefined/.test(props.d ?? ''))).toEqual([]);
    },
  );

  it('draws a vertical label as one text with a coordinate for each letter', async () => {
    const panel = createPanel({
      controls: [],
      markings: [{ type: 'label', text: 'AIR COND', x: 5, y: 20, isVertical: true }],
    });

    const nodes = await renderHostNodes(
      <PanelDrawing
        panels={[panel]}
        positions={{}}
        visibleRect={getPanelRect(panel, panel.placements[0])}
        pixelsPerMm={3}
      />,
    );

    expect(nodes.filter(({ type }) => type === 'RNSVGText').map(({ props }) => props.y?.length)).toEqual([7]);
  });
});

describe('DeckOverviewDrawing', () => {
  it('mounts fewer than 40 native nodes for the whole deck', async () => {
    expect((await renderHostNodes(<DeckOverviewDrawing panels={PANELS} />)).length).toBeLessThan(40);
  });
});
