import { createContentLibrary } from '../../src/content/createContentLibrary';
import { contentManifest } from '../../src/content/manifest.generated';
import { getInitialPositions } from '../../src/content/procedureControls';
import { getPositionId } from '../../src/domain/flightDeck/controlPositions';
import { getCenter } from '../../src/domain/geometry/rect';
import {
  answerCondition,
  isPractisable,
  operateControl,
  startFlowPractice,
} from '../../src/domain/practice/flowPractice';
import { loadAllProcedures } from '../fixtures/testContent';

const content = createContentLibrary(contentManifest);
const deck = content.getFlightDeck();

/** Follows the data to the end of every branch, finding each control by a tap on its centre. */
function practiseAllBranches(practice) {
  const { currentTask, pendingActions } = practice;
  if (!currentTask) return [practice];
  if (currentTask.type === 'condition') {
    return currentTask.branches.flatMap(({ id }) => practiseAllBranches(answerCondition(practice, id)));
  }
  const [{ controlId, positionId: listedPositionId, isUnchanged }] = pendingActions;
  const { control } = deck.findControlAt(getCenter(deck.getControl(controlId).rect), 0);
  const positionId = isUnchanged ? getPositionId(control, practice.positions) : listedPositionId;
  const nextPractice = operateControl(deck, practice, { controlId: control.id, positionId });
  return nextPractice.errors.length > 0 ? [nextPractice] : practiseAllBranches(nextPractice);
}

describe('flow practice on the bundled content', () => {
  it.each(loadAllProcedures().filter(isPractisable))('completes $id without an error', (procedure) => {
    const practice = startFlowPractice(procedure.steps, getInitialPositions(content, procedure));
    expect(practice.currentTask).toBeDefined();
    expect(practiseAllBranches(practice).flatMap(({ errors }) => errors)).toEqual([]);
  });

  it('starts the descent with the aircraft in its cruise configuration', () => {
    expect(getInitialPositions(content, content.getProcedure('descent-flow'))).toMatchObject({
      'thrust-lever-1': 'cl',
      'apu-master-sw': 'off',
      'tcas-mode': 'ta-ra',
    });
  });
});
