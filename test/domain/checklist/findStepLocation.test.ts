import { getActivePath } from '../../../src/domain/checklist/activePath';
import { findStepLocation } from '../../../src/domain/checklist/findStepLocation';
import { createCondition, createItem } from '../../fixtures/testContent';

const STEPS = [
  createItem('alpha'),
  createCondition('fire', [createCondition('smoke', [], [createItem('bravo')])]),
];

describe('findStepLocation', () => {
  it.each([
    ['its own row for a step on the path', 'alpha', {}, 'alpha', []],
    ['the unanswered condition for a step below it', 'bravo', {}, 'fire', ['Yes to fire', 'No to smoke']],
    ['the innermost condition on the path', 'bravo', { fire: 'yes', smoke: 'yes' }, 'smoke', ['No to smoke']],
    ['its own row once its branch is taken', 'bravo', { fire: 'yes', smoke: 'no' }, 'bravo', []],
  ])('returns %s', (_, stepId, branchSelections, rowId, branchLabels) => {
    const location = findStepLocation(getActivePath(STEPS, branchSelections), stepId);
    expect(location).toMatchObject({ step: { id: stepId }, rowId, branchLabels });
  });

  it('returns undefined for a step that an update removed', () => {
    expect(findStepLocation(getActivePath(STEPS, {}), 'absent')).toBeUndefined();
  });
});
