import { ELECTRICAL_MODEL } from '../../../src/domain/systems/electrical/electricalModel';
import { solveElectrics } from '../../../src/domain/systems/electrical/solveElectrics';
import { findCounterexample, listLostItems } from '../../fixtures/systemModels';

const assess = (...ids) => ELECTRICAL_MODEL.assess(new Set(ids));
const NORMAL_SOURCES = {
  ac1: 'generator1',
  ac2: 'generator2',
  acEssential: 'ac1',
  dc1: 'tr1',
  dc2: 'tr2',
  dcBattery: 'dc1',
  dcEssential: 'dcBattery',
};
const NO_MAIN_DC = { dc1: null, dc2: null, dcBattery: null };
const NO_MAIN_BUSES = { ac1: null, ac2: null, ...NO_MAIN_DC };
const DC_1_ON_TR_2 = { dc1: 'dcBattery', dcBattery: 'dc2' };

describe('the electrical supply', () => {
  it.each([
    [[], {}],
    [['apuOn'], {}],
    [['generator1'], { ac1: 'generator2' }],
    [['engine2'], { ac2: 'generator1' }],
    [['generator1', 'apuOn'], { ac1: 'apu' }],
    [['generator1', 'generator2', 'apuOn'], { ac1: 'apu', ac2: 'apu' }],
    [['generator2', 'apuOn', 'busTieOff'], { ac2: null, dc2: 'dcBattery', dcEssential: 'essentialTr' }],
    [['ac1'], { ac1: null, acEssential: null, dcEssential: null, ...DC_1_ON_TR_2 }],
    [
      ['ac1', 'essentialFeedAlternate'],
      { ac1: null, acEssential: 'ac2', dcEssential: 'essentialTr', ...DC_1_ON_TR_2 },
    ],
    [['tr1'], { dcEssential: 'essentialTr', ...DC_1_ON_TR_2 }],
    [['tr1', 'tr2'], { dcEssential: 'essentialTr', ...NO_MAIN_DC }],
    [
      ['generator1', 'generator2'],
      { ...NO_MAIN_BUSES, acEssential: 'emergencyGenerator', dcEssential: 'essentialTr' },
    ],
    [
      ['generator1', 'generator2', 'emergencyGenerator'],
      { ...NO_MAIN_BUSES, acEssential: 'staticInverter', dcEssential: 'batteries' },
    ],
  ])('with %j differs from normal in %j', (ids, expectedChanges) => {
    expect(solveElectrics(new Set(ids))).toEqual({ ...NORMAL_SOURCES, ...expectedChanges });
  });
});

describe('an electrical assessment', () => {
  it('makes the loss of both generators a warning in alternate law', () => {
    expect(assess('generator1', 'generator2')).toMatchObject({
      severity: 'warning',
      controlLaw: 'alternate',
      procedureIds: ['emergency-electrical-configuration'],
    });
  });

  it('loses anti-skid, reversers, steering and the fuel pumps in the emergency configuration', () => {
    expect(listLostItems(assess('generator1', 'generator2'))).toEqual(
      expect.arrayContaining(['anti-skid', 'reversers', 'nosewheel steering', 'all fuel pumps']),
    );
  });

  it('makes the loss of one generator a caution that sheds the galley', () => {
    const assessment = assess('generator2');
    expect(assessment).toMatchObject({ severity: 'caution', procedureIds: ['generator-fault'] });
    expect(listLostItems(assessment)).toEqual(['main galley', 'CAT 3 DUAL']);
  });

  it('restores the galley with the APU', () => {
    expect(listLostItems(assess('generator2', 'apuOn'))).toEqual(['CAT 3 DUAL']);
  });

  it('keeps normal law without both TRs', () => {
    expect(assess('tr1', 'tr2').controlLaw).toBe('normal');
  });

  it('names no control law for a combination that the sources do not cover', () => {
    expect(assess('ac2', 'dcEssential').controlLaw).toBeUndefined();
  });
});

describe('in every electrical combination', () => {
  function createSourceInvariant(check) {
    return (activeIds) => check(solveElectrics(activeIds), activeIds);
  }

  /** Follows the supply of `name` upstream, through buses and TRs, to a generator or a battery. */
  function reachesSource(sources, name, depth = 0) {
    const upstreamNames = { ...sources, tr1: 'ac1', tr2: 'ac2', essentialTr: 'acEssential' };
    if (name === null || depth > 8) return false;
    return name in upstreamNames ? reachesSource(sources, upstreamNames[name], depth + 1) : true;
  }

  it.each([
    [
      'each powered bus leads back to a generator or a battery',
      (sources) => Object.keys(sources).every((bus) => !sources[bus] || reachesSource(sources, bus)),
    ],
    [
      'a failed unit supplies nothing',
      (sources, ids) => Object.values(sources).every((source) => !ids.has(source)),
    ],
    [
      'a failed bus has no supply',
      (sources, ids) => Object.keys(sources).every((bus) => !ids.has(bus) || !sources[bus]),
    ],
    [
      'the generator of a failed engine supplies nothing',
      ({ ac1, ac2 }, ids) =>
        [1, 2].every((number) => !ids.has(`engine${number}`) || ![ac1, ac2].includes(`generator${number}`)),
    ],
    [
      'emergency power is used exactly when both main AC buses are lost',
      ({ ac1, ac2, acEssential }) =>
        ['emergencyGenerator', 'staticInverter'].includes(acEssential) === (!ac1 && !ac2),
    ],
    [
      'with the bus tie off each AC bus has only its own generator',
      ({ ac1, ac2 }, ids) =>
        !ids.has('busTieOff') || ([null, 'generator1'].includes(ac1) && [null, 'generator2'].includes(ac2)),
    ],
    [
      'an unpowered bus is never assessed as normal or without a loss',
      (sources, ids) => {
        const { severity, losses } = ELECTRICAL_MODEL.assess(ids);
        return Object.values(sources).every(Boolean) || (severity !== 'normal' && losses.length > 0);
      },
    ],
  ])('%s', (_, check) => {
    expect(findCounterexample(ELECTRICAL_MODEL, createSourceInvariant(check))).toBeUndefined();
  });
});
