import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { renderDrawing } from './renderDrawing';
import type { DisplayGuide } from '../../../../src/domain/content/displayGuide';
import { ECAM_DRAWINGS } from '../../../../src/instruments/displays/ecam/ecamDrawings';

const GUIDE_DIRECTORY = path.join(__dirname, '../../../../content/displays');
const MAX_NODE_COUNT = 300;

const guides = readdirSync(GUIDE_DIRECTORY)
  .map((fileName) => JSON.parse(readFileSync(path.join(GUIDE_DIRECTORY, fileName), 'utf8')) as DisplayGuide)
  .filter(({ group }) => group === 'ecam');

const drawings = Object.entries(ECAM_DRAWINGS).flatMap(([displayId, renderers]) =>
  Object.entries(renderers).map(([situationId, renderSituation]) => ({
    name: `${displayId}/${situationId}`,
    renderSituation,
  })),
);

describe('ECAM_DRAWINGS', () => {
  it('has exactly one renderer for each guide situation', () => {
    const expectedNames = guides.flatMap(({ id, situations }) =>
      situations.map((situation) => `${id}/${situation.id}`),
    );

    expect(drawings.map(({ name }) => name).sort()).toEqual(expectedNames.sort());
  });

  it.each(drawings)('draws $name within the native node budget', async ({ renderSituation }) => {
    const { nodeCount } = await renderDrawing(renderSituation());

    expect(nodeCount).toBeLessThanOrEqual(MAX_NODE_COUNT);
  });
});
