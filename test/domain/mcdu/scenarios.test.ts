import { describePath, enterText, mcdu, pressKeys } from './mcduFixture';
import { MCDU_SCENARIOS } from '../../../src/domain/mcdu/createMcdu';
import { parseKeySequence } from '../../../src/domain/mcdu/keySequence';
import { APPROACH_DATA_KEYS, PERFORMANCE_KEYS, ROUTE_KEYS } from '../../../src/domain/mcdu/standardFlight';

describe('scenarios', () => {
  it('enter the standard flight without a message', () => {
    let state = pressKeys('preflightEmpty');
    const messages = parseKeySequence([...ROUTE_KEYS, ...PERFORMANCE_KEYS, ...APPROACH_DATA_KEYS]).flatMap(
      (key) => {
        state = mcdu.reduceMcdu(state, key);
        return state.scratchpad.message ?? [];
      },
    );
    expect(messages).toEqual([]);
  });

  it.each([
    ['takeoff', 'AV091'],
    ['climb', 'TOLKA'],
    ['cruise', 'MDW'],
    ['descent', 'ORLEN'],
    ['approach', 'CF27'],
    ['goAround', 'BK420'],
  ] as const)('fly toward the documented waypoint in %s', (scenario, expectedIdent) => {
    expect(mcdu.selectNavigationPicture(pressKeys(scenario)).toWaypoint?.ident).toBe(expectedIdent);
  });

  it('string the approach again after the missed approach', () => {
    expect(describePath(pressKeys('goAround'))).toBe('XBRK27 BK420 BK421 LUNDA BK410 CF27 FF27 XBRK27');
  });
});

describe('moveToPhase', () => {
  it('follows the route that the user entered', () => {
    const state = pressKeys('preflightEmpty', ...enterText('AVNBRK2', 'L1'));
    expect(describePath(mcdu.moveToPhase(state, 'cruise'))).toContain('JOTUN BASIK');
  });

  it('takes the standard flight for a cold unit', () => {
    expect(describePath(mcdu.moveToPhase(pressKeys('cold'), 'cruise'))).toBe(
      describePath(pressKeys('cruise')),
    );
  });

  it.each(MCDU_SCENARIOS.slice(3))('restores the whole route from %s', (scenario) => {
    expect(describePath(mcdu.moveToPhase(pressKeys(scenario), 'preflight'))).toBe(
      describePath(pressKeys('preflightRoute')),
    );
  });

  it('makes a flown step the cruise level', () => {
    const state = pressKeys('cruise', 'PERF', 'R5', ...enterText('370/MDW', 'L1'));
    expect(mcdu.moveToPhase(state, 'descent').flight.active.cruiseAltitudeFt).toBe(37000);
  });
});

describe('selectNavigationPicture', () => {
  const cruise = pressKeys('cruise');

  it('keeps its identity while typing', () => {
    expect(mcdu.selectNavigationPicture(pressKeys(cruise, 'A', 'CLR'))).toBe(
      mcdu.selectNavigationPicture(cruise),
    );
  });

  it('gives the TO waypoint as an offset along the track', () => {
    const { activePath, trackDeg } = mcdu.selectNavigationPicture(cruise);
    const { eastNm, northNm } = activePath[1];
    expect((Math.atan2(eastNm, northNm) * 180) / Math.PI).toBeCloseTo(trackDeg, -0.5);
  });

  it('starts the missed approach at the runway', () => {
    expect(mcdu.selectNavigationPicture(cruise).missedApproachPath.map(({ ident }) => ident)).toEqual([
      'XBRK27',
      'BK420',
      'BK421',
      'LUNDA',
    ]);
  });

  it('includes a hold with its leg length', () => {
    const { temporaryPath } = mcdu.selectNavigationPicture(
      pressKeys(cruise, 'L2', 'L3', ...enterText('/10', 'L3')),
    );
    expect(temporaryPath[1].hold).toMatchObject({ turnDirection: 'R', legLengthNm: 10 });
  });
});

describe('renderMcduScreen', () => {
  it('keeps the identity of the page rows while typing', () => {
    const state = pressKeys('cruise');
    expect(mcdu.renderMcduScreen(pressKeys(state, 'A'))[4]).toBe(mcdu.renderMcduScreen(state)[4]);
  });
});
