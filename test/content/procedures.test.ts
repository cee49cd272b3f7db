import { contentManifest } from '../../src/content/manifest.generated';
import { EMPTY_PROGRESS, setBranchSelection, setItemTicked } from '../../src/domain/checklist/run';
import { getRunState } from '../../src/domain/checklist/runState';
import { flattenSteps, isTaskStep } from '../../src/domain/content/procedure';
import { FLIGHT_DATA_FIELDS } from '../../src/domain/flightData/flightData';
import { loadAllProcedures } from '../fixtures/testContent';

const procedures = loadAllProcedures();
const allItems = procedures
  .flatMap(({ steps }) => flattenSteps(steps))
  .filter((step) => step.type === 'item');

/** Completes the current task until none is left, forking at each condition. Returns every final state. */
function advanceAllBranches(steps, progress) {
  const state = getRunState(steps, progress);
  const task = state.currentTask;
  if (!task) return [state];
  if (task.type === 'item') return advanceAllBranches(steps, setItemTicked(progress, task.id, true));
  return task.branches.flatMap(({ id }) =>
    advanceAllBranches(steps, setBranchSelection(progress, task.id, id)),
  );
}

describe('the procedures', () => {
  it.each(procedures)('advance through every branch of $id to Complete', ({ steps }) => {
    const finalStates = advanceAllBranches(steps, EMPTY_PROGRESS);
    const visitedTaskIds = new Set(finalStates.flatMap((state) => [...state.doneTaskIds]));
    expect(new Set(finalStates.map((state) => state.status))).toEqual(new Set(['complete']));
    expect(visitedTaskIds).toEqual(
      new Set(
        flattenSteps(steps)
          .filter(isTaskStep)
          .map((task) => task.id),
      ),
    );
  });

  it('use every flight data field', () => {
    expect(new Set(allItems.flatMap((item) => item.flightDataFields ?? []))).toEqual(
      new Set(FLIGHT_DATA_FIELDS),
    );
  });

  it('have a pronunciation for every abbreviation without a vowel', () => {
    const terms = Object.keys(contentManifest.loadPronunciations()).flatMap((term) => term.split(/[ /-]/));
    const abbreviations = allItems.flatMap(
      (item) => `${item.challenge} ${item.response}`.match(/\b[B-DF-HJ-NP-TV-XZ]{2,}\b/g) ?? [],
    );
    expect(abbreviations.filter((abbreviation) => !terms.includes(abbreviation))).toEqual([]);
  });
});
