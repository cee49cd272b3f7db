import { describePath, dumpScreen, enterText, findRun, getLineText, pressKeys } from './mcduFixture';

const CRUISE_PATH = 'GIRSA MDW SOLBI DARUN VEKTA ORLEN PIMAS BK401 LUNDA BK410 CF27 FF27 XBRK27';

describe('F-PLN', () => {
  it('has a discontinuity between the airports of a new city pair', () => {
    expect(getLineText(pressKeys('preflightEmpty', ...enterText('XAVN/XBRK', 'R1'), 'F_PLN'), 2)).toContain(
      'DISCONTINUITY',
    );
  });

  it('shows the TO waypoint in white', () => {
    expect(findRun(pressKeys('cruise'), 'MDW')?.color).toBe('white');
  });

  it('shows the missed approach in cyan', () => {
    expect(findRun(pressKeys('cruise', 'AIRPORT'), 'BK420')?.color).toBe('cyan');
  });

  it('scrolls one line on UP', () => {
    expect(getLineText(pressKeys('cruise', 'UP'), 1)).toMatch(/^MDW/);
  });

  it('wraps to the end of the alternate plan on DOWN', () => {
    expect(getLineText(pressKeys('cruise', 'DOWN'), 1)).toContain('END OF ALTN F-PLN');
  });

  it('shows the alternate on the second press of AIRPORT', () => {
    expect(getLineText(pressKeys('cruise', 'AIRPORT', 'AIRPORT'), 1)).toMatch(/^XCLM/);
  });

  it('shows fuel and wind on its second page', () => {
    expect(getLineText(pressKeys('cruise', 'RIGHT'), 2)).toMatch(/^MDW +\d\.\d +000°\/000$/);
  });

  it('lists the top of descent between the waypoints around it', () => {
    expect(dumpScreen(pressKeys('cruise', 'UP', 'UP'))).toMatch(/VEKTA.*\(T\/D\).*ORLEN/s);
  });

  it('marks a waypoint for overfly', () => {
    expect(getLineText(pressKeys('cruise', 'OVFY', 'L3', 'R6'), 3)).toMatch(/^SOLBIΔ/);
  });
});

describe('the temporary plan', () => {
  const revised = pressKeys('cruise', 'CLR', 'L3');

  it('has a discontinuity in place of a deleted waypoint', () => {
    expect(describePath(revised, 'temporaryPath')).toContain('MDW | DARUN');
  });

  it('is yellow', () => {
    expect(findRun(revised, 'MDW')?.color).toBe('yellow');
  });

  it('leaves the active plan unchanged on ERASE', () => {
    expect(describePath(pressKeys(revised, 'L6'))).toBe(CRUISE_PATH);
  });

  it('becomes the active plan on INSERT', () => {
    expect(describePath(pressKeys(revised, 'R6'))).toContain('MDW | DARUN');
  });

  it('joins the waypoints around a cleared discontinuity', () => {
    expect(describePath(pressKeys(revised, 'CLR', 'L3', 'R6'))).toContain('MDW DARUN');
  });
});

describe('inserting a waypoint', () => {
  it.each([
    ['NRH', 'MDW NRH | SOLBI'],
    ['VEKTA', 'MDW VEKTA ORLEN'],
    ['MDW/090/10', 'MDW PBD01 | SOLBI'],
    ['MDW-045/NRH-120', 'MDW PBX01 | SOLBI'],
    ['4700.0N/03000.0W', 'MDW LL01 | SOLBI'],
  ])('turns %s into "%s"', (text, expectedPath) => {
    expect(describePath(pressKeys('cruise', ...enterText(text, 'L3'), 'R6'))).toContain(expectedPath);
  });
});

describe('LAT REV', () => {
  it('adds a NEXT WPT after the revised waypoint', () => {
    expect(describePath(pressKeys('cruise', 'L2', ...enterText('RUMAX', 'R3'), 'R6'))).toContain(
      'MDW RUMAX | SOLBI',
    );
  });

  it('ends the route at a NEW DEST', () => {
    expect(describePath(pressKeys('cruise', 'L2', ...enterText('XAVN', 'R4'), 'R6'))).toBe(
      'GIRSA MDW | XAVN',
    );
  });

  it('ends the route at the alternate on ENABLE ALTN', () => {
    expect(describePath(pressKeys('cruise', 'L3', 'L4', 'R6'))).toBe('GIRSA MDW SOLBI | XCLM');
  });
});

describe('DIR TO', () => {
  it('drops the waypoints before one on the route', () => {
    expect(describePath(pressKeys('cruise', 'DIR', 'L4', 'R6'))).toMatch(/^T-P DARUN VEKTA/);
  });

  it('puts a discontinuity after a waypoint off the route', () => {
    expect(describePath(pressKeys('cruise', 'DIR', ...enterText('NRH', 'L1'), 'R6'))).toMatch(
      /^T-P NRH \| MDW/,
    );
  });

  it('projects the bypassed waypoints with ABEAM PTS', () => {
    expect(describePath(pressKeys('cruise', 'DIR', 'L4', 'R3', 'R6'))).toMatch(/^T-P ABMDW ABSOLBI DARUN/);
  });

  it('intercepts a RADIAL IN on the present track', () => {
    expect(
      describePath(pressKeys('cruise', 'DIR', ...enterText('NRH', 'L1'), ...enterText('170', 'R4'), 'R6')),
    ).toMatch(/^T-P INTCPT NRH/);
  });
});

describe('HOLD', () => {
  it('proposes right turns and 1.5 minutes above 14,000 ft', () => {
    expect(dumpScreen(pressKeys('cruise', 'L3', 'L3'))).toMatch(/COMPUTED HOLD AT SOLBI.*2\|R .*3\|1\.5\//s);
  });

  it('proposes the published hold where there is one', () => {
    expect(getLineText(pressKeys('descent', 'UP', 'L5', 'L3'), 0)).toBe('DATABASE HOLD AT LUNDA');
  });

  it('shows the entered turn on F-PLN', () => {
    expect(getLineText(pressKeys('cruise', 'L3', 'L3', ...enterText('L', 'L2'), 'R6'), 4)).toMatch(/^HOLD L/);
  });

  it('reverts to the computed hold', () => {
    expect(getLineText(pressKeys('cruise', 'L3', 'L3', ...enterText('/10', 'L3'), 'R2'), 3)).toBe('1.5/6.0');
  });

  it('holds at the present position from the FROM waypoint', () => {
    expect(describePath(pressKeys('cruise', 'L1', 'L3', 'R6'))).toMatch(/^T-P PPOS \| MDW/);
  });

  it('offers RESUME HOLD after IMM EXIT', () => {
    expect(dumpScreen(pressKeys('cruise', 'L2', 'L3', 'R6', 'R3'))).toContain('RESUME');
  });

  it('is deleted with CLR on its line', () => {
    expect(dumpScreen(pressKeys('cruise', 'L3', 'L3', 'R6', 'CLR', 'L4', 'R6'))).not.toContain('HOLD');
  });
});
