import { findContentErrors } from '../../../scripts/content/findContentErrors';
import { readContent } from '../../../scripts/content/readContent';
import { createCondition, createItem } from '../../fixtures/testContent';

// These tests replace steps that the articles, glossary and questions link to.
const content = { ...readContent(), articleFiles: [], glossaryFiles: [], questionFiles: [] };

function findErrorsWithSteps(steps) {
  const [firstFile, ...otherFiles] = content.abnormalFiles;
  return findContentErrors({
    ...content,
    abnormalFiles: [{ ...firstFile, data: { ...firstFile.data, steps } }, ...otherFiles],
  });
}

describe('findContentErrors', () => {
  it('reports a walkthrough key that shows an unintended message', () => {
    const [{ filePath, data }, ...otherFiles] = content.walkthroughFiles;
    const steps = [{ ...data.steps[0], keys: ['ATC_COMM'] }];
    const walkthroughFiles = [{ filePath, data: { ...data, steps } }, ...otherFiles];
    expect(findContentErrors({ ...content, walkthroughFiles })).toEqual([
      expect.stringContaining('shows message "NOT ALLOWED"'),
    ]);
  });

  it.each([
    ['Duplicate stepId "alpha"', [createItem('alpha'), createCondition('fire', [createItem('alpha')])]],
    [
      'Unknown linked procedureId "absent"',
      [{ type: 'link', id: 'link', procedureId: 'absent', text: 'Text' }],
    ],
    ['Unknown controlId "absent"', [createItem('alpha', { controls: [{ controlId: 'absent' }] })]],
    [
      'Unknown positionId "absent"',
      [createItem('alpha', { controls: [{ controlId: 'apu-start', positionId: 'absent' }] })],
    ],
    ['Unknown limitId "absent"', [createItem('alpha', { explanation: '{{limit:absent}}' })]],
    ['Malformed limit reference', [createItem('alpha', { explanation: '{{limit: vmo}}' })]],
    ['Literal weight', [createItem('alpha', { explanation: 'At least 1,500 kg' })]],
    ['exceeds maxLength 32', [createItem('alpha', { challenge: 'x'.repeat(33) })]],
    ['Branch depth 3', [createCondition('one', [createCondition('two', [createCondition('three', [])])])]],
  ])('reports %s', (expectedMessage, steps) => {
    expect(findErrorsWithSteps(steps)).toEqual([expect.stringContaining(expectedMessage)]);
  });
});
