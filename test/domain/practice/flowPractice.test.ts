import { contentManifest } from '../../../src/content/manifest.generated';
import { createFlightDeck } from '../../../src/domain/flightDeck/flightDeck';
import { operateControl, startFlowPractice } from '../../../src/domain/practice/flowPractice';
import { createItem } from '../../fixtures/testContent';

const deck = createFlightDeck(contentManifest.loadPanels());
const MASTER_ON = { controlId: 'apu-master-sw', positionId: 'on' };
const MASTER_OFF = { controlId: 'apu-master-sw', positionId: 'off' };
const START_ON = { controlId: 'apu-start', positionId: 'on' };

function practise(expectedActions, actualActions, itemFields = {}) {
  const practice = startFlowPractice([createItem('item', { controls: expectedActions, ...itemFields })], {});
  return actualActions.reduce((state, action) => operateControl(deck, state, action), practice);
}

describe('operateControl', () => {
  it('accepts the controls of one item in any order', () => {
    expect(practise([MASTER_ON, START_ON], [START_ON, MASTER_ON])).toMatchObject({
      currentTask: undefined,
      errors: [],
    });
  });

  it('requires the actions on one control in their order', () => {
    expect(practise([MASTER_OFF, MASTER_ON], [MASTER_ON]).errors).toMatchObject([{ kind: 'wrongPosition' }]);
  });

  it('accepts any position where the item names none, and moves the control there', () => {
    expect(practise([{ controlId: 'apu-start' }], [START_ON]).positions).toEqual({ 'apu-start': 'on' });
  });

  it('accepts an alternative position', () => {
    expect(practise([{ ...MASTER_ON, otherPositionIds: ['off'] }], [MASTER_OFF]).errors).toEqual([]);
  });

  it('completes a choice with one of its controls', () => {
    expect(practise([MASTER_ON, START_ON], [START_ON], { isChoice: true }).currentTask).toBeUndefined();
  });

  it('refuses to move a control that must stay unchanged', () => {
    const expectedAction = { controlId: 'apu-master-sw', isUnchanged: true };
    expect(practise([expectedAction], [MASTER_ON]).errors).toMatchObject([{ kind: 'wrongPosition' }]);
  });

  it('applies the resulting positions once the item is done', () => {
    const resultingPositions = { 'apu-start': 'off' };
    expect(practise([MASTER_OFF], [MASTER_OFF], { resultingPositions }).positions).toMatchObject(
      resultingPositions,
    );
  });

  it('does not move a wrong control', () => {
    expect(practise([MASTER_ON], [START_ON]).positions).toEqual({});
  });

  it('lets a momentary control spring back', () => {
    const action = { controlId: 'apu-fire-test', positionId: 'push' };
    expect(practise([action], [action])).toMatchObject({ currentTask: undefined, positions: {} });
  });
});
