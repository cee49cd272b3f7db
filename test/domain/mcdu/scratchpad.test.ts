import { enterText, findRun, mcdu, pressKeys } from './mcduFixture';
import type { McduScenario } from '../../../src/domain/mcdu/createMcdu';
import { parseKeySequence, type KeyToken } from '../../../src/domain/mcdu/keySequence';
import type { McduMessage } from '../../../src/domain/mcdu/messages';
import { clearScratchpad } from '../../../src/domain/mcdu/scratchpad';

describe('parseKeySequence', () => {
  it('expands text to one key for each press', () => {
    expect(parseKeySequence(['INIT', { type: 'A -+' }])).toEqual(['INIT', 'A', 'SP', '+/-', '+/-', '+/-']);
  });

  it.each([['FPLN'], [{ type: 'a' }]])('throws on the token %j', (token) => {
    expect(() => parseKeySequence([token])).toThrow();
  });
});

describe('the scratchpad', () => {
  it('deletes the last character on CLR', () => {
    expect(pressKeys('cold', { type: 'ABC' }, 'CLR').scratchpad.text).toBe('AB');
  });

  it('empties when CLR is held', () => {
    expect(clearScratchpad(pressKeys('cold', { type: 'ABC' })).scratchpad.text).toBe('');
  });

  it('turns a minus into a plus on the second press', () => {
    expect(pressKeys('cold', '+/-', '+/-').scratchpad.text).toBe('+');
  });

  it('holds 22 characters', () => {
    expect(pressKeys('cruise', { type: 'A'.repeat(30) }).scratchpad.text).toHaveLength(22);
  });

  it('keeps its text across a page change', () => {
    expect(pressKeys('cruise', { type: '35' }, 'PERF', 'R6').scratchpad.text).toBe('35');
  });

  it('shows CLR when CLR is pressed while empty', () => {
    expect(findRun(pressKeys('cruise', 'CLR'), 'CLR')).toBeDefined();
  });

  it('deletes an optional field with CLR', () => {
    expect(
      pressKeys('preflightComplete', 'PERF', 'CLR', 'R4').flight.active.flexTemperatureC,
    ).toBeUndefined();
  });

  it('refuses to delete a mandatory field', () => {
    expect(pressKeys('preflightComplete', 'INIT', 'CLR', 'L5').scratchpad.message).toBe('NOT ALLOWED');
  });

  it('brings the rejected text back on CLR', () => {
    expect(findRun(pressKeys('preflightEmpty', ...enterText('XAVN', 'R1'), 'CLR'), 'XAVN')).toBeDefined();
  });
});

describe('a rejected entry', () => {
  it.each<[McduMessage, string, McduScenario, KeyToken[], KeyToken]>([
    ['FORMAT ERROR', 'XAVN', 'preflightEmpty', [], 'R1'],
    ['FORMAT ERROR', '3.5', 'preflightRoute', ['INIT'], 'L5'],
    ['FORMAT ERROR', '58.5', 'preflightRoute', ['INIT', 'RIGHT'], 'R1'],
    ['NOT IN DATABASE', 'EGLL/LFPG', 'preflightEmpty', [], 'R1'],
    ['NOT IN DATABASE', 'ZZZ', 'cruise', ['RAD_NAV'], 'L1'],
    ['ENTRY OUT OF RANGE', '1000', 'preflightRoute', ['INIT'], 'L5'],
    ['ENTRY OUT OF RANGE', '400', 'preflightRoute', ['INIT'], 'L6'],
    ['ENTRY OUT OF RANGE', '62.6/29', 'preflightRoute', ['INIT', 'RIGHT'], 'R1'],
    ['ENTRY OUT OF RANGE', '701', 'approach', ['PERF'], 'R3'],
    ['NOT ALLOWED', '30', 'preflightEmpty', [], 'L5'],
    ['NOT ALLOWED', 'NRH', 'cruise', [], 'L2'],
    ['NOT ALLOWED', '150', 'takeoff', ['PERF'], 'L1'],
    ['NOT ALLOWED', 'MDW', 'preflightComplete', ['DIR'], 'L1'],
    ['AWY/WPT MISMATCH', 'UP3', 'cruise', ['L3', 'R5'], 'L1'],
  ])('shows %s for %s and changes nothing else', (message, text, scenario, pageKeys, key) => {
    const typed = pressKeys(scenario, ...pageKeys, { type: text });
    expect(pressKeys(typed, key)).toEqual({ ...typed, scratchpad: { text, message } });
  });
});

describe('messages', () => {
  it.each<[McduMessage, McduScenario, KeyToken[]]>([
    ['V1/VR/V2 DISAGREE', 'preflightComplete', ['PERF', ...enterText('150', 'L1')]],
    ['TO SPEED TOO LOW', 'preflightComplete', ['PERF', ...enterText('100', 'L1')]],
    ['CHECK TAKE OFF DATA', 'preflightComplete', ['L1', 'L1', 'L3', 'R6']],
    ['DEST EFOB BELOW MIN', 'cruise', ['FUEL_PRED', ...enterText('3.0', 'R4')]],
    ['CHECK MIN DEST FOB', 'cruise', ['FUEL_PRED', ...enterText('1.0', 'L6')]],
    ['RWY/LS MISMATCH', 'descent', ['RAD_NAV', ...enterText('ICLM', 'L3')]],
    ['CRZ FL ABOVE MAX FL', 'preflightComplete', ['INIT', ...enterText('398', 'L6')]],
    ['STEP ABOVE MAX FL', 'cruise', ['PERF', 'R5', ...enterText('398/MDW', 'L1')]],
    [
      'STEP AHEAD',
      'cruise',
      ['DIR', ...enterText('MDW/255/10', 'L1'), 'R6', 'PERF', 'R5', ...enterText('370/PBD01', 'L1')],
    ],
    ['NO NAV INTERCEPT', 'cruise', ['DIR', ...enterText('NRH', 'L1'), ...enterText('360', 'R4')]],
    ['TEMPORARY F-PLN EXISTS', 'cruise', ['CLR', 'L3', 'DIR']],
    ['NOT ALLOWED', 'cruise', ['ATC_COMM']],
  ])('shows %s', (message, scenario, keys) => {
    expect(pressKeys(scenario, ...keys).scratchpad.message).toBe(message);
  });

  it('shows ENTER DEST DATA in amber on reaching the descent without it', () => {
    const state = mcdu.moveToPhase(pressKeys('cruise'), 'descent');
    expect(findRun(state, 'ENTER DEST DATA')?.color).toBe('amber');
  });

  it('shows F-PLN FULL at 200 waypoints', () => {
    const insertions = Array.from({ length: 200 }, () => enterText('MDW/090/10', 'L2'));
    const state = insertions.reduce(
      (previous, keys) => pressKeys(clearScratchpad(previous), ...keys),
      pressKeys('preflightRoute'),
    );
    expect(state.scratchpad.message).toBe('F-PLN FULL');
  });
});
