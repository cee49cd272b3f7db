import { describePath, dumpScreen, enterText, getLineText, mcdu, pressKeys } from './mcduFixture';

describe('building a route by hand', () => {
  const cityPair = pressKeys('preflightEmpty', ...enterText('XAVN/XBRK', 'R1'), 'F_PLN');
  const withSid = pressKeys(cityPair, 'L1', 'L1', 'L2', 'L3', 'R6');
  const airwaysPage = pressKeys(withSid, 'L4', 'R5', ...enterText('UL12', 'L1'));

  it('strings the runway and the SID', () => {
    expect(describePath(withSid)).toBe('XAVN09 AV091 AV092 TOLKA | XBRK');
  });

  it('strings a SID transition', () => {
    expect(describePath(pressKeys(cityPair, 'L1', 'L1', 'L2', 'L3', 'R3', 'R6'))).toContain(
      'TOLKA ELVAN | XBRK',
    );
  });

  it('adds every waypoint of an airway', () => {
    expect(describePath(pressKeys(airwaysPage, ...enterText('MDW', 'R1'), 'R6'))).toContain(
      'TOLKA ELVAN GIRSA MDW | XBRK',
    );
  });

  it('finds the waypoint at which two airways cross', () => {
    expect(getLineText(pressKeys(airwaysPage, ...enterText('UN45', 'L2')), 1)).toMatch(/^UL12 +MDW$/);
  });

  it('gives the same route as the company route', () => {
    const withAirways = pressKeys(airwaysPage, ...enterText('UN45', 'L2'), ...enterText('ORLEN', 'R2'), 'R6');
    expect(describePath(pressKeys(withAirways, 'L6', 'R1', 'L3', 'L5', 'L2', 'L3', 'R6'))).toBe(
      describePath(pressKeys('preflightRoute')),
    );
  });
});

describe('changing procedures', () => {
  it('rejoins the airway after a change of departure runway', () => {
    expect(describePath(pressKeys('preflightRoute', 'L1', 'L1', 'L3', 'L3', 'R6'))).toMatch(
      /^XAVN27 AV271 AV272 AV273 TOLKA ELVAN/,
    );
  });

  it('keeps the STAR and the via when the approach changes', () => {
    expect(describePath(pressKeys('descent', 'L6', 'R1', 'UP', 'L5', 'R6'))).toBe(
      'VEKTA ORLEN PIMAS BK401 LUNDA BK410 CN27 BW XBRK27',
    );
  });

  it('leaves a discontinuity before the approach with NO VIA', () => {
    expect(describePath(pressKeys('descent', 'L6', 'R1', 'L3', 'L2', 'L2', 'R6'))).toContain('LUNDA | CF27');
  });

  it('keeps the active leg when the STAR changes', () => {
    expect(describePath(pressKeys('descent', 'L6', 'R1', 'L3', 'L4', 'R6'))).toMatch(/^VEKTA ORLEN \| BASIK/);
  });

  it('adds a centre line fix for a runway without an approach', () => {
    expect(describePath(pressKeys('descent', 'L6', 'R1', 'UP', 'UP', 'L3', 'R6'))).toMatch(
      /LUNDA \| CF XBRK09$/,
    );
  });
});

describe('the secondary plan', () => {
  const circling = pressKeys('descent', 'SEC_F_PLN', 'L1', 'L6', 'R1', 'UP', 'UP', 'L3', 'SEC_F_PLN');

  it('copies the active plan', () => {
    expect(describePath(pressKeys('cruise', 'SEC_F_PLN', 'L1'), 'secondaryPath')).toBe(
      describePath(pressKeys('cruise')),
    );
  });

  it('takes revisions without changing the active plan', () => {
    expect(describePath(circling)).toBe(describePath(pressKeys('descent')));
  });

  it('replaces the active plan on ACTIVATE SEC', () => {
    expect(describePath(pressKeys(circling, 'L4'))).toMatch(/XBRK09$/);
  });

  it('keeps the old active plan on SWAP ACTIVE', () => {
    expect(describePath(pressKeys(circling, 'L6'), 'secondaryPath')).toMatch(/XBRK27$/);
  });

  it('is removed by DELETE SEC', () => {
    expect(describePath(pressKeys(circling, 'L3'), 'secondaryPath')).toBe('');
  });

  it('cannot be activated en route without the active leg', () => {
    expect(dumpScreen(pressKeys(circling, 'DIR', 'L4', 'R6', 'SEC_F_PLN'))).not.toContain('ACTIVATE');
  });

  it('starts from the present position when activated in the approach', () => {
    expect(describePath(pressKeys(mcdu.moveToPhase(circling, 'approach'), 'SEC_F_PLN', 'L4'))).toBe(
      'PPOS | CF XBRK09',
    );
  });

  it('takes a city pair of its own on SEC INIT', () => {
    expect(
      describePath(pressKeys('cruise', 'SEC_F_PLN', 'R1', ...enterText('XBRK/XCLM', 'R1')), 'secondaryPath'),
    ).toBe('XBRK | XCLM');
  });
});
