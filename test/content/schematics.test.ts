import { createContentLibrary } from '../../src/content/createContentLibrary';
import { contentManifest } from '../../src/content/manifest.generated';
import { ELECTRICAL_MODEL } from '../../src/domain/systems/electrical/electricalModel';
import { FUEL_MODEL } from '../../src/domain/systems/fuel/fuelModel';
import { HYDRAULIC_MODEL } from '../../src/domain/systems/hydraulic/hydraulicModel';
import { listCombinations } from '../fixtures/systemModels';

const content = createContentLibrary(contentManifest);

describe.each([HYDRAULIC_MODEL, ELECTRICAL_MODEL, FUEL_MODEL])('the $articleId schematic', (model) => {
  const assessments = listCombinations(model).map(model.assess);

  it('links only to procedures that exist', () => {
    const procedureIds = new Set(assessments.flatMap((assessment) => assessment.procedureIds));
    expect([...procedureIds].filter((id) => !content.findSummary(id))).toEqual([]);
  });

  it('links to an article that exists', () => {
    expect(content.hasContent({ kind: 'article', id: model.articleId, itemId: null })).toBe(true);
  });

  it('cites only limits that exist', () => {
    const texts = new Set(assessments.flatMap(({ supplies, advice }) => [...supplies, ...advice]));
    expect(content.resolveLimits([...texts], 'kg').join()).not.toContain('{{');
  });

  it('starts with nothing lost', () => {
    expect(model.assess(new Set())).toMatchObject({ severity: 'normal', losses: [], procedureIds: [] });
  });
});
