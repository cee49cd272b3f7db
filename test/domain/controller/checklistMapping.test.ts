import { EMPTY_PROGRESS } from '../../../src/domain/checklist/run';
import { findUndoTask, getChecklistCommand } from '../../../src/domain/controller/checklistMapping';
import { createCondition, createItem } from '../../fixtures/testContent';

const TASKS = [createItem('alpha'), createItem('bravo'), createCondition('smoke', []), createItem('charlie')];

describe('getChecklistCommand', () => {
  it('ignores the release of a button', () => {
    expect(getChecklistCommand({ type: 'button', button: 'a', isPressed: false })).toBeUndefined();
  });
});

describe('findUndoTask', () => {
  it.each([
    ['nothing in a new run', [], {}, undefined],
    ['the item that was ticked last, in time', ['bravo', 'alpha'], {}, 'alpha'],
    ['an answer that follows the last tick', ['alpha', 'bravo'], { smoke: 'yes' }, 'smoke'],
    ['an item that follows an answer', ['alpha', 'bravo', 'charlie'], { smoke: 'yes' }, 'charlie'],
    ['no item outside the active path', ['alpha', 'removed'], {}, 'alpha'],
  ])('returns %s', (_name, tickedItemIds, branchSelections, expectedId) => {
    expect(findUndoTask(TASKS, { ...EMPTY_PROGRESS, tickedItemIds, branchSelections })?.id).toBe(expectedId);
  });
});
