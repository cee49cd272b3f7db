import { FUEL_MODEL } from '../../../src/domain/systems/fuel/fuelModel';
import { findDrainingWing, solveFuelFeed } from '../../../src/domain/systems/fuel/solveFuelFeed';
import { findCounterexample, listLostItems } from '../../fixtures/systemModels';

const assess = (...ids) => FUEL_MODEL.assess(new Set(ids));
const WINGS = ['left', 'right'];

describe('the fuel feed', () => {
  it.each([
    [[], 'center', 'center'],
    [['centerTankEmpty'], 'left', 'right'],
    [['centerTankEmpty', 'leftPump1'], 'left', 'right'],
    [['centerTankEmpty', 'leftPump1', 'leftPump2'], 'gravity', 'right'],
    [['centerTankEmpty', 'leftPump1', 'leftPump2', 'crossfeedOn'], 'right', 'right'],
    [['leftPump1', 'leftPump2'], 'center', 'center'],
    [['leftCenterPump'], 'left', 'center'],
    [['leftCenterPump', 'crossfeedOn'], 'center', 'center'],
    [['centerTankEmpty', 'crossfeedOn'], 'bothWings', 'bothWings'],
  ])('with %j is %s on the left and %s on the right', (ids, leftSource, rightSource) => {
    expect(solveFuelFeed(new Set(ids))).toMatchObject({
      left: { source: leftSource },
      right: { source: rightSource },
    });
  });

  it('drains the heavy wing with the crossfeed on and the light side and centre pumps off', () => {
    expect(findDrainingWing(solveFuelFeed(new Set(['crossfeedOn', 'leftPumpsOff', 'centerPumpsOff'])))).toBe(
      'right',
    );
  });

  it('does not balance the wings while the centre pumps run', () => {
    expect(findDrainingWing(solveFuelFeed(new Set(['crossfeedOn', 'leftPumpsOff'])))).toBeUndefined();
  });
});

describe('a fuel assessment', () => {
  it.each([
    [['centerTankEmpty'], 'Normal feed', []],
    [['centerTankEmpty', 'rightPump1', 'rightPump2'], 'Engine 2 on gravity feed', ['gravity-fuel-feed']],
    [
      ['centerTankEmpty', 'engine1'],
      'The right wing gets lighter',
      ['engine-failure-in-cruise', 'fuel-imbalance'],
    ],
    [['leftCenterPump', 'rightCenterPump'], 'Centre tank fuel out of reach', []],
  ])('of %j is "%s"', (ids, headline, procedureIds) => {
    expect(assess(...ids)).toMatchObject({ headline, procedureIds });
  });

  it('loses only redundancy with one wing pump', () => {
    expect(assess('leftPump2').losses).toEqual([{ title: 'Pump redundancy', items: ['left wing'] }]);
  });

  it('loses the centre tank fuel without a generator', () => {
    expect(listLostItems(assess('engine1', 'engine2')).join()).toMatch(/centre tank/);
  });
});

describe('in every fuel combination', () => {
  it.each([
    [
      'the centre tank feeds only through a running pump, and only while it has fuel',
      (state, ids) =>
        WINGS.every((wing) => state[wing].source !== 'center') ||
        (!ids.has('centerTankEmpty') && WINGS.some((wing) => state[wing].centerPump === 'running')),
    ],
    [
      'no fuel crosses a closed crossfeed',
      (state, ids) =>
        ids.has('crossfeedOn') ||
        WINGS.every((wing) => [wing, 'center', 'gravity'].includes(state[wing].source)),
    ],
    [
      'an open crossfeed gives both sides one source',
      (state, ids) => !ids.has('crossfeedOn') || state.left.source === state.right.source,
    ],
    [
      'a side with a running pump is not on gravity feed',
      (state) =>
        Object.values(state).every(
          ({ source, wingPumps, centerPump }) =>
            source !== 'gravity' || ![...wingPumps, centerPump].includes('running'),
        ),
    ],
    [
      'an open crossfeed comes with the leak procedure',
      (_, ids) => !ids.has('crossfeedOn') || FUEL_MODEL.assess(ids).procedureIds.includes('fuel-leak'),
    ],
  ])('%s', (_, check) => {
    expect(
      findCounterexample(FUEL_MODEL, (activeIds) => check(solveFuelFeed(activeIds), activeIds)),
    ).toBeUndefined();
  });
});
