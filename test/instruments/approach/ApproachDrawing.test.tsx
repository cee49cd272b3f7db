import { render, screen } from '@testing-library/react-native';

import type { Approach } from '../../../src/domain/content/approach';
import { ApproachDrawing } from '../../../src/instruments/approach/ApproachDrawing';
import { ThemeProvider } from '../../../src/ui/ThemeProvider';
import { APPROACHES } from '../../fixtures/testApproaches';

async function renderDrawing(approach: Approach) {
  await render(
    <ThemeProvider preference="dark" textScale={1}>
      <ApproachDrawing approach={approach} width={326} />
    </ThemeProvider>,
  );
}

describe.each(APPROACHES)('ApproachDrawing for $id', (approach) => {
  it('has a text alternative', async () => {
    await renderDrawing(approach);
    expect(screen.getByRole('img', { name: approach.drawing.alternativeText })).toBeTruthy();
  });

  it('numbers one marker for each point', async () => {
    await renderDrawing(approach);
    const markerTexts = screen.container.queryAll(({ props }) => /^\d$/.test(props.content));
    expect(markerTexts.map(({ props }) => Number(props.content))).toEqual(
      approach.drawing.points.map((_, index) => index + 1),
    );
  });

  it('mounts fewer than 120 native nodes', async () => {
    await renderDrawing(approach);
    expect(screen.container.queryAll(() => true).length).toBeLessThan(120);
  });
});
