import { enterText, findRun, getLineText, pressKeys } from './mcduFixture';
import type { McduScenario } from '../../../src/domain/mcdu/createMcdu';
import type { KeyToken } from '../../../src/domain/mcdu/keySequence';

/** A behaviour, the scenario and keys that show it, and the line with its expected text. */
type PageCase = [string, McduScenario, KeyToken[], number, RegExp];

// prettier-ignore
const CASES_BY_PAGE: Record<string, PageCase[]> = {
  'MCDU MENU and DATA': [
    ['opens STATUS from FMGC', 'cold', ['L1'], 1, /CFM56/],
    ['monitors the aircraft position', 'cruise', ['DATA', 'L1'], 1, /46\d\d\.\dN\/030\d\d\.\dW/],
    ['lists the closest airport first', 'descent', ['DATA', 'L5'], 1, /^XBRK/],
  ],
  'INIT A': [
    ['asks for the cost index once there is a route', 'preflightEmpty', enterText('AVNBRK1', 'L1'), 5, /^☐☐☐ /],
    ['inserts a company route from its list', 'preflightEmpty', [...enterText('XAVN/XBRK', 'R1'), 'RIGHT', 'R6'], 1, /^AVNBRK2/],
    ['defaults the cruise temperature to ISA', 'preflightRoute', ['INIT', ...enterText('330', 'L6')], 6, /^FL330\/-50°/],
    ['takes a cruise temperature alone', 'preflightRoute', ['INIT', ...enterText('/-48', 'L6')], 6, /^FL350\/-48°/],
    ['aligns the IRS on two presses', 'cold', ['INIT', ...enterText('AVNBRK1', 'L1'), 'R3', 'R6', 'R6'], 3, /^46°12\.6N/],
  ],
  'INIT B and FUEL PRED': [
    ['takes taxi fuel off the takeoff weight', 'preflightComplete', ['INIT', 'RIGHT'], 4, /65\.5\/\d\d\.\d$/],
    ['plans a block fuel without extra', 'preflightRoute', ['INIT', 'RIGHT', ...enterText('58.5/29', 'R1'), 'R3', 'R3'], 6, /0\.[01]\/000\d$/],
    ['takes a final reserve time', 'preflightComplete', ['INIT', 'RIGHT', ...enterText('/45', 'L5')], 5, /^1\.\d\/0045/],
    ['takes a route reserve percentage', 'preflightComplete', ['INIT', 'RIGHT', ...enterText('/3', 'L3')], 3, /^0\.1\/3\.0/],
    ['shows a minus as a headwind', 'preflightComplete', ['INIT', 'RIGHT', ...enterText('-20', 'R5')], 5, /HD020$/],
    ['replaces INIT B in flight', 'cruise', ['INIT', 'RIGHT'], 0, /^FUEL PRED$/],
    ['predicts the alternate', 'cruise', ['FUEL_PRED'], 2, /^XCLM +11\d\d +[23]\.\d$/],
  ],
  'VERT REV, STEP ALTS and WIND': [
    ['takes an at-or-below constraint', 'climb', ['R3', ...enterText('-FL200', 'R3')], 3, /-FL200$/],
    ['levels the climb at a constraint', 'climb', enterText('280/-200', 'R3'), 3, /\*280\/\*FL200$/],
    ['deletes constraints with CLR', 'takeoff', ['CLR', 'R2'], 2, /^[^*]+$/],
    ['shows the error of a missed constraint', 'climb', ['R2', ...enterText('+300', 'R3')], 4, /^-\d+$/],
    ['takes a speed limit', 'takeoff', ['R2', ...enterText('230/120', 'L2')], 2, /^230\/FL120/],
    ['climbs at a step', 'cruise', ['PERF', 'R5', ...enterText('370/MDW', 'L1'), 'F_PLN'], 4, /^\(T\/C\).*FL370$/],
    ['ignores a step near the descent', 'cruise', ['PERF', 'R5', ...enterText('370/VEKTA', 'L1')], 1, /IGNORED$/],
    ['moves a step to another waypoint', 'cruise', ['PERF', 'R5', ...enterText('370/MDW', 'L1'), ...enterText('/SOLBI', 'L1')], 1, /^FL370\/SOLBI/],
    ['sorts climb winds upward', 'preflightComplete', ['INIT', 'R4', ...enterText('270/40/200', 'L1'), ...enterText('250/20/100', 'L2')], 1, /^250°\/020\/FL100/],
    ['applies a cruise wind to the waypoints', 'cruise', ['R3', 'L5', ...enterText('270/60/350', 'L1'), 'F_PLN', 'RIGHT'], 3, /270°\/060$/],
    ['leads from the cruise to the descent wind', 'cruise', ['R3', 'L5', 'R5'], 0, /^DESCENT WIND$/],
  ],
  PERF: [
    ['takes flaps and trim', 'preflightRoute', ['PERF', ...enterText('2/DN1.2', 'R3')], 3, /2\/DN1\.2$/],
    ['defaults thrust reduction to 1,500 ft above the airport', 'preflightRoute', ['PERF'], 5, /^1710\/1710/],
    ['takes an acceleration altitude alone', 'preflightRoute', ['PERF', ...enterText('/3210', 'L5')], 5, /^1710\/3210/],
    ['erases the speeds of another runway', 'preflightComplete', ['L1', 'L1', 'L3', 'R6', 'PERF'], 1, /^☐☐☐/],
    ['preselects a climb speed', 'preflightComplete', ['PERF', 'R6', ...enterText('280', 'L4')], 1, /^SELECTED/],
    ['cruises at Mach 0.80 at cost index 999', 'cruise', ['PERF', ...enterText('999', 'L2')], 3, /^\.80/],
    ['takes a descent speed', 'cruise', ['PERF', 'R6', ...enterText('.76/270', 'L3')], 3, /^\.76\/270/],
    ['waits for confirmation of the approach phase', 'descent', ['PERF', 'L6', 'PERF'], 0, /^DES$/],
    ['activates the approach phase on two presses', 'descent', ['PERF', 'L6', 'L6', 'PERF'], 0, /^APPR$/],
    ['takes QNH in inches', 'approach', ['PERF', ...enterText('2992', 'L1')], 1, /^29\.92/],
    ['adds a third of the headwind to VLS', 'approach', ['PERF', ...enterText('272/30', 'L3')], 5, /^143 +133/],
    ['raises VLS in CONF 3', 'approach', ['PERF', 'R4'], 5, /^142 +137/],
    ['erases BARO when RADIO is entered', 'approach', ['PERF', ...enterText('NO', 'R3')], 2, /\[ +\]$/],
    ['erases the minimum when the approach changes', 'approach', ['L6', 'R1', 'L4', 'R6', 'PERF'], 2, /\[ +\]$/],
    ['keeps the minimum when the via changes', 'approach', ['L6', 'R1', 'L3', 'L2', 'L2', 'R6', 'PERF'], 2, /520$/],
    ['offers no RADIO on a non-precision approach', 'approach', ['L6', 'R1', 'L5', 'R6', 'PERF'], 3, /O=\d+$/],
    ['takes go-around altitudes', 'goAround', ['PERF', ...enterText('2000/3000', 'L5')], 5, /^2000\/3000/],
  ],
  PROG: [
    ['gives bearing and distance to a fix', 'cruise', ['PROG', ...enterText('MDW', 'R4')], 4, /^075°\/2\d\.\d +TO MDW$/],
    ['changes the cruise level', 'cruise', ['PROG', ...enterText('370', 'L1'), 'F_PLN'], 2, /FL370$/],
    ['starts a new climb from the descent', 'descent', ['PROG', ...enterText('350', 'L1')], 0, /^CLB/],
    ['shows the height above the profile after a short cut', 'descent', ['DIR', ...enterText('XBRK27', 'L1'), 'R6', 'PROG'], 2, /VDEV=\+\d{4,}FT/],
  ],
  'RAD NAV': [
    ['tunes the nearest VOR', 'cruise', ['RAD_NAV'], 1, /^MDW\/115\.20/],
    ['tunes the ILS of the approach', 'descent', ['RAD_NAV'], 3, /^IBRW\/109\.50/],
    ['finds the ident of a frequency', 'cruise', ['RAD_NAV', ...enterText('114.3', 'R1')], 1, /114\.30\/BRK$/],
    ['returns to automatic tuning on CLR', 'cruise', ['RAD_NAV', ...enterText('BRK', 'L1'), 'CLR', 'L1'], 1, /^MDW/],
    ['takes a VOR course', 'descent', ['RAD_NAV', ...enterText('272', 'L2')], 2, /^272/],
    ['tunes an NDB', 'descent', ['RAD_NAV', ...enterText('BW', 'L5')], 5, /^BW\/375\.0/],
  ],
};

