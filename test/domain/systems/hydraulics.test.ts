import { HYDRAULIC_MODEL } from '../../../src/domain/systems/hydraulic/hydraulicModel';
import { HYDRAULIC_SYSTEMS, solveHydraulics } from '../../../src/domain/systems/hydraulic/solveHydraulics';
import { findCounterexample, listLostItems } from '../../fixtures/systemModels';

const assess = (...ids) => HYDRAULIC_MODEL.assess(new Set(ids));
const getSources = (...ids) => solveHydraulics(new Set(ids)).sources;

describe('the hydraulic supply', () => {
  it.each([
    [[], 'enginePump', 'electricPump', 'enginePump'],
    [['engine1'], 'ptu', 'electricPump', 'enginePump'],
    [['yellowPump'], 'enginePump', 'electricPump', 'ptu'],
    [['greenPump', 'ptuOff'], null, 'electricPump', 'enginePump'],
    [['yellowPump', 'ptuOff', 'yellowElectricPumpOn'], 'enginePump', 'electricPump', 'electricPump'],
    [['bluePump'], 'enginePump', null, 'enginePump'],
    [['bluePump', 'ratOn'], 'enginePump', 'rat', 'enginePump'],
    [['engine1', 'engine2'], null, 'rat', null],
    [['greenPump', 'yellowPump', 'yellowElectricPumpOn'], null, 'electricPump', null],
    [['greenPump', 'yellowPump', 'yellowElectricPumpOn', 'ptuOff'], null, 'electricPump', 'electricPump'],
  ])('with %j is green %s, blue %s, yellow %s', (ids, green, blue, yellow) => {
    expect(getSources(...ids)).toEqual({ green, blue, yellow });
  });
});

describe('a hydraulic assessment', () => {
  it.each([
    [['greenReservoir'], 'caution', 'normal', 'hydraulic-green-low-pressure'],
    [['blueReservoir'], 'caution', 'normal', 'hydraulic-blue-low-pressure'],
    [['yellowReservoir'], 'caution', 'normal', 'hydraulic-yellow-low-pressure'],
    [['greenReservoir', 'yellowReservoir'], 'warning', 'alternate', 'hydraulic-green-yellow'],
    [['greenReservoir', 'blueReservoir'], 'warning', 'alternate', 'hydraulic-green-blue'],
    [['blueReservoir', 'yellowReservoir'], 'warning', 'normal', 'hydraulic-blue-yellow'],
  ])('of %j is a %s in %s law that leads to %s', (ids, severity, controlLaw, procedureId) => {
    expect(assess(...ids)).toMatchObject({ severity, controlLaw, procedureIds: [procedureId] });
  });

  it.each([
    [['greenReservoir'], ['normal gear operation', 'autobrake', 'reverser 1']],
    [['yellowReservoir'], ['reverser 2', 'nosewheel steering']],
    [['blueReservoir'], ['spoiler 3', 'emergency generator']],
    [
      ['greenReservoir', 'yellowReservoir'],
      ['autopilot', 'flaps', 'stabiliser trim', 'reverser 1', 'reverser 2', 'anti-skid'],
    ],
    [
      ['greenReservoir', 'blueReservoir'],
      ['autopilot', 'slats', 'ailerons', 'left elevator'],
    ],
    [
      ['blueReservoir', 'yellowReservoir'],
      ['autopilot', 'right elevator'],
    ],
  ])('of %j lists %j as lost', (ids, expectedItems) => {
    const { losses } = assess(...ids);
    const lostItems = listLostItems({ losses: losses.filter(({ title }) => title !== 'At half speed') });
    expect(lostItems).toEqual(expect.arrayContaining(expectedItems));
  });

  it('keeps the emergency generator when only the blue pump has failed', () => {
    expect(listLostItems(assess('bluePump'))).not.toContain('emergency generator');
  });

  it('slows the slats and flaps without green', () => {
    expect(assess('greenReservoir').losses).toContainEqual({
      title: 'At half speed',
      items: ['slats', 'flaps'],
    });
  });

  it('asks for the PTU to be switched off after a green leak', () => {
    expect(assess('greenReservoir').advice[0]).toMatch(/^Switch the PTU off/);
  });

  it('offers the RAT for a failed blue pump only with a second system lost', () => {
    expect(assess('bluePump').advice.join()).toMatch(/Leave the RAT stowed/);
    expect(assess('bluePump', 'greenReservoir').advice.join()).toMatch(/the RAT can restore/);
  });
});

describe('in every hydraulic combination', () => {
  const countPressurized = (activeIds) =>
    Object.values(solveHydraulics(activeIds).sources).filter(Boolean).length;

  it.each([
    [
      'an empty system has no pressure',
      (ids) =>
        HYDRAULIC_SYSTEMS.every(
          (name) => !ids.has(`${name}Reservoir`) || !solveHydraulics(ids).sources[name],
        ),
    ],
    [
      'the PTU pressurises a system only from the opposite engine pump',
      (ids) => {
        const { green, yellow } = solveHydraulics(ids).sources;
        return (green !== 'ptu' || yellow === 'enginePump') && (yellow !== 'ptu' || green === 'enginePump');
      },
    ],
    [
      'the PTU has no effect on blue',
      (ids) =>
        solveHydraulics(ids).sources.blue === solveHydraulics(new Set([...ids, 'ptuOff'])).sources.blue,
    ],
    [
      'a further pump failure or leak restores no system',
      (ids) =>
        HYDRAULIC_SYSTEMS.flatMap((name) => [`${name}Pump`, `${name}Reservoir`]).every(
          (id) => countPressurized(new Set([...ids, id])) <= countPressurized(ids),
        ),
    ],
    [
      'the rudder is lost only with all three systems',
      (ids) =>
        listLostItems(HYDRAULIC_MODEL.assess(ids)).includes('rudder') === (countPressurized(ids) === 0),
    ],
    [
      'a warning means that at most one system is left',
      (ids) => (HYDRAULIC_MODEL.assess(ids).severity === 'warning') === countPressurized(ids) <= 1,
    ],
  ])('%s', (_, invariant) => {
    expect(findCounterexample(HYDRAULIC_MODEL, invariant)).toBeUndefined();
  });
});
