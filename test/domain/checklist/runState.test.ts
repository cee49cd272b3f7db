import {
  EMPTY_PROGRESS,
  setBranchSelection,
  setItemTicked,
  skipStep,
} from '../../../src/domain/checklist/run';
import { getRunState } from '../../../src/domain/checklist/runState';
import { createCondition, createItem } from '../../fixtures/testContent';

const ITEMS = [createItem('alpha'), { type: 'note', id: 'note', text: 'Note' }, createItem('bravo')];
const BRANCHED = [createCondition('fire', [createItem('agent')], [createItem('monitor')])];

describe('getRunState', () => {
  it.each([
    [[], 'notStarted'],
    [['removed-item'], 'notStarted'],
    [['bravo'], 'inProgress'],
    [['alpha', 'bravo'], 'complete'],
  ])('returns for the ticks %j the status %s', (tickedItemIds, expectedStatus) => {
    expect(getRunState(ITEMS, { ...EMPTY_PROGRESS, tickedItemIds }).status).toBe(expectedStatus);
  });

  it('does not count a tick in a branch that was not taken', () => {
    const progress = setBranchSelection(setItemTicked(EMPTY_PROGRESS, 'agent', true), 'fire', 'no');
    expect([...getRunState(BRANCHED, progress).doneTaskIds]).toEqual(['fire']);
  });

  it('treats an answer whose branch was removed as unanswered', () => {
    const progress = setBranchSelection(EMPTY_PROGRESS, 'fire', 'removed-branch');
    expect(getRunState(BRANCHED, progress).currentTask.id).toBe('fire');
  });

  it('cycles through the skipped items when no other item is open', () => {
    const progress = ['alpha', 'bravo', 'alpha'].reduce(skipStep, EMPTY_PROGRESS);
    expect(getRunState(ITEMS, progress).currentTask.id).toBe('bravo');
  });
});