describe.each(Object.entries(CASES_BY_PAGE))('%s', (_, cases) => {
  it.each(cases)('%s', (_name, scenario, keys, line, expectedText) => {
    expect(getLineText(pressKeys(scenario, ...keys), line)).toMatch(expectedText);
  });
});

describe('fonts and colours', () => {
  it.each<[string, McduScenario, KeyToken[], string, object]>([
    ['a mandatory entry', 'preflightEmpty', [], '☐☐☐☐/☐☐☐☐', { color: 'amber' }],
    ['a default', 'preflightEmpty', [], '36090', { color: 'cyan', size: 'small' }],
    ['an entry', 'preflightRoute', ['INIT'], '30', { color: 'cyan', size: 'large' }],
    ['a label', 'preflightEmpty', [], 'COST INDEX', { color: 'white', size: 'small' }],
    ['a met constraint', 'takeoff', [], '*', { color: 'magenta' }],
    ['a missed constraint', 'climb', enterText('/+300', 'R2'), '*', { color: 'amber' }],
    ['the active phase', 'cruise', ['PERF'], 'CRZ', { color: 'green' }],
    ['a takeoff speed after takeoff', 'takeoff', ['PERF'], '140', { color: 'green' }],
    ['the secondary plan', 'cruise', ['SEC_F_PLN', 'L1'], 'SOLBI', { color: 'white' }],
  ])('styles %s', (_name, scenario, keys, text, expectedStyle) => {
    expect(findRun(pressKeys(scenario, ...keys), text)).toMatchObject(expectedStyle);
  });
});
